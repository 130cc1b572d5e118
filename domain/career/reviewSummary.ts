import { calculateMean } from '@/domain/burnout/calculateMean';
import type { BurnoutScore } from '@/domain/burnout/schemas';
import type { CoachStep } from '@/domain/coach/schemas';
import type { Win } from '@/domain/tools/schemas';

import type { Milestone, PlanReview } from './schemas';

export interface ReviewSource {
  /** Both days are inclusive. */
  firstDay: string;
  lastDay: string;
  steps: CoachStep[];
  wins: Win[];
  burnoutScores: BurnoutScore[];
  milestones: Milestone[];
  /** Oldest first. */
  reviews: PlanReview[];
}

interface ReviewSummary {
  doneStepCount: number;
  /** Steps answered with "No time". */
  missedStepCount: number;
  /** Newest first. */
  wins: Win[];
  completedMilestones: Milestone[];
  /** Null when the period has no score. */
  meanBurnoutScore: number | null;
}

export function summarizeReviewPeriod(source: ReviewSource): ReviewSummary {
  const isInPeriod = (day: string | null): boolean =>
    day !== null && day >= source.firstDay && day <= source.lastDay;

  const steps = source.steps.filter(({ scheduledDay }) => isInPeriod(scheduledDay));
  const scores = source.burnoutScores
    .filter(({ date }) => isInPeriod(date))
    .map(({ score }) => score)
    .filter((score) => score !== null);
  // `firstDay` is the day of the last review, which already lists the milestones that it closed.
  const reportedTitles = source.reviews.at(-1)?.completedMilestoneTitles ?? [];

  return {
    doneStepCount: steps.filter(({ state }) => state === 'done').length,
    missedStepCount: steps.filter(({ state }) => state === 'no_time').length,
    wins: source.wins.filter(({ date }) => isInPeriod(date)).reverse(),
    completedMilestones: source.milestones.filter(
      ({ completedOn, title }) => isInPeriod(completedOn) && !reportedTitles.includes(title),
    ),
    meanBurnoutScore: scores.length > 0 ? Math.round(calculateMean(scores)) : null,
  };
}
