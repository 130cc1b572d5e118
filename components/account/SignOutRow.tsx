import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectUnsyncedCount } from '@/store/sync/syncSelectors';
import { syncRecords } from '@/store/sync/syncThunks';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { signOut } = useSession();
  const { showToast } = useToast();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const syncState = unsyncedCount > 0 ? 'unsynced' : 'synced';

  function openDialog(): void {
    setIsDialogOpen(true);
    // The warning disappears if this push succeeds while the user reads it.
    if (syncState === 'unsynced') void dispatch(syncRecords());
  }

  function confirmSignOut(): void {
    signOut().catch(() => showToast({ message: getText('account.signOut.failed') }));
  }

  return (
    <>
      <Row
        icon="log-out-outline"
        title={getText('account.signOut.title')}
        hasChevron={false}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive={syncState === 'unsynced'}
        title={getText(`account.signOut.${syncState}.title`)}
        message={getText(`account.signOut.${syncState}.message`, { count: unsyncedCount })}
        confirmLabel={getText(`account.signOut.${syncState}.confirm`)}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
