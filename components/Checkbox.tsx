import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { VStack } from '@/components/VStack';
import { colors } from '@/theme/colors';
import { opacities, sizes, spacing } from '@/theme/spacing';

const BOX_SIZE = 24;

interface CheckboxProps {
  label: string;
  /** Draws only the box, and keeps `label` for screen readers. */
  isLabelHidden?: boolean;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isLabelHidden = false,
  description,
  isChecked,
  isDisabled = false,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
      {!isLabelHidden && (
        <VStack gap="xxs" flex>
          <AppText variant="bodyStrong">{label}</AppText>
          {description !== undefined && <AppText variant="secondary">{description}</AppText>}
        </VStack>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: (sizes.touchTarget - BOX_SIZE) / 2,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 8,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
