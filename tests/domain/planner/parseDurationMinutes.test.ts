import { parseDurationMinutes } from '@/domain/planner/parseDurationMinutes';
import { MINUTES_PER_DAY } from '@/domain/time/timeOfDay';
import { formatDuration } from '@/i18n/format';

describe('parseDurationMinutes', () => {
  it.each([
    '90',
    ' 90 ',
    '90m',
    '90 mins',
    '90 Minutes',
    '1h30',
    '1H 30M',
    '1 hr 30 min',
    '1 hour and 30 minutes',
    '1 hour, 30 minutes',
    '1 Std. 30 Min.',
    '1,5 h',
    '1.5h',
    '1.5 hours',
    '1.5',
    '1½ h',
    '1:30',
    '01:30',
    '1:30 h',
  ])('reads "%s" as 90 minutes', (text) => {
    expect(parseDurationMinutes(text)).toBe(90);
  });

  it.each([
    ['2h', 120],
    ['1h5', 65],
    ['.5h', 30],
    ['0.1', 6],
    [':45', 45],
  ])('reads "%s" as %i minutes', (text, expectedMinutes) => {
    expect(parseDurationMinutes(text)).toBe(expectedMinutes);
  });

  it.each(['', 'soon', 'h', '-30', '1:75', '1:3', '1e2', '1.2.3', '30 30', '2 days'])(
    'rejects "%s"',
    (text) => {
      expect(parseDurationMinutes(text)).toBeNull();
    },
  );

  it('reads every duration that the editor displays', () => {
    const durations = Array.from({ length: MINUTES_PER_DAY + 1 }, (_, minutes) => minutes);

    expect(durations.map(formatDuration).map(parseDurationMinutes)).toEqual(durations);
  });
});
