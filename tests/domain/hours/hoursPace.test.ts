import { getCurrentYearStart, listBillingWeeks } from '@/domain/hours/billingYear';
import { calculateHoursPace } from '@/domain/hours/hoursPace';
import type { ActiveHoursTarget } from '@/domain/hours/schemas';
import { buildHoursEntry, buildHoursTarget } from '@/tests/support/builders/hours';

// 2027 has 261 weekdays, 41 of them before 1 March. With 21 days of leave, 1,680 hours are 7 a day.
const TARGET = {
  ...buildHoursTarget({
    yearStart: '2027-01-01',
    openingDay: '2027-03-01',
    openingHours: 287,
    plannedLeaveDays: 21,
  }),
  annualHours: 1680,
};

function calculatePace(
  overrides: Partial<ActiveHoursTarget>,
  hoursByWeekStart: Record<string, number> = {},
  today = '2027-03-16',
) {
  const target = { ...TARGET, ...overrides };
  const entries = Object.entries(hoursByWeekStart).map(([weekStart, hours]) =>
    buildHoursEntry({ weekStart, hours }),
  );
  return calculateHoursPace(target, listBillingWeeks(target, entries, today), today);
}

it('is on pace at the even daily rate', () => {
  expect(calculatePace({}, { '2027-03-01': 35 })).toMatchObject({
    status: 'onPace',
    requiredWeeklyHours: 35,
  });
});

it('is ahead by the hours above the even rate', () => {
  expect(calculatePace({}, { '2027-03-01': 47 })).toMatchObject({
    status: 'ahead',
    differenceHours: 12,
  });
});

it('is behind by the hours below the even rate', () => {
  expect(calculatePace({}, { '2027-03-01': 25 })).toMatchObject({
    status: 'behind',
    differenceHours: -10,
  });
});

it('does not count the weeks after the latest figure as behind', () => {
  expect(calculatePace({})).toMatchObject({ status: 'onPace', lastRecordedDay: '2027-02-28' });
});

it('counts a skipped week as zero and reports it', () => {
  expect(calculatePace({}, { '2027-03-08': 35 })).toMatchObject({
    differenceHours: -35,
    missingWeekCount: 1,
  });
});

it('measures a figure for the current week up to today', () => {
  const pace = calculatePace({}, { '2027-03-01': 14 }, '2027-03-02');

  expect(pace).toMatchObject({ status: 'onPace', lastRecordedDay: '2027-03-02' });
});

it('ignores a weekly figure that the opening total covers', () => {
  expect(calculatePace({}, { '2027-02-22': 40 }).billedHours).toBe(287);
});

it('raises the weekly hours when more leave is planned', () => {
  expect(calculatePace({ annualHours: 1687, plannedLeaveDays: 45 }).requiredWeeklyHours).toBe(40);
});

it('affords the days that the average rate leaves spare', () => {
  // At 8 hours a day, the remaining 1,352 hours take 169 of the 199 available days.
  expect(calculatePace({ openingHours: 328 }).affordableDayCount).toBe(30);
});

it('affords no day off while behind', () => {
  expect(calculatePace({ openingHours: 200 }).affordableDayCount).toBe(0);
});

it('needs no further hours once the target is reached', () => {
  expect(calculatePace({ openingHours: 1700 })).toMatchObject({
    status: 'reached',
    requiredWeeklyHours: 0,
  });
});

it('has no weekly figure when leave covers the rest of the year', () => {
  expect(calculatePace({ plannedLeaveDays: 260 }).requiredWeeklyHours).toBeNull();
});

it('needs only the remaining hours when less than a week is left', () => {
  expect(calculatePace({ openingHours: 1660, plannedLeaveDays: 218 }).requiredWeeklyHours).toBe(20);
});

it('has no average before the first recorded workday', () => {
  const pace = calculatePace({ openingDay: '2027-01-01', openingHours: 0 }, {}, '2027-01-01');

  expect(pace).toMatchObject({ status: 'onPace', averageWeeklyHours: null, affordableDayCount: 0 });
});

it('counts only the workdays of the first week that lie in the billing year', () => {
  const pace = calculatePace({ openingDay: '2027-01-01', openingHours: 0 }, { '2026-12-28': 40 });

  expect(pace.billedHours).toBeCloseTo(8);
});

it('counts only the workdays of the last week that lie in the billing year', () => {
  const pace = calculatePace(
    { yearStart: '2026-01-01', openingDay: '2026-12-28', openingHours: 0 },
    { '2026-12-28': 40 },
  );

  expect(pace.billedHours).toBeCloseTo(32);
});

it.each([
  ['2027-04-30', '2026-05-01'],
  ['2027-05-01', '2027-05-01'],
])('on %s the billing year began on %s', (today, expectedYearStart) => {
  expect(getCurrentYearStart('2024-05-01', today)).toBe(expectedYearStart);
});
