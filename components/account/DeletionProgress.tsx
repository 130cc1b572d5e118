import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import { translate } from '@/i18n/translate';

export function DeletionProgress(): ReactElement {
  const { hasFailed, retryDeletion } = useAccountDeletion();
  const { signOut } = useSession();

  return (
    <Screen sideMargin="lg">
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={translate('account.deletion.failedTitle')}
          message={translate('account.deletion.failedMessage')}
          actionLabel={translate('common.retry')}
          onAction={retryDeletion}
        >
          <Button variant="neutral" label={translate('account.signOut.title')} onPress={signOut} />
          <AppText variant="caption" align="center">
            {translate('account.deletion.signOutNote')}
          </AppText>
        </EmptyState>
      ) : (
        <LoadingState message={translate('account.deletion.inProgress')} />
      )}
    </Screen>
  );
}
