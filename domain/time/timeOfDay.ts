export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;

/** A logical day starts at 04:00 local time, so work after midnight belongs to the day before. */
export const DAY_START_TIME = '04:00';

/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`, wrapping at 24 hours. */
export function formatTimeOfDay(minutes: number): string {
  return new Date(minutes * MS_PER_MINUTE).toISOString().slice(11, 16);
}

/** Minutes from `DAY_START_TIME` to `time`, so 01:00 is later than 23:00. */
export function getMinutesSinceDayStart(time: string): number {
  return (
    (parseTimeOfDay(time) - parseTimeOfDay(DAY_START_TIME) + MINUTES_PER_DAY) % MINUTES_PER_DAY
  );
}

/** Compares two `HH:mm` values within one logical day. */
export function isTimeBefore(time: string, otherTime: string): boolean {
  return getMinutesSinceDayStart(time) < getMinutesSinceDayStart(otherTime);
}
