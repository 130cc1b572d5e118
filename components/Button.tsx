import { Button as GluestackButton } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors, type ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'ghost' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'textPrimary',
  ghost: 'textSecondary',
  danger: 'danger',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row equally with its siblings. */
  flex?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  flex = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <GluestackButton
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles[size],
        styles[variant],
        isDisabled && variant !== 'ghost' && styles.disabled,
        flex && styles.flex,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={size === 'compact' ? fontScaleLimits.medium : undefined}
        style={[styles.label, size === 'compact' && styles.compactLabel]}
      >
        {label}
      </AppText>
    </GluestackButton>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.dialog,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1.5, borderColor: colors.accent },
  neutral: { borderWidth: 1, borderColor: colors.disabled, backgroundColor: colors.raised },
  ghost: { backgroundColor: 'transparent' },
  danger: { borderWidth: 1.5, borderColor: colors.danger, backgroundColor: colors.dangerFill },
  disabled: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  flex: { flex: 1 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14, lineHeight: 20 },
});
