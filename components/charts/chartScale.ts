const STEP_MULTIPLIERS = [1, 2, 2.5, 5];

/** Maps a value in data units to a position in points. */
export type Scale = (value: number) => number;

function calculateRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minimumStep);
  return (multiplier ?? 10) * magnitude;
}

/** Returns ascending round values that cover `min` to `max` in about `intervalCount` intervals. */
export function calculateRoundTicks(min: number, max: number, intervalCount = 4): number[] {
  const span = max > min ? max - min : intervalCount;
  const step = calculateRoundStep(span / intervalCount);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.ceil((min + span) / step);

  // `toPrecision` removes floating-point error, as in 3 × 0.1.
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    Number(((firstIndex + offset) * step).toPrecision(12)),
  );
}

/** An empty `domain` maps every value to the middle of `range`. */
export function createLinearScale(
  [domainStart, domainEnd]: readonly [number, number],
  [rangeStart, rangeEnd]: readonly [number, number],
): Scale {
  const domainSpan = domainEnd - domainStart;
  return (value) => {
    const ratio = domainSpan === 0 ? 0.5 : (value - domainStart) / domainSpan;
    return rangeStart + ratio * (rangeEnd - rangeStart);
  };
}
