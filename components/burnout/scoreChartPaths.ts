import type { PlotArea } from '@/components/charts/ChartFrame';
import type { DatedScore } from '@/domain/burnout/warnings';
import { countDaysBetween } from '@/domain/time/days';

export interface ChartPoint extends DatedScore {
  dayIndex: number;
  /** The horizontal position, from 0 to 1. */
  ratio: number;
}

interface ScoreChartPaths {
  linePath: string;
  areaPath: string;
  /** Days without a scored neighbour, which no line reaches. Stroke it with round caps. */
  dotPath: string;
}

export function buildChartPoints(
  scores: DatedScore[],
  firstDay: string,
  dayCount: number,
): ChartPoint[] {
  return scores.map(({ date, score }) => {
    const dayIndex = countDaysBetween(firstDay, date);
    return { date, score, dayIndex, ratio: dayIndex / (dayCount - 1) };
  });
}

/** `points` must not be empty. */
export function findNearestPoint(points: ChartPoint[], ratio: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.ratio - ratio) < Math.abs(nearest.ratio - ratio) ? point : nearest,
  );
}

/** A day without a score breaks the line: it is never drawn as zero or interpolated. */
export function buildScoreChartPaths(
  points: ChartPoint[],
  { scaleX, scaleY }: Pick<PlotArea, 'scaleX' | 'scaleY'>,
): ScoreChartPaths {
  const paths = { linePath: '', areaPath: '', dotPath: '' };
  for (const run of groupConsecutiveDays(points)) {
    const xPositions = run.map(({ ratio }) => scaleX(ratio).toFixed(1));
    const vertices = run.map(
      ({ score }, index) => `${xPositions[index]} ${scaleY(score).toFixed(1)}`,
    );
    const line = `M${vertices.join('L')}`;
    if (run.length === 1) {
      paths.dotPath += `${line}h0.1`;
    } else {
      paths.linePath += line;
      paths.areaPath += `${line}V${scaleY(0)}H${xPositions[0]}Z`;
    }
  }
  return paths;
}

function groupConsecutiveDays(points: ChartPoint[]): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  for (const point of points) {
    const currentRun = runs.at(-1);
    if (currentRun?.at(-1)?.dayIndex === point.dayIndex - 1) currentRun.push(point);
    else runs.push([point]);
  }
  return runs;
}
