import { getCalendars, getLocales } from 'expo-localization';

import { countDaysBetween, parseUtcDay } from '@/domain/time/days';
import { MINUTES_PER_HOUR } from '@/domain/time/timeOfDay';

import { getText } from './getText';

const DAY_FORMAT_OPTIONS = {
  weekdayShort: { weekday: 'short' }, // Thu
  weekday: { weekday: 'long' }, // Thursday
  short: { day: 'numeric', month: 'short' }, // 11 Mar
  medium: { weekday: 'short', day: 'numeric', month: 'short' }, // Thu 11 Mar
  long: { weekday: 'long', day: 'numeric', month: 'long' }, // Thursday 11 March
  withYear: { day: 'numeric', month: 'short', year: 'numeric' }, // 11 Mar 2027
  monthYear: { month: 'long', year: 'numeric' }, // March 2027
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_FORMAT_OPTIONS: Intl.DateTimeFormatOptions =
  getCalendars()[0].uses24hourClock === false
    ? { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
    : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

const deviceLocale = getLocales()[0].languageTag;
const numberFormatter = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });

// Constructing a formatter costs far more than using one.
const formatterByOptions = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

function formatInUtc(date: Date, options: Intl.DateTimeFormatOptions): string {
  const formatter =
    formatterByOptions.get(options) ??
    new Intl.DateTimeFormat(deviceLocale, { ...options, timeZone: 'UTC' });
  formatterByOptions.set(options, formatter);
  return formatter.format(date);
}

export function formatDay(day: string, style: keyof typeof DAY_FORMAT_OPTIONS = 'medium'): string {
  return formatInUtc(parseUtcDay(day), DAY_FORMAT_OPTIONS[style]);
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date, with its year if that is ambiguous. */
export function formatRelativeDay(day: string, today: string): string {
  const dayOffset = countDaysBetween(today, day);
  if (dayOffset === 0) return getText('format.today');
  if (dayOffset === 1) return getText('format.tomorrow');
  if (dayOffset === -1) return getText('format.yesterday');
  return formatDay(day, Math.abs(dayOffset) > 180 ? 'withYear' : 'medium');
}

/** Formats `HH:mm` for the device's 12-hour or 24-hour setting. */
export function formatTime(time: string): string {
  return formatInUtc(new Date(`1970-01-01T${time}:00.000Z`), TIME_FORMAT_OPTIONS);
}

/** Returns "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return getText('format.minutes', { minutes });
  if (minutes === 0) return getText('format.hours', { hours });
  return getText('format.hoursAndMinutes', { hours, minutes });
}

/** Rounds to one decimal, with the device's separators. */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}
