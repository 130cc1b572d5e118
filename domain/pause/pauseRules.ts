import type { Pause } from '@/domain/pause/schemas';
import { compareStrings } from '@/domain/text/compareStrings';
import { addDays } from '@/domain/time/days';

export const MAX_PAUSE_DAY_COUNT = 365;

export function isValidResumeDay(resumeDay: string, today: string): boolean {
  return resumeDay > today && resumeDay <= addDays(today, MAX_PAUSE_DAY_COUNT);
}

/** Two devices can each start a pause offline. The one that ends last applies. */
function findLatestPause(pauses: readonly Pause[]): Pause | undefined {
  return [...pauses].sort(
    (left, right) =>
      compareStrings(right.resumeDay, left.resumeDay) || compareStrings(left.id, right.id),
  )[0];
}

export function isPauseActive(pause: Pause, today: string): boolean {
  return today < pause.resumeDay;
}

export function findActivePause(pauses: readonly Pause[], today: string): Pause | null {
  const latestPause = findLatestPause(pauses);
  return latestPause && isPauseActive(latestPause, today) ? latestPause : null;
}

/** Returns the pause that has ended and whose return prompt is still unanswered. */
export function findPauseAwaitingReturn(pauses: readonly Pause[], today: string): Pause | null {
  const latestPause = findLatestPause(pauses);
  if (!latestPause || isPauseActive(latestPause, today)) return null;
  return latestPause.isReturnCompleted ? null : latestPause;
}

/** True from the end of a pause until a step is scheduled after it. */
export function isReturningFromPause(
  pauses: readonly Pause[],
  steps: readonly { scheduledDay: string | null }[],
  today: string,
): boolean {
  const latestPause = findLatestPause(pauses);
  if (!latestPause || isPauseActive(latestPause, today)) return false;
  return !steps.some(({ scheduledDay }) => scheduledDay && scheduledDay >= latestPause.resumeDay);
}
