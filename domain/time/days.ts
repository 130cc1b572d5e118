// Arithmetic on `YYYY-MM-DD` strings. It runs in UTC, so the device's time zone never shifts a day.

const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Returns midnight UTC of `day`. */
export function parseUtcDay(day: string): Date {
  return new Date(`${day}T00:00:00.000Z`);
}

export function formatUtcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}

export function addDays(day: string, dayCount: number): string {
  return formatUtcDay(new Date(parseUtcDay(day).getTime() + dayCount * MS_PER_DAY));
}

/** Clamps to the end of the resulting month: 30 November plus 3 months is 28 February. */
export function addMonths(day: string, monthCount: number): string {
  const date = parseUtcDay(day);
  const result = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthCount + 1, 0));
  result.setUTCDate(Math.min(date.getUTCDate(), result.getUTCDate()));
  return formatUtcDay(result);
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return (parseUtcDay(endDay).getTime() - parseUtcDay(startDay).getTime()) / MS_PER_DAY;
}

export function listDays(firstDay: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(day: string): number {
  return (parseUtcDay(day).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function isWeekend(day: string): boolean {
  return getWeekdayIndex(day) >= 5;
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStart(day: string): string {
  return addDays(day, -getWeekdayIndex(day));
}

/** Returns `YYYY-MM`. */
export function getMonth(day: string): string {
  return day.slice(0, 7);
}
