import type { BurnoutScore, CheckIn } from '@/domain/burnout/schemas';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: `${TEST_TODAY}-morning`,
    date: TEST_TODAY,
    at: TEST_NOW,
    slot: 'morning',
    energy: 6,
    sleepHours: 7,
    workload: 5,
    detachment: 6,
    note: null,
    ...overrides,
  };
}

export function buildBurnoutScore(overrides: Partial<BurnoutScore> = {}): BurnoutScore {
  return {
    id: overrides.date ?? TEST_TODAY,
    date: TEST_TODAY,
    score: 40,
    sources: ['checkin'],
    ...overrides,
  };
}
