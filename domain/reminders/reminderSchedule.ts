import type { Pause } from '@/domain/pause/schemas';
import { compareStrings } from '@/domain/text/compareStrings';
import { addDays, isWeekend, listDays } from '@/domain/time/days';
import { getMinutesSinceDayStart, MS_PER_MINUTE } from '@/domain/time/timeOfDay';
import { getLogicalDate, getZonedInstant } from '@/domain/time/zonedTime';

import {
  DAILY_REMINDER_KINDS,
  type DailyReminderKind,
  type ReminderKind,
  type ReminderPreferences,
} from './reminderPreferences';

const DAILY_HORIZON_DAY_COUNT = 14;
/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDER_COUNT = 64;
/** A trigger that has passed when the system receives it is dropped on Android and rejected on iOS. */
const MIN_LEAD_TIME_MS = MS_PER_MINUTE;

export interface ReminderInputs {
  preferences: ReminderPreferences;
  /** Whether check-in and diary reminders also come on Saturday and Sunday. */
  isWeekendIncluded: boolean;
  scheduledSteps: readonly { scheduledDay: string; isTaskDone: boolean }[];
  pauses: readonly Pick<Pause, 'startDay' | 'resumeDay'>[];
  isCompletedToday: Record<DailyReminderKind, boolean>;
  nextReviewDay: string | null;
}

export interface Reminder {
  kind: ReminderKind;
  day: string;
}

export interface ScheduledReminder extends Reminder {
  /** Deterministic, so that scheduling a reminder again replaces it. */
  id: string;
  /** ISO instant. */
  triggerAt: string;
}

function listStepReminders({ scheduledSteps, pauses }: ReminderInputs): Reminder[] {
  const reminders = scheduledSteps.flatMap(({ scheduledDay, isTaskDone }): Reminder[] => {
    const followUp: Reminder = { kind: 'followUp', day: addDays(scheduledDay, 1) };
    return isTaskDone ? [followUp] : [{ kind: 'step', day: scheduledDay }, followUp];
  });
  return reminders.filter(
    ({ day }) => !pauses.some((pause) => pause.startDay <= day && day < pause.resumeDay),
  );
}

function listDailyReminders(inputs: ReminderInputs, today: string): Reminder[] {
  return listDays(today, DAILY_HORIZON_DAY_COUNT)
    .filter((day) => inputs.isWeekendIncluded || !isWeekend(day))
    .flatMap((day) => DAILY_REMINDER_KINDS.map((kind) => ({ kind, day })))
    .filter(({ kind, day }) => day !== today || !inputs.isCompletedToday[kind]);
}

function getReminderId({ kind, day }: Reminder): string {
  return `${kind}-${day}`;
}

function listEnabledReminders(inputs: ReminderInputs, today: string): Reminder[] {
  const reminders = [...listStepReminders(inputs), ...listDailyReminders(inputs, today)];
  if (inputs.nextReviewDay) reminders.push({ kind: 'review', day: inputs.nextReviewDay });

  const enabledReminders = reminders.filter(({ kind }) => inputs.preferences[kind].isEnabled);
  // Sync can bring two steps onto one day, and they share a reminder.
  const reminderById = new Map(
    enabledReminders.map((reminder) => [getReminderId(reminder), reminder]),
  );
  return [...reminderById.values()];
}

/** Returns every notification that should be pending at `now`, earliest first. */
export function deriveReminderSchedule(
  inputs: ReminderInputs,
  now: Date,
  timeZone: string,
): ScheduledReminder[] {
  return listEnabledReminders(inputs, getLogicalDate(now, timeZone))
    .map((reminder) => {
      const { time } = inputs.preferences[reminder.kind];
      const triggerAt = getZonedInstant(reminder.day, time, timeZone).toISOString();
      return { ...reminder, id: getReminderId(reminder), triggerAt };
    })
    .filter(({ triggerAt }) => Date.parse(triggerAt) - now.getTime() >= MIN_LEAD_TIME_MS)
    .sort((left, right) => compareStrings(left.triggerAt, right.triggerAt))
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}

/** Returns today's reminders whose time has been reached, latest first. */
export function listDueReminderKinds(
  inputs: ReminderInputs,
  today: string,
  localTime: string,
): ReminderKind[] {
  const getDueMinute = (kind: ReminderKind): number =>
    getMinutesSinceDayStart(inputs.preferences[kind].time);
  return listEnabledReminders(inputs, today)
    .filter(
      ({ kind, day }) => day === today && getDueMinute(kind) <= getMinutesSinceDayStart(localTime),
    )
    .map(({ kind }) => kind)
    .sort((left, right) => getDueMinute(right) - getDueMinute(left));
}
