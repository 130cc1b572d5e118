import { allocateDeepWork, isWithinFocusHours } from '@/domain/planner/focusHours';
import type { Interval } from '@/domain/planner/intervals';
import { buildTask } from '@/tests/support/builders/planner';

describe('isWithinFocusHours', () => {
  it.each([
    ['09:00', '11:00', '08:59', false],
    ['09:00', '11:00', '09:00', true],
    ['09:00', '11:00', '11:00', false],
    ['22:00', '02:00', '01:30', true],
    ['22:00', '02:00', '12:00', false],
    ['03:00', '06:00', '03:30', true],
    ['03:00', '06:00', '05:00', true],
    ['03:00', '06:00', '12:00', false],
    ['22:00', '04:00', '03:59', true],
    ['09:00', '09:00', '09:00', false],
  ])('for focus hours from %s to %s at %s is %s', (focusStart, focusEnd, localTime, expected) => {
    expect(isWithinFocusHours(localTime, { focusStart, focusEnd })).toBe(expected);
  });
});

describe('allocateDeepWork', () => {
  const FREE_INTERVALS = [
    { start: 0, end: 30 },
    { start: 60, end: 120 },
  ];

  function allocateDurations(durations: number[]): Interval[][] {
    const tasks = durations.map((minutes) => buildTask({ minutes, deepWork: true }));
    return allocateDeepWork(tasks, FREE_INTERVALS).map(({ intervals }) => intervals);
  }

  it('allocates tasks one after another', () => {
    expect(allocateDurations([10, 20])).toEqual([
      [{ start: 0, end: 10 }],
      [{ start: 10, end: 30 }],
    ]);
  });

  it('keeps a task whole when a later interval holds it', () => {
    expect(allocateDurations([45])).toEqual([[{ start: 60, end: 105 }]]);
  });

  it('splits a task that no single interval holds', () => {
    expect(allocateDurations([75])).toEqual([
      [
        { start: 0, end: 30 },
        { start: 60, end: 105 },
      ],
    ]);
  });

  it('allocates nothing to a task longer than all free time', () => {
    expect(allocateDurations([91])).toEqual([[]]);
  });

  it('still allocates a task that follows an overflow', () => {
    expect(allocateDurations([91, 30])[1]).toEqual([{ start: 0, end: 30 }]);
  });
});
