import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import {
  CHART_AREA_OPACITY,
  CHART_LINE_WIDTH,
  ChartFrame,
  type PlotArea,
} from '@/components/charts/ChartFrame';
import {
  getBurnoutBand,
  MAX_SCORE,
  MIN_ELEVATED_SCORE,
  MIN_HIGH_SCORE,
} from '@/domain/burnout/burnoutScore';
import type { DatedScore } from '@/domain/burnout/warnings';
import { addDays, countDaysBetween } from '@/domain/time/days';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';

import { BAND_COLORS } from './bandColors';
import { buildChartPoints, buildScoreChartPaths, findNearestPoint } from './scoreChartPaths';

/** The grid lines are the band limits. */
const Y_TICKS = [0, MIN_ELEVATED_SCORE, MIN_HIGH_SCORE, MAX_SCORE];
/** Beyond this, a day is narrower than the standard line. */
const MAX_SPARSE_DAY_COUNT = 90;
const DENSE_LINE_WIDTH = 1.25;
const MARKER_RADIUS = 6;

export interface ScoreChartProps {
  /** Oldest first, and not empty. */
  scores: DatedScore[];
  firstDay: string;
  dayCount: number;
  selectedScore: DatedScore;
  onSelectDay: (day: string) => void;
}

function summarizeScores(scores: DatedScore[]): string {
  const values = scores.map(({ score }) => score);
  const latest = scores.reduce((left, right) => (right.date > left.date ? right : left));
  return getText('burnout.history.chartSummary', {
    count: scores.length,
    lowest: Math.min(...values),
    highest: Math.max(...values),
    latest: latest.score,
    latestDay: formatDay(latest.date, 'long'),
  });
}

export function ScoreChart({
  scores,
  firstDay,
  dayCount,
  selectedScore,
  onSelectDay,
}: ScoreChartProps): ReactElement {
  const points = buildChartPoints(scores, firstDay, dayCount);
  const isDense = dayCount > MAX_SPARSE_DAY_COUNT;
  const lineWidth = isDense ? DENSE_LINE_WIDTH : CHART_LINE_WIDTH;
  const lastIndex = dayCount - 1;
  const xLabels = [0, Math.round(lastIndex / 2), lastIndex].map((dayIndex) => ({
    ratio: dayIndex / lastIndex,
    text: formatDay(addDays(firstDay, dayIndex), isDense ? 'withYear' : 'short'),
  }));

  function renderSeries(plotArea: PlotArea): ReactElement {
    const { linePath, areaPath, dotPath } = buildScoreChartPaths(points, plotArea);
    const markerX = plotArea.scaleX(countDaysBetween(firstDay, selectedScore.date) / lastIndex);
    return (
      <>
        <Path d={areaPath} fill={colors.accent} fillOpacity={CHART_AREA_OPACITY} />
        <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
          <Path d={linePath} strokeWidth={lineWidth} />
          <Path d={dotPath} strokeWidth={2 * lineWidth} />
        </G>
        <Line
          x1={markerX}
          x2={markerX}
          y1={plotArea.top}
          y2={plotArea.bottom}
          stroke={colors.textMuted}
          strokeDasharray="3 3"
        />
        <Circle
          cx={markerX}
          cy={plotArea.scaleY(selectedScore.score)}
          r={MARKER_RADIUS}
          fill={colors[BAND_COLORS[getBurnoutBand(selectedScore.score)]]}
          stroke={colors.card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartFrame
      summary={summarizeScores(scores)}
      yTicks={Y_TICKS}
      xLabels={xLabels}
      onTouch={(ratio) => onSelectDay(findNearestPoint(points, ratio).date)}
    >
      {renderSeries}
    </ChartFrame>
  );
}
