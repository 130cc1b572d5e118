import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { VStack } from '@/components/VStack';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { BAND_COLORS } from './bandColors';
import { ScoreChart, type ScoreChartProps } from './ScoreChart';

/** The chart with the selected day's reading. The arrows reach days too narrow to touch. */
export function ScoreChartCard(chartProps: ScoreChartProps): ReactElement {
  const { scores, selectedScore, onSelectDay } = chartProps;
  const band = getBurnoutBand(selectedScore.score);
  const previousScore = scores.findLast(({ date }) => date < selectedScore.date);
  const nextScore = scores.find(({ date }) => date > selectedScore.date);

  return (
    <Card gap="xs">
      <HStack gap="none">
        <VStack gap="none" flex accessible aria-live="polite">
          <HStack wrap>
            <AppText variant="hero">{selectedScore.score}</AppText>
            <VStack>
              <Badge label={getText(`burnout.bands.${band}`)} tone={BAND_COLORS[band]} />
            </VStack>
          </HStack>
          <AppText variant="secondary">{formatDay(selectedScore.date, 'long')}</AppText>
        </VStack>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={getText('burnout.history.previousDay')}
          isDisabled={!previousScore}
          onPress={() => previousScore && onSelectDay(previousScore.date)}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={getText('burnout.history.nextDay')}
          isDisabled={!nextScore}
          onPress={() => nextScore && onSelectDay(nextScore.date)}
        />
      </HStack>
      <ScoreChart {...chartProps} />
      <AppText variant="caption">{getText('burnout.history.chartHint')}</AppText>
    </Card>
  );
}
