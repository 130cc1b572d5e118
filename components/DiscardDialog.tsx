import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { translate } from '@/i18n/translate';

export function DiscardDialog({ isOpen, onClose, onDiscard }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
      isDestructive
      onClose={onClose}
      onConfirm={onDiscard}
    />
  );
}
