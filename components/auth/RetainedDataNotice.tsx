import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import { translate } from '@/i18n/translate';

/** Offers to erase the data that a forced sign-out left on this phone. */
export function RetainedDataNotice(): ReactElement | null {
  const { hasRetainedData, removeRetainedData } = useSession();
  const { showToast } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function removeData(): void {
    removeRetainedData().then(
      () => showToast({ message: translate('auth.retainedData.removed') }),
      () => showToast({ message: translate('auth.retainedData.removalFailed') }),
    );
  }

  if (!hasRetainedData) {
    return null;
  }
  return (
    <>
      <Banner
        title={translate('auth.retainedData.title')}
        message={translate('auth.retainedData.message')}
        actionLabel={translate('auth.retainedData.action')}
        onAction={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={translate('auth.retainedData.confirmTitle')}
        message={translate('auth.retainedData.confirmMessage')}
        confirmLabel={translate('common.remove')}
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={removeData}
      />
    </>
  );
}
