import type { CoachContext } from '@/domain/ai/coachContext';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { addDays } from '@/domain/time/days';

const RECENT_SCORE_DAY_COUNT = 3;

/** Returns the latest score of today and the two days before. `scores` is ordered oldest first. */
export function findRecentScore(scores: CoachContext['scores'], today: string): number | null {
  const firstDay = addDays(today, 1 - RECENT_SCORE_DAY_COUNT);
  return scores.findLast(({ day }) => day >= firstDay && day <= today)?.score ?? null;
}

export function isBurnoutCapActive(scores: CoachContext['scores'], today: string): boolean {
  const score = findRecentScore(scores, today);
  return score !== null && getBurnoutBand(score) === 'high';
}
