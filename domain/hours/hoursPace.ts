import { compareStrings } from '@/domain/text/compareStrings';
import { addDays } from '@/domain/time/days';

import {
  type BillingWeek,
  countWorkdays,
  getWeekEnd,
  getYearEnd,
  sumBilledHours,
  WORKDAYS_PER_WEEK,
} from './billingYear';
import type { ActiveHoursTarget } from './schemas';

export type PaceStatus = 'reached' | 'ahead' | 'onPace' | 'behind';

export interface HoursPace {
  status: PaceStatus;
  billedHours: number;
  remainingHours: number;
  /** Whole hours ahead of an even pace on `lastRecordedDay`. Negative when behind. */
  differenceHours: number;
  /** The last day that the user's figures cover. */
  lastRecordedDay: string;
  /** Per five working days, after planned leave. Null when no working day remains. */
  requiredWeeklyHours: number | null;
  /** Null before the first recorded workday. */
  averageWeeklyHours: number | null;
  /** Days off beyond the planned leave that still meet the target at the average so far. */
  affordableDayCount: number;
  /** Weeks before `lastRecordedDay` without a figure. They count as zero hours. */
  missingWeekCount: number;
}

/** The pace is measured at the latest figure, so that an unrecorded week does not read as behind. */
function getLastRecordedDay(
  target: ActiveHoursTarget,
  weeks: readonly BillingWeek[],
  today: string,
): string {
  const lastRecordedWeek = weeks.findLast(({ hours }) => hours !== null);
  if (!lastRecordedWeek) return addDays(target.openingDay, -1);

  const upperBounds = [getWeekEnd(lastRecordedWeek.weekStart), getYearEnd(target.yearStart), today];
  return upperBounds.sort(compareStrings)[0] ?? today;
}

function getPaceStatus(remainingHours: number, differenceHours: number): PaceStatus {
  if (remainingHours === 0) return 'reached';
  if (differenceHours === 0) return 'onPace';
  return differenceHours > 0 ? 'ahead' : 'behind';
}

export function calculateHoursPace(
  target: ActiveHoursTarget,
  weeks: readonly BillingWeek[],
  today: string,
): HoursPace {
  const lastRecordedDay = getLastRecordedDay(target, weeks, today);
  const billedHours = sumBilledHours(target, weeks);
  const remainingHours = Math.max(0, target.annualHours - billedHours);

  const elapsedDayCount = countWorkdays(target.yearStart, lastRecordedDay);
  const remainingDayCount = countWorkdays(
    addDays(lastRecordedDay, 1),
    getYearEnd(target.yearStart),
  );
  const availableDayCount = Math.max(0, remainingDayCount - target.plannedLeaveDays);

  const hasStarted = elapsedDayCount > 0;
  const elapsedRatio = hasStarted ? elapsedDayCount / (elapsedDayCount + availableDayCount) : 0;
  const differenceHours = Math.round(billedHours - target.annualHours * elapsedRatio);
  const requiredDayCount =
    hasStarted && billedHours > 0 ? (remainingHours * elapsedDayCount) / billedHours : Infinity;

  return {
    status: getPaceStatus(remainingHours, differenceHours),
    billedHours,
    remainingHours,
    differenceHours,
    lastRecordedDay,
    requiredWeeklyHours:
      availableDayCount > 0
        ? (remainingHours * WORKDAYS_PER_WEEK) / Math.max(availableDayCount, WORKDAYS_PER_WEEK)
        : null,
    averageWeeklyHours: hasStarted ? (billedHours * WORKDAYS_PER_WEEK) / elapsedDayCount : null,
    affordableDayCount: Math.max(0, Math.floor(availableDayCount - requiredDayCount)),
    missingWeekCount: weeks.filter(
      ({ weekStart, hours }) => hours === null && getWeekEnd(weekStart) < lastRecordedDay,
    ).length,
  };
}
