import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDay } from '@/domain/planner/calendarEvents';
import type { DeviceCalendar } from '@/services/calendar/calendarService';
import type { PermissionState } from '@/services/permissionState';

export type CalendarDaysByDate = Record<string, CalendarDay>;

export interface CalendarState {
  /** Null until the first read completes. */
  permission: PermissionState | null;
  calendars: DeviceCalendar[];
  /** Holds whole weeks. A missing day is not loaded. */
  daysByDate: CalendarDaysByDate;
  hasReadFailed: boolean;
}

const initialState: CalendarState = {
  permission: null,
  calendars: [],
  daysByDate: {},
  hasReadFailed: false,
};

/** Never persist this slice: event titles can hold client names. */
export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    calendarRefreshed: (
      _state,
      action: PayloadAction<Pick<CalendarState, 'calendars' | 'daysByDate'>>,
    ): CalendarState => ({
      ...action.payload,
      permission: 'granted',
      hasReadFailed: false,
    }),
    calendarAccessMissing: (_state, action: PayloadAction<PermissionState>) => ({
      ...initialState,
      permission: action.payload,
    }),
    calendarDaysLoaded(state, action: PayloadAction<CalendarDaysByDate>) {
      Object.assign(state.daysByDate, action.payload);
    },
    calendarReadFailed(state) {
      state.permission = 'granted';
      state.hasReadFailed = true;
    },
  },
  selectors: {
    selectCalendarPermission: (state) => state.permission,
    selectDeviceCalendars: (state) => state.calendars,
    selectCalendarDaysByDate: (state) => state.daysByDate,
    selectCalendarDay: (state, day: string): CalendarDay | undefined => state.daysByDate[day],
    selectHasCalendarReadFailed: (state) => state.hasReadFailed,
    selectIsCalendarReadable: (state) => state.permission === 'granted' && !state.hasReadFailed,
  },
});

export const { calendarRefreshed, calendarAccessMissing, calendarDaysLoaded, calendarReadFailed } =
  calendarSlice.actions;
export const {
  selectCalendarPermission,
  selectDeviceCalendars,
  selectCalendarDaysByDate,
  selectCalendarDay,
  selectHasCalendarReadFailed,
  selectIsCalendarReadable,
} = calendarSlice.selectors;
