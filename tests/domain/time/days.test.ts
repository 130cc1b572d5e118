import { addDays, addMonths, countDaysBetween, getWeekStart } from '@/domain/time/days';

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

it.each([
  ['2026-11-30', 3, '2027-02-28'],
  ['2027-11-30', 3, '2028-02-29'],
  ['2027-03-31', -1, '2027-02-28'],
])('clamps %s plus %i months to %s', (day, monthCount, expectedDay) => {
  expect(addMonths(day, monthCount)).toBe(expectedDay);
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('starts the week of a Sunday on the Monday before it', () => {
  expect(getWeekStart('2027-03-14')).toBe('2027-03-08');
});
