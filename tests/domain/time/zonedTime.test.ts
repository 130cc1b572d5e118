import { getLogicalDate } from '@/domain';
import { getLocalTime, getZonedInstant } from '@/domain/time/zonedTime';

describe('getLogicalDate', () => {
  it.each([
    ['00:30', '2027-03-12T23:30:00Z', '2027-03-12'],
    ['03:59', '2027-03-13T02:59:59Z', '2027-03-12'],
    ['04:00', '2027-03-13T03:00:00Z', '2027-03-13'],
  ])('starts the day at 04:00: Saturday %s in Berlin', (_time, instant, expectedDay) => {
    expect(getLogicalDate(new Date(instant), 'Europe/Berlin')).toBe(expectedDay);
  });

  it.each([
    ['2027-03-28T02:00:00Z', '2027-03-28'],
    ['2027-10-31T02:30:00Z', '2027-10-30'],
  ])('follows the wall clock at %s, just after the clocks change', (instant, expectedDay) => {
    expect(getLogicalDate(new Date(instant), 'Europe/Berlin')).toBe(expectedDay);
  });
});

describe('getZonedInstant', () => {
  it('puts a time before 04:00 on the next calendar date', () => {
    expect(getZonedInstant('2027-03-12', '01:30', 'UTC')).toEqual(new Date('2027-03-13T01:30Z'));
  });

  it('applies an offset that is not a whole hour', () => {
    expect(getZonedInstant('2027-03-12', '09:00', 'Asia/Kathmandu')).toEqual(
      new Date('2027-03-12T03:15Z'),
    );
  });

  it('moves a time that the clocks skip forward', () => {
    const instant = getZonedInstant('2027-03-27', '02:30', 'Europe/Berlin');

    expect(getLocalTime(instant, 'Europe/Berlin')).toBe('03:30');
  });

  it('takes the first occurrence of a time that the clocks repeat', () => {
    expect(getZonedInstant('2027-10-30', '02:30', 'Europe/Berlin')).toEqual(
      new Date('2027-10-31T00:30Z'),
    );
  });
});
