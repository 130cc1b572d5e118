import { buildCalendarDay } from '@/domain/planner/calendarEvents';
import { addDays, DAYS_PER_WEEK, getWeekStart, listDays } from '@/domain/time/days';
import type { DeviceCalendar } from '@/services/calendar/calendarService';
import { getToday } from '@/services/clock/clockService';
import type { PermissionState } from '@/services/permissionState';
import { createRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import {
  calendarAccessMissing,
  type CalendarDaysByDate,
  calendarDaysLoaded,
  calendarReadFailed,
  calendarRefreshed,
  selectDeviceCalendars,
} from './calendarSlice';
import { selectHiddenCalendarIds } from './plannerSlice';

/** This week and the next cover the coming seven days, which the coach needs in either mode. */
const PRELOADED_WEEK_COUNT = 2;

function readCalendarWeeks(
  calendars: DeviceCalendar[],
  firstDay: string,
  weekCount: number,
): AppThunk<Promise<CalendarDaysByDate>> {
  return async (_dispatch, getState, { calendar, clock }) => {
    const hiddenCalendarIds = selectHiddenCalendarIds(getState());
    const calendarIds = calendars
      .map(({ id }) => id)
      .filter((id) => !hiddenCalendarIds.includes(id));
    const dayCount = weekCount * DAYS_PER_WEEK;
    const lastDay = addDays(firstDay, dayCount - 1);
    const timeZone = clock.getTimeZone();

    const events = await calendar.listEvents({ calendarIds, firstDay, lastDay, timeZone });
    return Object.fromEntries(
      listDays(firstDay, dayCount).map((day) => [day, buildCalendarDay(events, day, timeZone)]),
    );
  };
}

/** Rereads the permission, the calendars and the preloaded weeks, and drops every other week. */
export function refreshCalendar(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { calendar, clock }) => {
    const hiddenCalendarIds = selectHiddenCalendarIds(getState());
    const permission = await calendar.getPermission();
    if (permission !== 'granted') {
      dispatch(calendarAccessMissing(permission));
      return;
    }

    try {
      const calendars = await calendar.listCalendars();
      const weekStart = getWeekStart(getToday(clock));
      const daysByDate = await dispatch(
        readCalendarWeeks(calendars, weekStart, PRELOADED_WEEK_COUNT),
      );
      // A change of calendars starts its own refresh, which may have completed before this one.
      const isStale = hiddenCalendarIds !== selectHiddenCalendarIds(getState());
      if (!isStale) dispatch(calendarRefreshed({ calendars, daysByDate }));
    } catch {
      dispatch(calendarReadFailed());
    }
  };
}

/** Loads the week that contains `day`. */
export function loadCalendarWeek(day: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const calendars = selectDeviceCalendars(getState());
      const daysByDate = await dispatch(readCalendarWeeks(calendars, getWeekStart(day), 1));
      dispatch(calendarDaysLoaded(daysByDate));
    } catch {
      dispatch(calendarReadFailed());
    }
  };
}

/** Shows the system prompt, and loads the events if it is accepted. Never rejects. */
export function requestCalendarPermission(): AppThunk<Promise<PermissionState>> {
  return async (dispatch, _getState, { calendar }) => {
    const permission = await calendar.requestPermission();
    await dispatch(refreshCalendar());
    return permission;
  };
}

/** Null `minutes` restores the calendar's figure. */
export function setManualMeetingMinutes(day: string, minutes: number | null): AppThunk {
  return createRecord('meetingOverrides', { id: day, day, minutes });
}
