import fc from 'fast-check';

import { calculateBurnoutScore, getBurnoutBand } from '@/domain/burnout/burnoutScore';
import type { BurnoutInputs } from '@/domain/burnout/schemas';
import { calculateScoreBreakdown } from '@/domain/burnout/scoreBreakdown';

const SCALE_VALUES = Array.from({ length: 11 }, (_, index) => index);
const SLEEP_VALUES = Array.from({ length: 141 }, (_, index) => index / 10);

const scaleArbitrary = fc.constantFrom(...SCALE_VALUES);
const dayInputsArbitrary = fc.array(
  fc.record({
    energy: scaleArbitrary,
    sleepHours: fc.constantFrom(...SLEEP_VALUES),
    workload: scaleArbitrary,
    detachment: scaleArbitrary,
  }),
  { minLength: 1, maxLength: 6 },
);

/** The documented formula in BigInt arithmetic, with both sides multiplied by 2 × input count. */
function calculateReferenceScore(inputs: BurnoutInputs[]): number {
  const count = BigInt(inputs.length);
  const sumValues = (getValue: (input: BurnoutInputs) => number): bigint =>
    inputs.reduce((sum, input) => sum + BigInt(getValue(input)), 0n);
  const deficitTenths = sumValues((input) => 80 - Math.round(input.sleepHours * 10));
  const cappedDeficit = deficitTenths > 40n * count ? 40n * count : deficitTenths;
  const numerator =
    6n * sumValues((input) => input.workload) +
    5n * sumValues((input) => 10 - input.energy) +
    5n * sumValues((input) => 10 - input.detachment) +
    (cappedDeficit > 0n ? cappedDeficit : 0n);
  return Number((numerator + count) / (2n * count));
}

describe('calculateBurnoutScore', () => {
  it('scores energy 2, sleep 5, workload 9 and detachment 2 as 82', () => {
    expect(calculateBurnoutScore([{ energy: 2, sleepHours: 5, workload: 9, detachment: 2 }])).toBe(
      82,
    );
  });

  it('rounds an exact half up', () => {
    expect(
      calculateBurnoutScore([{ energy: 3, sleepHours: 6.5, workload: 9, detachment: 3 }]),
    ).toBe(70);
  });

  it('rounds down just below a half, whatever the number of decimals in sleepHours', () => {
    expect(
      calculateBurnoutScore([{ energy: 3, sleepHours: 6.5001, workload: 9, detachment: 3 }]),
    ).toBe(69);
  });

  it('rounds a half up when sleepHours has no finite decimal form', () => {
    const inputs = { energy: 3, sleepHours: 6 + 40 / 60, workload: 9, detachment: 3 };

    expect(calculateBurnoutScore([inputs, inputs, { ...inputs, energy: 2 }])).toBe(70);
  });

  it('averages the inputs before it clamps the sleep deficit', () => {
    const restedInputs = { energy: 10, workload: 0, detachment: 10 };

    const score = calculateBurnoutScore([
      { ...restedInputs, sleepHours: 4 },
      { ...restedInputs, sleepHours: 12 },
    ]);

    expect(score).toBe(0);
  });

  it('is exact for every slider combination, with sleep in tenths of an hour', () => {
    const combinations = SLEEP_VALUES.flatMap((sleepHours) =>
      SCALE_VALUES.flatMap((energy) =>
        SCALE_VALUES.flatMap((workload) =>
          SCALE_VALUES.map((detachment) => ({ energy, sleepHours, workload, detachment })),
        ),
      ),
    );

    const mismatches = combinations.filter(
      (inputs) => calculateBurnoutScore([inputs]) !== calculateReferenceScore([inputs]),
    );

    expect(mismatches).toEqual([]);
  });

  it('is exact for days with several inputs', () => {
    fc.assert(
      fc.property(dayInputsArbitrary, (inputs) => {
        expect(calculateBurnoutScore(inputs)).toBe(calculateReferenceScore(inputs));
      }),
      { numRuns: 2_000 },
    );
  });

  it('rejects an empty list, because a day without input has no score', () => {
    expect(() => calculateBurnoutScore([])).toThrow(RangeError);
  });
});

describe('getBurnoutBand', () => {
  it.each([
    [0, 'low'],
    [39, 'low'],
    [40, 'elevated'],
    [69, 'elevated'],
    [70, 'high'],
    [100, 'high'],
  ])('puts %i in the %s band', (score, expectedBand) => {
    expect(getBurnoutBand(score)).toBe(expectedBand);
  });
});

describe('calculateScoreBreakdown', () => {
  it('lists the factors by their points, largest first', () => {
    const breakdown = calculateScoreBreakdown([
      { energy: 2, sleepHours: 5, workload: 9, detachment: 6 },
    ]);

    expect(breakdown).toEqual([
      { factor: 'workload', averageInput: 9, points: 27 },
      { factor: 'energy', averageInput: 2, points: 20 },
      { factor: 'sleepHours', averageInput: 5, points: 15 },
      { factor: 'detachment', averageInput: 6, points: 10 },
    ]);
  });

  it('returns whole points that add up to the score', () => {
    fc.assert(
      fc.property(dayInputsArbitrary, (inputs) => {
        const pointSum = calculateScoreBreakdown(inputs).reduce(
          (sum, { points }) => sum + points,
          0,
        );

        expect(pointSum).toBe(calculateBurnoutScore(inputs));
      }),
      { numRuns: 2_000 },
    );
  });
});
