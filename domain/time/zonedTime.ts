// Conversions between instants and local time. They use Intl with an explicit `timeZone`, because
// Hermes keeps the old zone in the local getters of `Date` after the user travels.
import { addDays, formatUtcDay } from './days';
import { DAY_START_TIME, MINUTES_PER_DAY, MS_PER_MINUTE, parseTimeOfDay } from './timeOfDay';

/** The current logical day and local `HH:mm`. */
export interface LocalNow {
  today: string;
  localTime: string;
}

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the local time at `timestampMs`, to the minute, as if it were a UTC timestamp. */
function getWallClockMs(timestampMs: number, timeZone: string): number {
  const text = getFormatter(timeZone).format(timestampMs);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = text
    .split(/\D+/)
    .map(Number);
  // With `hour12: false`, en-US prints the first hour of the day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Returns the `YYYY-MM-DD` day that contains `instant`, where days start at `DAY_START_TIME`. */
export function getLogicalDate(instant: Date, timeZone: string): string {
  const dayStartOffsetMs = parseTimeOfDay(DAY_START_TIME) * MS_PER_MINUTE;
  return formatUtcDay(new Date(getWallClockMs(instant.getTime(), timeZone) - dayStartOffsetMs));
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return new Date(getWallClockMs(instant.getTime(), timeZone)).toISOString().slice(11, 16);
}

/** Returns the instant of `time` on the logical `day`: 01:30 falls on the next calendar date. */
export function getZonedInstant(day: string, time: string, timeZone: string): Date {
  const calendarDay = time < DAY_START_TIME ? addDays(day, 1) : day;
  const wallClockMs = Date.parse(`${calendarDay}T${time}:00.000Z`);
  const applyOffsetAt = (timestampMs: number): number =>
    wallClockMs - (getWallClockMs(timestampMs, timeZone) - timestampMs);

  // The UTC offsets a day before and a day after differ only around a clock change. A repeated
  // time resolves to its first occurrence, and a skipped time moves forward.
  const dayMs = MINUTES_PER_DAY * MS_PER_MINUTE;
  const candidateBeforeMs = applyOffsetAt(wallClockMs - dayMs);
  const candidateAfterMs = applyOffsetAt(wallClockMs + dayMs);
  const exactMs = [candidateBeforeMs, candidateAfterMs].find(
    (candidateMs) => getWallClockMs(candidateMs, timeZone) === wallClockMs,
  );
  return new Date(exactMs ?? candidateBeforeMs);
}
