import { addDays } from '@/domain/time/days';
import {
  DAY_START_TIME,
  getMinutesSinceDayStart,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '@/domain/time/timeOfDay';
import { getLocalTime, getZonedInstant } from '@/domain/time/zonedTime';

import {
  type Interval,
  isWithinInterval,
  subtractIntervals,
  sumIntervalLengths,
} from './intervals';

export interface TimedCalendarEvent {
  id: string;
  title: string;
  /** ISO instants. */
  startAt: string;
  endAt: string;
  isAllDay: false;
  isBusy: boolean;
}

export interface AllDayCalendarEvent {
  id: string;
  title: string;
  firstDay: string;
  /** Inclusive. */
  lastDay: string;
  isAllDay: true;
}

/** A title can hold a client's name, so an event is never persisted or sent. */
export type CalendarEvent = TimedCalendarEvent | AllDayCalendarEvent;

/** The part of an event that falls on one logical day. */
export interface DayEvent {
  id: string;
  title: string;
  /** Local time in minutes since `DAY_START_TIME`. Null for an all-day event. */
  interval: Interval | null;
  isBusy: boolean;
}

export interface CalendarDay {
  events: DayEvent[];
  busyMinutes: number;
}

function getDayIntervalMs(day: string, timeZone: string): Interval {
  return {
    start: getZonedInstant(day, DAY_START_TIME, timeZone).getTime(),
    end: getZonedInstant(addDays(day, 1), DAY_START_TIME, timeZone).getTime(),
  };
}

function getEventIntervalMs(event: TimedCalendarEvent): Interval {
  return { start: Date.parse(event.startAt), end: Date.parse(event.endAt) };
}

/** Returns the length of the union of busy time within the logical `day`. */
export function calculateBusyMinutes(
  events: CalendarEvent[],
  day: string,
  timeZone: string,
): number {
  const dayIntervalsMs = [getDayIntervalMs(day, timeZone)];
  const busyIntervalsMs = events.flatMap((event) =>
    !event.isAllDay && event.isBusy ? [getEventIntervalMs(event)] : [],
  );
  const freeMs = sumIntervalLengths(subtractIntervals(dayIntervalsMs, busyIntervalsMs));
  return Math.round((sumIntervalLengths(dayIntervalsMs) - freeMs) / MS_PER_MINUTE);
}

/** Returns null when no part of `event` is within `dayMs`. */
function clipEventToDay(
  event: TimedCalendarEvent,
  dayMs: Interval,
  timeZone: string,
): Interval | null {
  const eventMs = getEventIntervalMs(event);
  if (!isWithinInterval(eventMs.start, dayMs) && !isWithinInterval(dayMs.start, eventMs))
    return null;

  const getLocalMinute = (timestampMs: number): number =>
    getMinutesSinceDayStart(getLocalTime(new Date(timestampMs), timeZone));
  return {
    start: eventMs.start <= dayMs.start ? 0 : getLocalMinute(eventMs.start),
    end: eventMs.end >= dayMs.end ? MINUTES_PER_DAY : getLocalMinute(eventMs.end),
  };
}

/** Resolves `events` to local times once, so that selectors and rendering need no time zone. */
export function buildCalendarDay(
  events: CalendarEvent[],
  day: string,
  timeZone: string,
): CalendarDay {
  const dayMs = getDayIntervalMs(day, timeZone);
  const dayEvents = events.flatMap((event): DayEvent[] => {
    const { id, title } = event;
    if (event.isAllDay) {
      const isOnDay = event.firstDay <= day && day <= event.lastDay;
      return isOnDay ? [{ id, title, interval: null, isBusy: false }] : [];
    }
    const interval = clipEventToDay(event, dayMs, timeZone);
    return interval ? [{ id, title, interval, isBusy: event.isBusy }] : [];
  });
  return { events: dayEvents, busyMinutes: calculateBusyMinutes(events, day, timeZone) };
}
