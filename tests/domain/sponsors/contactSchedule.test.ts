import { isSponsorOverdue, sortSponsorsByDueDay } from '@/domain/sponsors/contactSchedule';
import { addDays } from '@/domain/time/days';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { TEST_TODAY } from '@/tests/support/testDefaults';

describe('isSponsorOverdue', () => {
  describe.each([
    ['sponsor', 30],
    ['decisionMaker', 60],
    ['mentor', 60],
    ['influencer', 90],
  ] as const)('for the role %s', (role, intervalDays) => {
    it(`is false ${intervalDays} days after the last contact`, () => {
      const lastContactOn = addDays(TEST_TODAY, -intervalDays);

      expect(isSponsorOverdue({ role, lastContactOn }, TEST_TODAY)).toBe(false);
    });

    it('is true one day later', () => {
      const lastContactOn = addDays(TEST_TODAY, -intervalDays - 1);

      expect(isSponsorOverdue({ role, lastContactOn }, TEST_TODAY)).toBe(true);
    });
  });

  it('is true without a recorded contact', () => {
    expect(isSponsorOverdue({ role: 'mentor', lastContactOn: null }, TEST_TODAY)).toBe(true);
  });
});

describe('sortSponsorsByDueDay', () => {
  it('puts the person whose contact is due earliest first', () => {
    const sponsors = [
      buildSponsor({ id: 'due-in-april', role: 'influencer', lastContactOn: '2027-01-10' }),
      buildSponsor({ id: 'due-in-march', role: 'sponsor', lastContactOn: '2027-02-10' }),
      buildSponsor({ id: 'never-contacted', lastContactOn: null }),
    ];

    expect(sortSponsorsByDueDay(sponsors).map(({ id }) => id)).toEqual([
      'never-contacted',
      'due-in-march',
      'due-in-april',
    ]);
  });
});
