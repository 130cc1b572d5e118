import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { getBurnoutBand, MAX_SCORE } from '@/domain/burnout/burnoutScore';
import { colors } from '@/theme/colors';

import { BAND_COLORS } from './bandColors';

const WIDTH = 132;
const HEIGHT = 104;
const STROKE_WIDTH = 12;
const CENTER = WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
// Clockwise from three o'clock, which leaves the opening at the bottom.
const START_DEGREES = 150;
const SWEEP_DEGREES = 240;

const ARC_STYLE = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;

function formatArcPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER + RADIUS * Math.cos(radians)} ${CENTER + RADIUS * Math.sin(radians)}`;
}

function buildArcPath(score: number): string {
  const sweepDegrees = (SWEEP_DEGREES * score) / MAX_SCORE;
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  const endPoint = formatArcPoint(START_DEGREES + sweepDegrees);
  return `M ${formatArcPoint(START_DEGREES)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${endPoint}`;
}

export function ScoreGauge({ score }: { score: number | null }): ReactElement {
  return (
    <View style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={buildArcPath(MAX_SCORE)} stroke={colors.border} {...ARC_STYLE} />
        {score !== null && (
          <Path
            d={buildArcPath(score)}
            stroke={colors[BAND_COLORS[getBurnoutBand(score)]]}
            {...ARC_STYLE}
          />
        )}
      </Svg>
      <View style={styles.reading}>
        <AppText variant="display" color={score === null ? 'textMuted' : 'textPrimary'}>
          {score ?? '–'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, height: HEIGHT },
  reading: {
    position: 'absolute',
    width: WIDTH,
    height: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
