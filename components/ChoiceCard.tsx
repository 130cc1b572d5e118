import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { VStack } from '@/components/VStack';
import { colors } from '@/theme/colors';
import { opacities, radii, spacing } from '@/theme/spacing';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function ChoiceCard({
  title,
  description,
  icon,
  trailing,
  isSelected,
  isDisabled = false,
  onPress,
  accessibilityLabel,
}: ChoiceCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel ?? title}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && (
        <IconTile
          icon={icon}
          color={isSelected ? 'onAccent' : 'accent'}
          fill={isSelected ? 'accent' : 'raised'}
        />
      )}
      <VStack gap="none" flex>
        <AppText variant="button">{title}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </VStack>
      {trailing}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
