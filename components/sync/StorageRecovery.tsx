import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { translate } from '@/i18n/translate';

interface StorageRecoveryProps {
  loadStatus: 'failed' | 'newer_version';
  onRetry: () => Promise<unknown>;
  /** Erases the account's local data, then loads again. */
  onReset: () => Promise<unknown>;
}

/** Shown instead of the app while the stored state cannot be loaded. A successful load unmounts it. */
export function StorageRecovery({
  loadStatus,
  onRetry,
  onReset,
}: StorageRecoveryProps): ReactElement {
  const [attemptStatus, setAttemptStatus] = useState<'none' | 'running' | 'settled'>('none');
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);

  async function runAttempt(attemptLoad: () => Promise<unknown>): Promise<void> {
    setAttemptStatus('running');
    await Promise.allSettled([attemptLoad()]);
    setAttemptStatus('settled');
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={translate(`sync.recovery.${loadStatus}.title`)}
        message={translate(`sync.recovery.${loadStatus}.message`)}
        actionLabel={translate('common.retry')}
        isBusy={attemptStatus === 'running'}
        onAction={() => void runAttempt(onRetry)}
      >
        <Button
          variant="ghost"
          label={translate('sync.recovery.reset')}
          isDisabled={attemptStatus === 'running'}
          onPress={() => setIsResetDialogOpen(true)}
        />
        {attemptStatus === 'settled' && (
          <Banner tone="danger" message={translate('sync.recovery.attemptFailed')} />
        )}
      </EmptyState>
      <ConfirmDialog
        isDestructive
        isOpen={isResetDialogOpen}
        title={translate('sync.recovery.resetTitle')}
        message={translate('sync.recovery.resetMessage')}
        confirmLabel={translate('sync.recovery.resetConfirm')}
        onClose={() => setIsResetDialogOpen(false)}
        onConfirm={() => void runAttempt(onReset)}
      />
    </Screen>
  );
}
