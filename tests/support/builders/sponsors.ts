import type { Sponsor } from '@/domain/sponsors/schemas';
import { TEST_TODAY } from '@/tests/support/testDefaults';

export function buildSponsor(overrides: Partial<Sponsor> = {}): Sponsor {
  return {
    id: 'sponsor-1',
    name: 'Odalys Brandt',
    codeName: 'Person-A',
    aliases: [],
    formerNames: [],
    role: 'sponsor',
    stance: 'supportive',
    lastContactOn: TEST_TODAY,
    nextRequest: '',
    ...overrides,
  };
}
