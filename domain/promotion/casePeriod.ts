import { addDays, addMonths } from '@/domain/time/days';

/** Both days are inclusive. */
export interface CasePeriod {
  firstDay: string;
  lastDay: string;
}

export const PERIOD_MONTH_COUNTS = [3, 6, 12] as const;
export const DEFAULT_PERIOD_MONTH_COUNT = 12;

/** Returns the `monthCount` months that end with `today`. */
export function getRecentPeriod(today: string, monthCount: number): CasePeriod {
  return { firstDay: addDays(addMonths(today, -monthCount), 1), lastDay: today };
}

export function isInPeriod(day: string, { firstDay, lastDay }: CasePeriod): boolean {
  return day >= firstDay && day <= lastDay;
}
