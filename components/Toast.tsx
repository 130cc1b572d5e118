import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/TextLink';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/spacing';

// Clears the tab bar with its raised centre button, and a footer with one button.
const BOTTOM_OFFSET = sizes.tabBar + spacing.xl;

interface ToastProps {
  message: string;
  actionLabel?: string;
  onAction: () => void;
}

export function Toast({ message, actionLabel, onAction }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.toast,
        actionLabel === undefined && styles.nonInteractive,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <AppText role="status" variant="label" flex style={styles.message}>
        {message}
      </AppText>
      {actionLabel !== undefined && <TextLink label={actionLabel} isCentered onPress={onAction} />}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.dialog,
    borderColor: colors.textMuted,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.sm },
});
