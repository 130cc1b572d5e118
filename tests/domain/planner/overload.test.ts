import { calculateDayLoad } from '@/domain/planner/dayLoad';
import { detectOverload, OVERLOAD_DAY_COUNT, type OverloadInputs } from '@/domain/planner/overload';
import { listDays } from '@/domain/time/days';

const MONDAY = '2027-03-08';
const THURSDAY = '2027-03-11';
const FRIDAY = '2027-03-12';

/** Adds 30 minutes on Monday. `plannedMinutes` starts on Monday, and later days are empty. */
function buildInputs(
  plannedMinutes: number[],
  overrides: Partial<OverloadInputs> = {},
): OverloadInputs {
  const loads = listDays(MONDAY, OVERLOAD_DAY_COUNT).map((day, index) =>
    calculateDayLoad({
      day,
      taskMinutes: plannedMinutes[index] ?? 0,
      busyMinutes: 0,
      capacityMinutes: 480,
    }),
  );
  return { loads, day: MONDAY, addedMinutes: 30, today: MONDAY, ...overrides };
}

describe('detectOverload', () => {
  it('gives no warning when the item takes the day to 432 of 480 minutes', () => {
    expect(detectOverload(buildInputs([402]))).toBeNull();
  });

  it('warns when the item takes the day to 433 of 480 minutes', () => {
    expect(detectOverload(buildInputs([403]))?.dayLoad).toMatchObject({
      plannedMinutes: 433,
      level: 'amber',
    });
  });

  it('accepts a week with two amber days', () => {
    expect(detectOverload(buildInputs([0, 450, 450]))).toBeNull();
  });

  it('flags a week with three amber days, even when the chosen day is empty', () => {
    expect(detectOverload(buildInputs([0, 450, 450, 450]))?.isWeekOverloaded).toBe(true);
  });

  it('flags a week in which the item makes the third day amber', () => {
    expect(detectOverload(buildInputs([403, 450, 450]))?.isWeekOverloaded).toBe(true);
  });

  it('counts a red day as amber', () => {
    expect(detectOverload(buildInputs([0, 600, 450, 450]))?.amberDayCount).toBe(3);
  });

  it('does not count amber days of the next week', () => {
    expect(detectOverload(buildInputs([0, 0, 0, 0, 0, 450, 450, 450]))).toBeNull();
  });

  it('suggests the lightest weekday instead of the empty weekend', () => {
    const overload = detectOverload(buildInputs([450, 300, 200, 100, 100]));

    expect(overload?.lightestDayLoad?.day).toBe(THURSDAY);
  });

  it('suggests a day of the next week instead of a past day', () => {
    const overload = detectOverload(buildInputs([0, 0, 0, 0, 450], { day: FRIDAY, today: FRIDAY }));

    expect(overload?.lightestDayLoad?.day).toBe('2027-03-15');
  });

  it('suggests nothing when no weekday is lighter than the chosen day', () => {
    const overload = detectOverload(buildInputs([450, 450, 450, 450, 450]));

    expect(overload?.lightestDayLoad).toBeNull();
  });
});
