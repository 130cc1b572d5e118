import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DeleteButton } from '@/components/DeleteButton';
import { getText } from '@/i18n/getText';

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
        title={getText('privacy.names.removeTitle', { name })}
        message={getText('privacy.names.removeMessage')}
        confirmLabel={getText('common.remove')}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={onRemove}
      />
    </>
  );
}
