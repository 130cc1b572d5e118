import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/theme/colors';
import { opacities, sizes, spacing } from '@/theme/spacing';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isCentered?: boolean;
  isRightAligned?: boolean;
  /** Use `link` only for a destination outside the app. */
  role?: 'button' | 'link';
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'accent',
  isCentered = false,
  isRightAligned = false,
  role = 'button',
  accessibilityLabel,
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.link,
        isCentered && styles.centered,
        isRightAligned && styles.rightAligned,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  centered: { justifyContent: 'center' },
  rightAligned: { justifyContent: 'flex-end' },
  pressed: { opacity: opacities.pressed },
  label: { flexShrink: 1 },
});
