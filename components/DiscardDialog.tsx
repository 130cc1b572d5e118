import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { getText } from '@/i18n/getText';

export function DiscardDialog({ isOpen, onClose, onDiscard }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={getText('common.discard.title')}
      message={getText('common.discard.message')}
      confirmLabel={getText('common.discard.confirm')}
      cancelLabel={getText('common.discard.cancel')}
      isDestructive
      onClose={onClose}
      onConfirm={onDiscard}
    />
  );
}
