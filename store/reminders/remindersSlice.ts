import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_REMINDER_PREFERENCES,
  type ReminderKind,
  type ReminderPreferences,
} from '@/domain/reminders/reminderPreferences';
import type { Reminder } from '@/domain/reminders/reminderSchedule';
import type { PermissionState } from '@/services/permissionState';

interface RemindersState {
  preferences: ReminderPreferences;
  isWeekendIncluded: boolean;
  /** The last known notification permission, or null before the first check. */
  permission: PermissionState | null;
  hasSchedulingFailed: boolean;
  /** The kinds that the user has switched on or off, or declined. They are not offered again. */
  isDecidedByKind: Partial<Record<ReminderKind, boolean>>;
  dismissedDayByKind: Partial<Record<ReminderKind, string>>;
}

const initialState: RemindersState = {
  preferences: DEFAULT_REMINDER_PREFERENCES,
  isWeekendIncluded: true,
  permission: null,
  hasSchedulingFailed: false,
  isDecidedByKind: {},
  dismissedDayByKind: {},
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersToggled(
      state,
      action: PayloadAction<{ kinds: readonly ReminderKind[]; isEnabled: boolean }>,
    ) {
      for (const kind of action.payload.kinds) {
        state.preferences[kind].isEnabled = action.payload.isEnabled;
        state.isDecidedByKind[kind] = true;
      }
    },
    setReminderTime(state, action: PayloadAction<{ kind: ReminderKind; time: string }>) {
      state.preferences[action.payload.kind].time = action.payload.time;
    },
    setIsWeekendIncluded(state, action: PayloadAction<boolean>) {
      state.isWeekendIncluded = action.payload;
    },
    dismissReminder(state, action: PayloadAction<Reminder>) {
      state.dismissedDayByKind[action.payload.kind] = action.payload.day;
    },
    notificationPermissionRead(state, action: PayloadAction<PermissionState>) {
      state.permission = action.payload;
    },
    schedulingCompleted(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSchedulingFailed = action.payload.hasFailed;
    },
  },
  selectors: {
    selectReminderPreferences: (state) => state.preferences,
    selectHasEnabledReminder: (state) =>
      Object.values(state.preferences).some(({ isEnabled }) => isEnabled),
    selectIsWeekendIncluded: (state) => state.isWeekendIncluded,
    selectNotificationPermission: (state) => state.permission,
    selectHasSchedulingFailed: (state) => state.hasSchedulingFailed,
    selectIsReminderDecided: (state, kind: ReminderKind) => Boolean(state.isDecidedByKind[kind]),
    selectIsReminderDismissed: (state, { kind, day }: Reminder) =>
      state.dismissedDayByKind[kind] === day,
  },
});

export const {
  remindersToggled,
  setReminderTime,
  setIsWeekendIncluded,
  dismissReminder,
  notificationPermissionRead,
  schedulingCompleted,
} = remindersSlice.actions;
export const {
  selectReminderPreferences,
  selectHasEnabledReminder,
  selectIsWeekendIncluded,
  selectNotificationPermission,
  selectHasSchedulingFailed,
  selectIsReminderDecided,
  selectIsReminderDismissed,
} = remindersSlice.selectors;
