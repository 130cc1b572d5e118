import { selectDayLoads, selectRecentSleepHours } from '@/store/planner/plannerSelectors';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildTask } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

describe('selectDayLoads', () => {
  it('sums ticked and unticked tasks per day across a month boundary', async () => {
    const tasks = [
      buildTask({ id: 'first', day: '2027-03-31', minutes: 30 }),
      buildTask({ id: 'second', day: '2027-04-01', minutes: 45 }),
      buildTask({ id: 'third', day: '2027-04-01', minutes: 15, done: true }),
    ];
    const { store } = await createTestStore({ records: { tasks } });

    const loads = selectDayLoads(store.getState(), '2027-03-30', 3);

    expect(loads.map((load) => load.plannedMinutes)).toEqual([0, 30, 60]);
  });

  it("uses the profile's capacity", async () => {
    const records = {
      profiles: [buildLawyerProfile({ dailyCapacityMin: 240 })],
      tasks: [buildTask({ minutes: 300 })],
    };
    const { store } = await createTestStore({ records });

    expect(selectDayLoads(store.getState(), TEST_TODAY, 1)[0]?.level).toBe('red');
  });
});

describe('selectRecentSleepHours', () => {
  const morningCheckIn = buildCheckIn({ at: `${TEST_TODAY}T07:00:00.000Z`, sleepHours: 5 });

  it.each([
    ['2027-03-09', 5],
    ['2027-03-10', 5],
    ['2027-03-11', null],
  ])('on %s reads a check-in of 9 March as %s', async (today, expectedHours) => {
    const { store } = await createTestStore({ records: { checkIns: [morningCheckIn] } });

    expect(selectRecentSleepHours(store.getState(), today)).toBe(expectedHours);
  });

  it("prefers today's check-in to yesterday's diary that was submitted after it", async () => {
    const diaryEntries = [
      buildDiaryEntry({ status: 'confirmed', date: '2027-03-08', sleepHours: 8 }),
    ];
    const { store } = await createTestStore({
      records: { checkIns: [morningCheckIn], diaryEntries },
    });

    expect(selectRecentSleepHours(store.getState(), TEST_TODAY)).toBe(5);
  });

  it.each([
    ['confirmed', 8],
    ['analysed', 5],
  ] as const)('with a later %s diary of 8 hours is %i', async (status, expectedHours) => {
    const diaryEntries = [buildDiaryEntry({ status, sleepHours: 8 })];
    const { store } = await createTestStore({
      records: { checkIns: [morningCheckIn], diaryEntries },
    });

    expect(selectRecentSleepHours(store.getState(), TEST_TODAY)).toBe(expectedHours);
  });
});
