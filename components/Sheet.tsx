import { useState, type ReactElement } from 'react';

import { DiscardDialog } from '@/components/DiscardDialog';
import { SheetModal, type SheetModalProps } from '@/components/SheetModal';
import { useOverlayVisibility } from '@/hooks/useOverlayVisibility';

interface SheetProps extends Omit<SheetModalProps, 'isDraggable'> {
  isOpen: boolean;
  /** Asks for confirmation before calling `onClose`. */
  hasUnsavedChanges?: boolean;
  /** Called when the sheet has left the screen. Go back or open the share sheet from here. */
  onClosed?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({
  isOpen,
  hasUnsavedChanges = false,
  onClose,
  onClosed,
  children,
  ...modalProps
}: SheetProps): ReactElement | null {
  const isVisible = useOverlayVisibility(isOpen, onClosed);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  if (!isVisible) {
    return null;
  }
  return (
    <SheetModal
      {...modalProps}
      isDraggable={!hasUnsavedChanges}
      onClose={hasUnsavedChanges ? () => setIsDiscardDialogOpen(true) : onClose}
    >
      {children}
      <DiscardDialog
        isOpen={isDiscardDialogOpen}
        onClose={() => setIsDiscardDialogOpen(false)}
        onDiscard={onClose}
      />
    </SheetModal>
  );
}
