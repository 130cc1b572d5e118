import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { radii } from '@/theme/spacing';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. NaN counts as 0. */
  ratio: number;
  /** Null hides the bar from screen readers, where text beside it gives the same figure. */
  accessibilityLabel: string | null;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  ratio,
  accessibilityLabel,
  color = 'accent',
  height = 6,
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(Math.max(ratio || 0, 0), 1) * 100);

  return (
    <View
      accessible={accessibilityLabel !== null}
      role="progressbar"
      aria-hidden={accessibilityLabel === null}
      aria-label={accessibilityLabel ?? undefined}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
