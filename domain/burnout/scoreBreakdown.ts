import {
  BURNOUT_FACTORS,
  calculateBurnoutScore,
  calculateContributions,
  type BurnoutFactor,
} from './burnoutScore';
import { calculateMean } from './calculateMean';
import type { BurnoutInputs } from './schemas';

export interface FactorBreakdown {
  factor: BurnoutFactor;
  averageInput: number;
  points: number;
}

/**
 * Lists each factor's whole points, largest first. Rounding uses the largest remainder method, so
 * the points always add up to the displayed score.
 */
export function calculateScoreBreakdown(inputs: BurnoutInputs[]): FactorBreakdown[] {
  const contributions = calculateContributions(inputs);
  const flooredSum = BURNOUT_FACTORS.reduce(
    (sum, factor) => sum + Math.floor(contributions[factor]),
    0,
  );
  const roundedUpFactors = [...BURNOUT_FACTORS]
    .sort((left, right) => (contributions[right] % 1) - (contributions[left] % 1))
    .slice(0, calculateBurnoutScore(inputs) - flooredSum);

  return BURNOUT_FACTORS.map((factor) => ({
    factor,
    averageInput: calculateMean(inputs.map((input) => input[factor])),
    points: Math.floor(contributions[factor]) + (roundedUpFactors.includes(factor) ? 1 : 0),
  })).sort((left, right) => right.points - left.points);
}
