import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DeleteButton } from '@/components/DeleteButton';
import { translate } from '@/i18n/translate';

interface RemoveNameButtonProps {
  label: string;
  name: string;
  onRemove: () => void;
}

/** Asks first instead of offering Undo, because the user must know that the protection ends. */
export function RemoveNameButton({ label, name, onRemove }: RemoveNameButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <DeleteButton accessibilityLabel={label} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={translate('privacy.names.removeTitle', { name })}
        message={translate('privacy.names.removeMessage')}
        confirmLabel={translate('common.remove')}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={onRemove}
      />
    </>
  );
}
