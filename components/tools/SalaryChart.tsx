import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { calculateRoundTicks } from '@/components/charts/chartScale';
import { type LevelMarker, SalaryLevelRow } from '@/components/tools/SalaryLevelRow';
import type { LevelSalary } from '@/content/salaryMarkets';
import type { Profile } from '@/domain/profile/schemas';
import { formatSalary } from '@/i18n/formatSalary';
import { getText } from '@/i18n/getText';

const AXIS_HEIGHT = 16;

interface SalaryChartProps extends Pick<Profile, 'currentLevel' | 'targetLevel'> {
  levelSalaries: readonly LevelSalary[];
  /** The kind of firm that the bands describe. */
  description: string;
}

export function SalaryChart({
  levelSalaries,
  description,
  currentLevel,
  targetLevel,
}: SalaryChartProps): ReactElement | null {
  const highestBand = levelSalaries.findLast(({ band }) => band !== null)?.band;
  if (!highestBand) return null;

  const ticks = calculateRoundTicks(0, highestBand.p75, 5);
  const lastTick = Math.max(...ticks);
  const markerByLevelId: Record<string, LevelMarker> = {
    [targetLevel]: 'target',
    [currentLevel]: 'current',
  };

  return (
    <Card
      leadIn={getText('tools.market.chartTitle', { year: highestBand.year })}
      title={description}
    >
      <View aria-hidden>
        <Svg width="100%" height={AXIS_HEIGHT}>
          <ChartLabel text="0" x={0} y={AXIS_HEIGHT / 2} anchor="start" />
          {ticks.slice(1, -1).map((tick) => (
            <ChartLabel
              key={tick}
              text={formatSalary(tick, highestBand.currency)}
              x={`${(100 * tick) / lastTick}%`}
              y={AXIS_HEIGHT / 2}
            />
          ))}
        </Svg>
      </View>
      {levelSalaries.map(({ level, band }) => (
        <SalaryLevelRow
          key={level.id}
          level={level}
          band={band}
          ticks={ticks}
          marker={markerByLevelId[level.id]}
        />
      ))}
      <Divider />
      <AppText variant="caption">{getText('tools.market.legend')}</AppText>
    </Card>
  );
}
