import type { Pause } from '@/domain/pause/schemas';
import { TEST_TODAY } from '@/tests/support/testDefaults';

export function buildPause(overrides: Partial<Pause> = {}): Pause {
  return {
    id: 'pause-1',
    reason: 'crunch',
    startDay: TEST_TODAY,
    resumeDay: '2027-03-16',
    isReturnCompleted: false,
    ...overrides,
  };
}
