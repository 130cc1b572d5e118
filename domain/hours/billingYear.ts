import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getWeekStart,
} from '@/domain/time/days';

import type { HoursEntry, HoursTarget } from './schemas';

export const WORKDAYS_PER_WEEK = 5;
const MONTHS_PER_YEAR = 12;

export type BillingWeek = Pick<HoursEntry, 'weekStart' | 'hours'>;

export function getYearEnd(yearStart: string): string {
  return addDays(addMonths(yearStart, MONTHS_PER_YEAR), -1);
}

export function getWeekEnd(weekStart: string): string {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

/** Returns the latest anniversary of `yearStart` that is not after `today`. */
export function getCurrentYearStart(yearStart: string, today: string): string {
  const yearEnd = getYearEnd(yearStart);
  return today > yearEnd ? getCurrentYearStart(addDays(yearEnd, 1), today) : yearStart;
}

/** Weekly figures continue from a total that was entered `today`, starting with the current week. */
export function getOpeningDay(yearStart: string, today: string): string {
  const weekStart = getWeekStart(today);
  return weekStart > yearStart ? weekStart : yearStart;
}

/** Counts Mondays to Fridays from `firstDay` to `lastDay` inclusive. An empty range has 0. */
export function countWorkdays(firstDay: string, lastDay: string): number {
  const dayCount = Math.max(0, countDaysBetween(firstDay, lastDay) + 1);
  const firstWeekdayIndex = getWeekdayIndex(firstDay);
  const weekdayIndices = Array.from(
    { length: dayCount },
    (_, offset) => (firstWeekdayIndex + offset) % DAYS_PER_WEEK,
  );
  return weekdayIndices.filter((weekdayIndex) => weekdayIndex < WORKDAYS_PER_WEEK).length;
}

/** Returns each week from the opening total until `today` or the year's end, oldest first. */
export function listBillingWeeks(
  target: HoursTarget,
  entries: readonly HoursEntry[],
  today: string,
): BillingWeek[] {
  const hoursByWeekStart = new Map(entries.map(({ weekStart, hours }) => [weekStart, hours]));
  const yearEnd = getYearEnd(target.yearStart);

  const weeks: BillingWeek[] = [];
  let weekStart = getWeekStart(target.openingDay);
  while (weekStart <= today && weekStart <= yearEnd) {
    weeks.push({ weekStart, hours: hoursByWeekStart.get(weekStart) ?? null });
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}

/** Adds `weeks` to the opening total. A week that spans two billing years is split by workdays. */
export function sumBilledHours(target: HoursTarget, weeks: readonly BillingWeek[]): number {
  const dayBeforeOpening = addDays(target.openingDay, -1);
  const nextYearStart = addDays(getYearEnd(target.yearStart), 1);

  return weeks.reduce((totalHours, { weekStart, hours }) => {
    const excludedWorkdayCount =
      countWorkdays(weekStart, dayBeforeOpening) +
      countWorkdays(nextYearStart, getWeekEnd(weekStart));
    return totalHours + (hours ?? 0) * (1 - excludedWorkdayCount / WORKDAYS_PER_WEEK);
  }, target.openingHours);
}
