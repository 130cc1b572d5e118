import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { colors, type ColorName } from '@/theme/colors';
import { opacities, radii, sizes } from '@/theme/spacing';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'accent';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = 'textPrimary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={variant === 'accent' ? 'onAccent' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { backgroundColor: 'transparent' },
  filled: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  accent: { backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
