import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

// The path starts outside the view box, so that it reaches the left edge at any aspect ratio.
const COMPLETED_PATH = 'M-400 290H64q24 0 24-24v-24q0-24 24-24h48q24 0 24-24v-24q0-24 24-24h24';
const REMAINING_PATH = 'M232 146h24q24 0 24-24v-24q0-24 24-24h26';
const COMPLETED_MILESTONES = [
  { cx: 40, cy: 290 },
  { cx: 136, cy: 218 },
];
const CURRENT_MILESTONE = { cx: 232, cy: 146 };
const TARGET = { cx: 330, cy: 74 };
const TARGET_RING_RADII = [28, 48, 68];

/** A path that climbs from one milestone to the next. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 400 310" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient
            id="pathFade"
            gradientUnits="userSpaceOnUse"
            x1={-60}
            y1={0}
            x2={200}
            y2={0}
          >
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.1} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        {TARGET_RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            {...TARGET}
            r={radius}
            fill="none"
            stroke={colors.border}
            opacity={1 / (index + 1)}
          />
        ))}
        <Path
          d={REMAINING_PATH}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray="0.1 12"
        />
        <Path d={COMPLETED_PATH} fill="none" stroke="url(#pathFade)" strokeWidth={10} />
        {COMPLETED_MILESTONES.map((milestone) => (
          <Circle
            key={milestone.cx}
            {...milestone}
            r={10}
            fill={colors.page}
            stroke={colors.accent}
            strokeWidth={4}
          />
        ))}
        <Circle {...CURRENT_MILESTONE} r={26} fill={colors.accent} opacity={0.14} />
        <Circle {...CURRENT_MILESTONE} r={14} fill={colors.accent} />
        <Circle {...TARGET} r={12} fill={colors.textPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 160,
    marginHorizontal: -spacing.lg,
    marginVertical: spacing.xs,
  },
});
