import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/context/SessionContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { syncRecords } from '@/store/sync/syncThunks';

export function FirstPullFailure({ isOnline }: { isOnline: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { signOut } = useSession();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={getText('sync.firstPull.failedTitle')}
      message={getText(isOnline ? 'sync.firstPull.failed' : 'sync.firstPull.offline')}
      actionLabel={getText('common.retry')}
      onAction={() => void dispatch(syncRecords())}
    >
      <Button
        variant="ghost"
        label={getText('sync.firstPull.signOut')}
        onPress={() => void signOut()}
      />
    </EmptyState>
  );
}
