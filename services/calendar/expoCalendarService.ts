import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/domain/planner/calendarEvents';
import { addDays, parseUtcDay } from '@/domain/time/days';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/domain/time/timeOfDay';
import { getLogicalDate } from '@/domain/time/zonedTime';
import { resolvePermissionState } from '@/services/permissionState';

import type { CalendarService } from './calendarService';

const HALF_DAY_MS = (MINUTES_PER_DAY / 2) * MS_PER_MINUTE;

/** Only iOS identifies the user among the attendees, and only an invitation has an organizer. */
async function isDeclinedByUser(event: Calendar.ExpoCalendarEvent): Promise<boolean> {
  if (Platform.OS !== 'ios' || !event.organizer) return false;
  // After a failed look-up the event counts as accepted.
  const attendees = await event.getAttendees().catch(() => []);
  return attendees.some(
    (attendee) => attendee.isCurrentUser && attendee.status === Calendar.AttendeeStatus.DECLINED,
  );
}

/** Copies named fields, because a native event exposes them only through getters. */
function convertEvent(event: Calendar.ExpoCalendarEvent, timeZone: string): CalendarEvent {
  const start = new Date(event.startDate);
  const end = new Date(event.endDate);
  // The occurrences of a recurring event share one id.
  const id = `${event.id}@${start.toISOString()}`;
  // Both platforms return null for a missing title, although the declared type is string.
  const title = event.title ?? '';

  if (!event.allDay) {
    const isBusy = event.availability !== Calendar.Availability.FREE;
    return {
      id,
      title,
      isAllDay: false,
      isBusy,
      startAt: start.toISOString(),
      endAt: end.toISOString(),
    };
  }

  // Android runs from UTC midnight to an exclusive UTC midnight, and iOS from local midnight to
  // 23:59:59. Midday of the first and the last day is unambiguous on both.
  const eventTimeZone = Platform.OS === 'android' ? 'UTC' : timeZone;
  const firstDay = getLogicalDate(new Date(start.getTime() + HALF_DAY_MS), eventTimeZone);
  const lastDay = getLogicalDate(new Date(end.getTime() - HALF_DAY_MS), eventTimeZone);
  return { id, title, isAllDay: true, firstDay, lastDay: lastDay < firstDay ? firstDay : lastDay };
}

export function createExpoCalendarService(): CalendarService {
  return {
    getPermission: () => resolvePermissionState(() => Calendar.getCalendarPermissions()),

    requestPermission: () => resolvePermissionState(() => Calendar.requestCalendarPermissions()),

    async listCalendars() {
      // Without an entity type, iOS also demands the Reminders permission.
      const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
      return (
        calendars
          // Android returns no events for a calendar that is hidden in the calendar app.
          .filter((calendar) => calendar.isVisible !== false)
          .map((calendar) => ({
            id: calendar.id,
            title: calendar.title ?? '',
            accountName: calendar.source?.name ?? null,
          }))
      );
    },

    async listEvents({ calendarIds, firstDay, lastDay, timeZone }) {
      // The native modules treat an empty list as every calendar.
      if (calendarIds.length === 0) return [];

      // The padding covers every UTC offset and the 04:00 start of a logical day.
      const rangeStart = parseUtcDay(addDays(firstDay, -1));
      const rangeEnd = parseUtcDay(addDays(lastDay, 2));
      const nativeEvents = await Calendar.listEvents(calendarIds, rangeStart, rangeEnd);

      const events = nativeEvents.filter((event) => event.status !== Calendar.EventStatus.CANCELED);
      const isDeclinedByIndex = await Promise.all(events.map(isDeclinedByUser));
      return events
        .filter((_, index) => !isDeclinedByIndex[index])
        .map((event) => convertEvent(event, timeZone));
    },
  };
}
