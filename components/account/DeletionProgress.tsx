import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import { getText } from '@/i18n/getText';

export function DeletionProgress(): ReactElement {
  const { hasFailed, retryDeletion } = useAccountDeletion();
  const { signOut } = useSession();

  return (
    <Screen sideMargin="lg">
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={getText('account.deletion.failedTitle')}
          message={getText('account.deletion.failedMessage')}
          actionLabel={getText('common.retry')}
          onAction={retryDeletion}
        >
          <Button variant="neutral" label={getText('account.signOut.title')} onPress={signOut} />
          <AppText variant="caption" align="center">
            {getText('account.deletion.signOutNote')}
          </AppText>
        </EmptyState>
      ) : (
        <LoadingState message={getText('account.deletion.inProgress')} />
      )}
    </Screen>
  );
}
