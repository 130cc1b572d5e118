import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';

import {
  BURNOUT_FACTORS,
  calculateBurnoutScore,
  calculateContributions,
  mapFactors,
  type BurnoutFactor,
} from './burnoutScore';
import { calculateMean } from './calculateMean';
import type { DatedInputs } from './dayInputs';
import { getLastWeekStart } from './warnings';

export interface WeeklyInsight {
  averageScore: number;
  scoredDayCount: number;
  /** Null when no factor added any points. */
  largestContributor: BurnoutFactor | null;
  /** Points above the average of the four weeks before, or null when they have too few scores. */
  changeFromBaseline: number | null;
}

/** An average of fewer days says more about one day than about the period. */
export const MIN_INSIGHT_DAY_COUNT = 2;
const BASELINE_DAY_COUNT = 4 * DAYS_PER_WEEK;

/** The earliest day that `calculateWeeklyInsight` reads. */
export function getBaselineStart(today: string): string {
  return addDays(getLastWeekStart(today), -BASELINE_DAY_COUNT);
}

/** Summarises the seven days that end with `today`. Every scored day has the same weight. */
export function calculateWeeklyInsight(inputs: DatedInputs[], today: string): WeeklyInsight | null {
  const weekStart = getLastWeekStart(today);
  const weekDays = groupInputsByDay(inputs, weekStart, today);
  if (weekDays.length < MIN_INSIGHT_DAY_COUNT) return null;

  const baselineDays = groupInputsByDay(inputs, getBaselineStart(today), addDays(weekStart, -1));
  const hasBaseline = baselineDays.length >= MIN_INSIGHT_DAY_COUNT;
  const averageScore = calculateAverageScore(weekDays);
  return {
    averageScore,
    scoredDayCount: weekDays.length,
    largestContributor: findLargestContributor(weekDays),
    changeFromBaseline: hasBaseline ? averageScore - calculateAverageScore(baselineDays) : null,
  };
}

function groupInputsByDay(
  inputs: DatedInputs[],
  firstDay: string,
  lastDay: string,
): DatedInputs[][] {
  const inputsByDay = new Map<string, DatedInputs[]>();
  for (const input of inputs) {
    if (input.date < firstDay || input.date > lastDay) continue;
    inputsByDay.set(input.date, [...(inputsByDay.get(input.date) ?? []), input]);
  }
  return [...inputsByDay.values()];
}

function calculateAverageScore(days: DatedInputs[][]): number {
  return Math.round(calculateMean(days.map(calculateBurnoutScore)));
}

function findLargestContributor(days: DatedInputs[][]): BurnoutFactor | null {
  const dailyContributions = days.map(calculateContributions);
  const points = mapFactors((factor) =>
    calculateMean(dailyContributions.map((day) => day[factor])),
  );
  const largestFactor = BURNOUT_FACTORS.reduce((largest, factor) =>
    points[factor] > points[largest] ? factor : largest,
  );
  return points[largestFactor] > 0 ? largestFactor : null;
}
