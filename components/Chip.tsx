import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  role = 'button',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'textPrimary';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-selected={role === 'button' && isSelected ? true : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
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
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
