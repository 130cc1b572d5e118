/** A half-open range: `start` is included and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

function hasLength({ start, end }: Interval): boolean {
  return start < end;
}

export function sumIntervalLengths(intervals: readonly Interval[]): number {
  return intervals.reduce((total, { start, end }) => total + end - start, 0);
}

export function isWithinInterval(value: number, { start, end }: Interval): boolean {
  return start <= value && value < end;
}

/** Returns the parts of `intervals` that none of `removedIntervals` covers, in the same order. */
export function subtractIntervals(
  intervals: readonly Interval[],
  removedIntervals: readonly Interval[],
): Interval[] {
  let remainingIntervals = [...intervals];
  for (const removed of removedIntervals.filter(hasLength)) {
    remainingIntervals = remainingIntervals
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, removed.start) },
        { start: Math.max(start, removed.end), end },
      ])
      .filter(hasLength);
  }
  return remainingIntervals;
}
