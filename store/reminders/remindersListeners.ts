import { isAnyOf } from '@reduxjs/toolkit';

import { DAILY_REMINDER_KINDS } from '@/domain/reminders/reminderPreferences';
import { appForegrounded, launchCompleted } from '@/store/lifecycle/lifecycleActions';
import { selectHasWellbeingConsent } from '@/store/profile/profileSelectors';
import { getRecordChanges, matchRecordChanges } from '@/store/records/recordChanges';
import type { AppStartListening } from '@/store/types';

import {
  notificationPermissionRead,
  remindersToggled,
  setIsWeekendIncluded,
  setReminderTime,
} from './remindersSlice';
import {
  disableReminders,
  reconcileReminders,
  refreshNotificationPermission,
} from './remindersThunks';

const isReminderInputChange = isAnyOf(
  notificationPermissionRead,
  remindersToggled,
  setReminderTime,
  setIsWeekendIncluded,
  matchRecordChanges('coachSteps', 'pauses', 'checkIns', 'diaryEntries', 'careerPlans'),
);

function isCoachTaskChange(action: unknown): boolean {
  return getRecordChanges(action, 'tasks').some(({ after }) => after?.source === 'coach');
}

export function registerRemindersListeners(startListening: AppStartListening): void {
  // Reading the permission triggers the listener below, so launch and foreground also reconcile.
  startListening({
    matcher: isAnyOf(launchCompleted, appForegrounded),
    effect: (_action, { dispatch }) => dispatch(refreshNotificationPermission()),
  });

  startListening({
    predicate: (action) => isReminderInputChange(action) || isCoachTaskChange(action),
    effect: (_action, { dispatch }) => dispatch(reconcileReminders()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectHasWellbeingConsent(previousState) && !selectHasWellbeingConsent(state),
    effect: (_action, { dispatch }) => dispatch(disableReminders(DAILY_REMINDER_KINDS)),
  });
}
