import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import { getText } from '@/i18n/getText';

/** Offers to erase the data that a forced sign-out left on this phone. */
export function RetainedDataNotice(): ReactElement | null {
  const { hasRetainedData, removeRetainedData } = useSession();
  const { showToast } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function removeData(): void {
    removeRetainedData().then(
      () => showToast({ message: getText('auth.retainedData.removed') }),
      () => showToast({ message: getText('auth.retainedData.removalFailed') }),
    );
  }

  if (!hasRetainedData) {
    return null;
  }
  return (
    <>
      <Banner
        title={getText('auth.retainedData.title')}
        message={getText('auth.retainedData.message')}
        actionLabel={getText('auth.retainedData.action')}
        onAction={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={getText('auth.retainedData.confirmTitle')}
        message={getText('auth.retainedData.confirmMessage')}
        confirmLabel={getText('common.remove')}
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={removeData}
      />
    </>
  );
}
