import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { getText } from '@/i18n/getText';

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
        title={getText(`sync.recovery.${loadStatus}.title`)}
        message={getText(`sync.recovery.${loadStatus}.message`)}
        actionLabel={getText('common.retry')}
        isBusy={attemptStatus === 'running'}
        onAction={() => void runAttempt(onRetry)}
      >
        <Button
          variant="ghost"
          label={getText('sync.recovery.reset')}
          isDisabled={attemptStatus === 'running'}
          onPress={() => setIsResetDialogOpen(true)}
        />
        {attemptStatus === 'settled' && (
          <Banner tone="danger" message={getText('sync.recovery.attemptFailed')} />
        )}
      </EmptyState>
      <ConfirmDialog
        isDestructive
        isOpen={isResetDialogOpen}
        title={getText('sync.recovery.resetTitle')}
        message={getText('sync.recovery.resetMessage')}
        confirmLabel={getText('sync.recovery.resetConfirm')}
        onClose={() => setIsResetDialogOpen(false)}
        onConfirm={() => void runAttempt(onReset)}
      />
    </Screen>
  );
}
