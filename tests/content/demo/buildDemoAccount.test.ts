import { buildDemoAccount } from '@/content/demo/buildDemoAccount';
import { COLLECTION_DEFINITIONS, COLLECTION_NAMES } from '@/domain/records/collections';
import { listDays } from '@/domain/time/days';

describe.each(['lawyer', 'consultant'] as const)('the %s demo', (profession) => {
  describe.each(listDays('2027-03-08', 7))('on %s', (today) => {
    const { records } = buildDemoAccount(profession, today);

    it('holds only valid records', () => {
      const invalidRecords = COLLECTION_NAMES.flatMap((collection) =>
        records[collection].filter(
          (record) => !COLLECTION_DEFINITIONS[collection].schema.safeParse(record).success,
        ),
      );

      expect(invalidRecords).toEqual([]);
    });

    it('uses each id once', () => {
      const paths = COLLECTION_NAMES.flatMap((collection) =>
        records[collection].map(({ id }) => `${collection}/${id}`),
      );

      expect(new Set(paths).size).toBe(paths.length);
    });

    it('has one follow-up due', () => {
      const dueSteps = records.coachSteps.filter(
        ({ state, scheduledDay }) => state === 'scheduled' && scheduledDay! < today,
      );

      expect(dueSteps).toHaveLength(1);
    });

    it('has high scores followed by a recovery', () => {
      const scores = records.burnoutScores.map(({ score }) => score!);

      expect(Math.max(...scores)).toBeGreaterThanOrEqual(70);
      expect(Math.max(...scores.slice(-14))).toBeLessThan(50);
    });
  });
});
