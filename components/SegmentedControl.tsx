import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SelectOption } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SelectOption<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText
                variant="label"
                maxFontSizeMultiplier={fontScaleLimits.small}
                color={color}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  label: { flexShrink: 1 },
});
