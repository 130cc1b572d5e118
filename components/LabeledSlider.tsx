import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { formatNumber } from '@/i18n/format';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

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
      <Slider
        aria-label={label}
        accessibilityLabel={label}
        accessibilityValue={{ text: reading }}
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
  slider: { height: sizes.touchTarget, marginVertical: -spacing.xxs, zIndex: 1 },
});
