import { z } from 'zod/v3';

export const STEP_REMINDER_KINDS = ['step', 'followUp'] as const;
export const DAILY_REMINDER_KINDS = ['morningCheckIn', 'eveningCheckIn', 'diary'] as const;

export const reminderKindSchema = z.enum([
  ...STEP_REMINDER_KINDS,
  ...DAILY_REMINDER_KINDS,
  'review',
]);

export type ReminderKind = z.infer<typeof reminderKindSchema>;
export type DailyReminderKind = (typeof DAILY_REMINDER_KINDS)[number];

export interface ReminderPreference {
  isEnabled: boolean;
  /** Local `HH:mm`. */
  time: string;
}

export type ReminderPreferences = Record<ReminderKind, ReminderPreference>;

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  step: { isEnabled: false, time: '09:00' },
  followUp: { isEnabled: false, time: '08:30' },
  morningCheckIn: { isEnabled: false, time: '08:00' },
  eveningCheckIn: { isEnabled: false, time: '19:30' },
  diary: { isEnabled: false, time: '21:00' },
  review: { isEnabled: false, time: '10:00' },
};

/** The reminders that are offered together, once, when their feature is first used. */
export const REMINDER_KINDS_BY_TOPIC = {
  steps: STEP_REMINDER_KINDS,
  checkIns: ['morningCheckIn', 'eveningCheckIn'],
  diary: ['diary'],
  review: ['review'],
} as const satisfies Record<string, readonly ReminderKind[]>;

export type ReminderTopic = keyof typeof REMINDER_KINDS_BY_TOPIC;
