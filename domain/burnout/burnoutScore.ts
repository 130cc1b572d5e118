import type { BurnoutInputs } from './schemas';

export type BurnoutFactor = keyof BurnoutInputs;
export type BurnoutBand = 'low' | 'elevated' | 'high';
/** The unrounded points that each factor adds to the score. */
export type Contributions = Record<BurnoutFactor, number>;

/** In the order in which the user is asked. */
export const BURNOUT_FACTORS = ['energy', 'sleepHours', 'workload', 'detachment'] as const;
export const MAX_SCORE = 100;
export const MIN_ELEVATED_SCORE = 40;
export const MIN_HIGH_SCORE = 70;

/** The formula's weights, as the most points that each factor can add. */
export const MAX_CONTRIBUTIONS: Contributions = {
  workload: 30,
  energy: 25,
  detachment: 25,
  sleepHours: 20,
};

/** The input at which a factor adds no points, and the input at which it adds them all. */
const INPUT_RANGES: Record<BurnoutFactor, { best: number; worst: number }> = {
  workload: { best: 0, worst: 10 },
  energy: { best: 10, worst: 0 },
  detachment: { best: 10, worst: 0 },
  sleepHours: { best: 8, worst: 4 },
};

// In floating point the formula misrounds exact halves such as 69.5, so it is evaluated in
// integers: inputs in hundredths, and points over a denominator that every range's width divides.
const INPUT_SCALE = 100;
const COMMON_RANGE_WIDTH = 20;

/** Averages each input over `inputs`, applies the formula, and rounds halves up. */
export function calculateBurnoutScore(inputs: BurnoutInputs[]): number {
  const numerator = BURNOUT_FACTORS.reduce(
    (sum, factor) => sum + calculatePointsNumerator(inputs, factor),
    0,
  );
  return Math.round(numerator / getPointsDenominator(inputs));
}

export function calculateContributions(inputs: BurnoutInputs[]): Contributions {
  const denominator = getPointsDenominator(inputs);
  return mapFactors((factor) => calculatePointsNumerator(inputs, factor) / denominator);
}

export function getBurnoutBand(score: number): BurnoutBand {
  if (score >= MIN_HIGH_SCORE) return 'high';
  return score >= MIN_ELEVATED_SCORE ? 'elevated' : 'low';
}

export function mapFactors<Value>(
  getValue: (factor: BurnoutFactor) => Value,
): Record<BurnoutFactor, Value> {
  return {
    energy: getValue('energy'),
    sleepHours: getValue('sleepHours'),
    workload: getValue('workload'),
    detachment: getValue('detachment'),
  };
}

function calculatePointsNumerator(inputs: BurnoutInputs[], factor: BurnoutFactor): number {
  const { best, worst } = INPUT_RANGES[factor];
  const rangeWidth = Math.abs(worst - best);
  const sumScale = INPUT_SCALE * inputs.length;
  const scaledSum = inputs.reduce((sum, input) => sum + Math.round(input[factor] * INPUT_SCALE), 0);
  const distanceFromBest = (scaledSum - best * sumScale) * Math.sign(worst - best);
  const clampedDistance = Math.min(Math.max(distanceFromBest, 0), rangeWidth * sumScale);
  return MAX_CONTRIBUTIONS[factor] * clampedDistance * (COMMON_RANGE_WIDTH / rangeWidth);
}

function getPointsDenominator(inputs: BurnoutInputs[]): number {
  if (inputs.length === 0) throw new RangeError('inputs must contain at least one element');
  return COMMON_RANGE_WIDTH * INPUT_SCALE * inputs.length;
}
