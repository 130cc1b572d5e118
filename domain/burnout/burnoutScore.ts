import { calculateMean } from './calculateMean';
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

/** Floating-point error can leave an exact half such as 69.5 just below it, where it rounds down. */
const ROUNDING_TOLERANCE = 1e-11;

/** Averages each input over `inputs`, applies the formula, and rounds halves up. */
export function calculateBurnoutScore(inputs: BurnoutInputs[]): number {
  const { workload, energy, detachment, sleepHours } = calculateContributions(inputs);
  return Math.round(workload + energy + detachment + sleepHours + ROUNDING_TOLERANCE);
}

export function calculateContributions(inputs: BurnoutInputs[]): Contributions {
  if (inputs.length === 0) throw new RangeError('inputs must contain at least one element');

  return mapFactors((factor) => {
    const { best, worst } = INPUT_RANGES[factor];
    const maxPoints = MAX_CONTRIBUTIONS[factor];
    const averageInput = calculateMean(inputs.map((input) => input[factor]));
    const points = (maxPoints * (averageInput - best)) / (worst - best);
    return Math.min(Math.max(points, 0), maxPoints);
  });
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
