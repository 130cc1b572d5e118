import type { ReminderKind } from '@/domain/reminders/reminderPreferences';
import {
  deriveReminderSchedule,
  type ScheduledReminder,
} from '@/domain/reminders/reminderSchedule';
import { getText } from '@/i18n/getText';
import { getToday } from '@/services/clock/clockService';
import type { LocalNotification } from '@/services/notifications/notificationService';
import type { PermissionState } from '@/services/permissionState';
import type { AppThunk } from '@/store/types';

import { selectReminderInputs } from './remindersSelectors';
import {
  notificationPermissionRead,
  remindersToggled,
  schedulingCompleted,
  selectNotificationPermission,
} from './remindersSlice';

function buildNotification({ id, kind, triggerAt }: ScheduledReminder): LocalNotification {
  return {
    id,
    kind,
    triggerAt,
    title: getText('common.appName'),
    body: getText(`reminders.notification.${kind}`),
  };
}

/** Replaces the device's pending notifications with the schedule that the state implies. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, notifications }) => {
    const inputs = selectReminderInputs(getState(), getToday(clock));
    const isPermitted = selectNotificationPermission(getState()) === 'granted';
    const schedule = isPermitted
      ? deriveReminderSchedule(inputs, clock.getNow(), clock.getTimeZone())
      : [];
    try {
      await notifications.replaceSchedule(schedule.map(buildNotification));
      dispatch(schedulingCompleted({ hasFailed: false }));
    } catch {
      dispatch(schedulingCompleted({ hasFailed: true }));
    }
  };
}

export function refreshNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(notificationPermissionRead(await notifications.getPermission()));
  };
}

/** The system shows its prompt only while the permission is `requestable`. */
export function requestNotificationPermission(): AppThunk<Promise<PermissionState>> {
  return async (dispatch, _getState, { notifications }) => {
    const permission = await notifications.requestPermission();
    dispatch(notificationPermissionRead(permission));
    return permission;
  };
}

/** The reminders stay enabled when the permission is refused, and then show in the app. */
export function enableReminders(
  kinds: readonly ReminderKind[],
): AppThunk<Promise<PermissionState>> {
  return async (dispatch) => {
    const permission = await dispatch(requestNotificationPermission());
    dispatch(remindersToggled({ kinds, isEnabled: true }));
    return permission;
  };
}

export function disableReminders(kinds: readonly ReminderKind[]): AppThunk {
  return (dispatch) => {
    dispatch(remindersToggled({ kinds, isEnabled: false }));
  };
}
