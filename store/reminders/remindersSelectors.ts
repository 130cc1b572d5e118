import { createSelector } from '@reduxjs/toolkit';

import { getCoachTaskId } from '@/domain/coach/stepLifecycle';
import {
  REMINDER_KINDS_BY_TOPIC,
  type ReminderKind,
  type ReminderTopic,
} from '@/domain/reminders/reminderPreferences';
import { listDueReminderKinds, type ReminderInputs } from '@/domain/reminders/reminderSchedule';
import { addDays } from '@/domain/time/days';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { selectRecord, selectRecords, selectRecordsOnDay } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

import {
  selectHasEnabledReminder,
  selectIsReminderDecided,
  selectIsReminderDismissed,
  selectIsWeekendIncluded,
  selectNotificationPermission,
  selectReminderPreferences,
} from './remindersSlice';

const REVIEW_OFFER_LEAD_DAY_COUNT = 14;

/** Home has a card of its own for a due follow-up, check-in or review. */
export type InAppReminderKind = Extract<ReminderKind, 'step' | 'diary'>;

const selectScheduledSteps = createSelector(
  [(state: RootState) => selectRecords(state, 'coachSteps')],
  (steps) => steps.filter((step) => step.state === 'scheduled'),
);

export function selectReminderInputs(state: RootState, today: string): ReminderInputs {
  const checkIns = selectRecordsOnDay(state, 'checkIns', today);
  return {
    preferences: selectReminderPreferences(state),
    isWeekendIncluded: selectIsWeekendIncluded(state),
    scheduledSteps: selectScheduledSteps(state).flatMap((step) => {
      const isTaskDone = selectRecord(state, 'tasks', getCoachTaskId(step))?.done ?? false;
      return step.scheduledDay ? [{ scheduledDay: step.scheduledDay, isTaskDone }] : [];
    }),
    pauses: selectRecords(state, 'pauses'),
    isCompletedToday: {
      morningCheckIn: checkIns.some(({ slot }) => slot === 'morning'),
      eveningCheckIn: checkIns.some(({ slot }) => slot === 'evening'),
      diary: selectRecordsOnDay(state, 'diaryEntries', today).length > 0,
    },
    nextReviewDay: selectCurrentPlan(state)?.nextReviewAt ?? null,
  };
}

/** Returns the reminder that Home shows in place of a notification that cannot be delivered. */
export function selectInAppReminderKind(
  state: RootState,
  today: string,
  localTime: string,
): InAppReminderKind | null {
  if (!selectHasEnabledReminder(state) || selectNotificationPermission(state) === 'granted')
    return null;

  const dueKinds = listDueReminderKinds(selectReminderInputs(state, today), today, localTime);
  return (
    dueKinds
      .filter((kind) => kind === 'step' || kind === 'diary')
      .find((kind) => !selectIsReminderDismissed(state, { kind, day: today })) ?? null
  );
}

export function selectIsReminderTopicDecided(state: RootState, topic: ReminderTopic): boolean {
  return REMINDER_KINDS_BY_TOPIC[topic].some((kind) => selectIsReminderDecided(state, kind));
}

/** Returns the first undecided topic whose feature the user is now using. */
export function selectOfferedReminderTopic(state: RootState, today: string): ReminderTopic | null {
  const { scheduledSteps, isCompletedToday, nextReviewDay } = selectReminderInputs(state, today);
  const isReviewNear =
    nextReviewDay !== null &&
    today < nextReviewDay &&
    nextReviewDay <= addDays(today, REVIEW_OFFER_LEAD_DAY_COUNT);

  const topics: ReminderTopic[] = [];
  if (scheduledSteps.some((step) => step.scheduledDay >= today)) topics.push('steps');
  if (isCompletedToday.diary) topics.push('diary');
  if (isCompletedToday.morningCheckIn || isCompletedToday.eveningCheckIn) topics.push('checkIns');
  if (isReviewNear) topics.push('review');
  return topics.find((topic) => !selectIsReminderTopicDecided(state, topic)) ?? null;
}
