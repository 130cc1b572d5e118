import { calculateMean } from '@/domain/burnout/calculateMean';
import type { BurnoutScore } from '@/domain/burnout/schemas';
import type { CoachStep } from '@/domain/coach/schemas';
import type { Win } from '@/domain/tools/schemas';

export interface PeriodSummary {
  doneStepCount: number;
  /** Steps answered with "No time". */
  missedStepCount: number;
  /** Newest first. */
  wins: Win[];
  /** Null when the period has no score. */
  meanBurnoutScore: number | null;
}

export function summarizePeriod(
  steps: CoachStep[],
  wins: Win[],
  burnoutScores: BurnoutScore[],
): PeriodSummary {
  const scores = burnoutScores.map(({ score }) => score).filter((score) => score !== null);
  return {
    doneStepCount: steps.filter((step) => step.state === 'done').length,
    missedStepCount: steps.filter((step) => step.state === 'no_time').length,
    wins: [...wins].reverse(),
    meanBurnoutScore: scores.length > 0 ? Math.round(calculateMean(scores)) : null,
  };
}
