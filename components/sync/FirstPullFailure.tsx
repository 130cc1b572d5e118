import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/context/SessionContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { syncRecords } from '@/store/sync/syncThunks';

export function FirstPullFailure({ isOnline }: { isOnline: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { signOut } = useSession();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={translate('sync.firstPull.failedTitle')}
      message={translate(isOnline ? 'sync.firstPull.failed' : 'sync.firstPull.offline')}
      actionLabel={translate('common.retry')}
      onAction={() => void dispatch(syncRecords())}
    >
      <Button
        variant="ghost"
        label={translate('sync.firstPull.signOut')}
        onPress={() => void signOut()}
      />
    </EmptyState>
  );
}
