import type { ConcernItem, Win } from '@/domain/tools/schemas';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

export function buildWin(overrides: Partial<Win> = {}): Win {
  return {
    id: 'win-1',
    date: TEST_TODAY,
    text: 'Led the closing call.',
    source: 'user',
    skillGapIds: [],
    result: null,
    witness: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildConcernItem(overrides: Partial<ConcernItem> = {}): ConcernItem {
  return {
    id: 'concern-item-1',
    month: '2027-03',
    list: 'concerns',
    text: 'The partner round may be delayed',
    createdAt: TEST_NOW,
    ...overrides,
  };
}
