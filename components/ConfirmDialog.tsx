import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '@gluestack-ui/themed';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { VStack } from '@/components/VStack';
import { useOverlayVisibility } from '@/hooks/useOverlayVisibility';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called for either button, the backdrop and Android's back button. Must clear `isOpen`. */
  onClose: () => void;
  /** Called once, after the dialog has left the screen, so that it can navigate. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  onConfirm,
  children,
}: ConfirmDialogProps): ReactElement | null {
  // Holds the `onConfirm` of the render that was confirmed, because `onClose` may clear its state.
  const confirmedActionRef = useRef<(() => void) | null>(null);

  const isVisible = useOverlayVisibility(isOpen, () => {
    confirmedActionRef.current?.();
    confirmedActionRef.current = null;
  });

  function handleConfirm(): void {
    confirmedActionRef.current = onConfirm;
    onClose();
  }

  if (!isVisible) {
    return null;
  }
  return (
    <AlertDialog isOpen useRNModal onClose={onClose}>
      <AlertDialogBackdrop aria-hidden />
      <AlertDialogContent>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <VStack gap="xs">
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </VStack>
          {children}
          <VStack gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={handleConfirm}
            />
            <Button
              label={cancelLabel ?? getText('common.cancel')}
              variant="neutral"
              onPress={onClose}
            />
          </VStack>
        </ScrollView>
      </AlertDialogContent>
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
