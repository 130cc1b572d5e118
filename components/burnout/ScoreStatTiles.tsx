import type { ReactElement } from 'react';

import { HStack } from '@/components/HStack';
import { StatTile } from '@/components/StatTile';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { calculateMean } from '@/domain/burnout/calculateMean';
import type { DatedScore } from '@/domain/burnout/warnings';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

/** `scores` must not be empty. */
export function ScoreStatTiles({ scores }: { scores: DatedScore[] }): ReactElement {
  const average = Math.round(calculateMean(scores.map(({ score }) => score)));
  const highest = scores.reduce((left, right) => (right.score >= left.score ? right : left));
  const highDayCount = scores.filter(({ score }) => getBurnoutBand(score) === 'high').length;

  return (
    <HStack align="stretch">
      <StatTile
        label={getText('burnout.history.average')}
        value={String(average)}
        caption={getText(`burnout.bands.${getBurnoutBand(average)}`)}
      />
      <StatTile
        label={getText('burnout.history.highest')}
        value={String(highest.score)}
        caption={formatDay(highest.date, 'short')}
      />
      <StatTile
        label={getText('burnout.history.highDays')}
        value={String(highDayCount)}
        caption={getText('burnout.history.ofDays', { count: scores.length })}
      />
    </HStack>
  );
}
