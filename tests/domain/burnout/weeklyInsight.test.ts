import type { DatedInputs } from '@/domain/burnout/dayInputs';
import type { BurnoutInputs } from '@/domain/burnout/schemas';
import { calculateWeeklyInsight } from '@/domain/burnout/weeklyInsight';
import { addDays } from '@/domain/time/days';

const TODAY = '2027-03-11';

/** Without `overrides`, the inputs score 0. */
function buildInputs(daysAgo: number, overrides: Partial<BurnoutInputs> = {}): DatedInputs {
  const date = addDays(TODAY, -daysAgo);
  return {
    date,
    source: 'checkin',
    energy: 10,
    sleepHours: 8,
    workload: 0,
    detachment: 10,
    ...overrides,
  };
}

describe('calculateWeeklyInsight', () => {
  it('needs two scored days in the last week', () => {
    expect(
      calculateWeeklyInsight([buildInputs(0), buildInputs(0), buildInputs(7)], TODAY),
    ).toBeNull();
  });

  it('names the factor that added the most points', () => {
    const inputs = [
      buildInputs(0, { sleepHours: 5, workload: 6 }),
      buildInputs(1, { sleepHours: 5 }),
    ];

    expect(calculateWeeklyInsight(inputs, TODAY)?.largestContributor).toBe('sleepHours');
  });

  it('names no factor when none added points', () => {
    expect(
      calculateWeeklyInsight([buildInputs(0), buildInputs(1)], TODAY)?.largestContributor,
    ).toBeNull();
  });

  it('gives a day with two inputs the same weight as a day with one', () => {
    const inputs = [
      buildInputs(0, { workload: 10 }),
      buildInputs(0, { workload: 10 }),
      buildInputs(1),
    ];

    expect(calculateWeeklyInsight(inputs, TODAY)?.averageScore).toBe(15);
  });

  it('compares the week with the four weeks before it only', () => {
    const week = [buildInputs(0, { workload: 6 }), buildInputs(6, { workload: 6 })];
    const baseline = [buildInputs(7, { workload: 1 }), buildInputs(34, { workload: 3 })];
    const older = [buildInputs(35, { workload: 10 })];

    expect(
      calculateWeeklyInsight([...week, ...baseline, ...older], TODAY)?.changeFromBaseline,
    ).toBe(12);
  });

  it('reports no change without earlier scores', () => {
    expect(
      calculateWeeklyInsight([buildInputs(0), buildInputs(1)], TODAY)?.changeFromBaseline,
    ).toBeNull();
  });
});
