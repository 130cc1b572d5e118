import { getMinutesSinceDayStart, MINUTES_PER_DAY } from '@/domain/time/timeOfDay';

import {
  type Interval,
  isWithinInterval,
  subtractIntervals,
  sumIntervalLengths,
} from './intervals';
import type { Task } from './schemas';

export interface FocusHours {
  focusStart: string;
  focusEnd: string;
}

export interface DeepWorkAllocation {
  task: Task;
  /** Empty when the task overflows the focus hours. */
  intervals: Interval[];
}

/** Returns minutes since `DAY_START_TIME`: two intervals when the focus hours span that time. */
export function getFocusIntervals({ focusStart, focusEnd }: FocusHours): Interval[] {
  const start = getMinutesSinceDayStart(focusStart);
  const end = getMinutesSinceDayStart(focusEnd);
  if (start === end) return [];
  if (start < end) return [{ start, end }];
  return subtractIntervals([{ start: 0, end: MINUTES_PER_DAY }], [{ start: end, end: start }]);
}

export function isWithinFocusHours(localTime: string, focusHours: FocusHours): boolean {
  const minute = getMinutesSinceDayStart(localTime);
  return getFocusIntervals(focusHours).some((interval) => isWithinInterval(minute, interval));
}

/** Prefers the first interval that holds all `minutes`, and splits them only when none does. */
function allocateMinutes(freeIntervals: readonly Interval[], minutes: number): Interval[] {
  if (sumIntervalLengths(freeIntervals) < minutes) return [];

  const fittingInterval = freeIntervals.find(({ start, end }) => end - start >= minutes);
  if (fittingInterval)
    return [{ start: fittingInterval.start, end: fittingInterval.start + minutes }];

  const intervals: Interval[] = [];
  for (const { start, end } of freeIntervals) {
    const remainingMinutes = minutes - sumIntervalLengths(intervals);
    if (remainingMinutes > 0)
      intervals.push({ start, end: Math.min(end, start + remainingMinutes) });
  }
  return intervals;
}

/** Allocates `freeIntervals` to `tasks` in order. A task that overflows takes no time from later ones. */
export function allocateDeepWork(
  tasks: readonly Task[],
  freeIntervals: readonly Interval[],
): DeepWorkAllocation[] {
  const allocations: DeepWorkAllocation[] = [];
  let remainingIntervals = freeIntervals;
  for (const task of tasks) {
    const intervals = allocateMinutes(remainingIntervals, task.minutes);
    allocations.push({ task, intervals });
    remainingIntervals = subtractIntervals(remainingIntervals, intervals);
  }
  return allocations;
}
