import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { formatNumber } from '@/i18n/format';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LabeledSliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  minLabel: string;
  maxLabel: string;
  /** The displayed and spoken reading, such as "6.5 h". Defaults to `value`. */
  valueText?: string;
}

export function LabeledSlider({
  label,
  value,
  onChange,
  min = 0,
  max = 10,
  step = 1,
  minLabel,
  maxLabel,
  valueText,
}: LabeledSliderProps): ReactElement {
  const reading = valueText ?? formatNumber(value);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onChange(Math.min(value + step, max));
    if (nativeEvent.actionName === 'decrement') onChange(Math.max(value - step, min));
  }

  return (
    <View>
      <HStack>
        <AppText variant="bodyStrong" flex>
          {label}
        </AppText>
        <AppText variant="button" color="accent">
          {reading}
        </AppText>
      </HStack>
      {/* The native iOS slider receives no label, and VoiceOver reads its value as a percentage.
          `role="slider"` would not set the adjustable trait on iOS. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={reading}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.target}
      >
        <Slider
          importantForAccessibility="no-hide-descendants"
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.disabled}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
      <HStack align="flex-start">
        <AppText variant="caption" flex>
          {minLabel}
        </AppText>
        <AppText variant="caption" align="right" flex>
          {maxLabel}
        </AppText>
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the labels, so that four sliders fit a 640-point screen.
  target: { marginVertical: -spacing.xxs, zIndex: 1 },
  slider: { height: sizes.touchTarget },
});
