import type { TimedCalendarEvent } from '@/domain/planner/calendarEvents';
import type { MeetingOverride, Task } from '@/domain/planner/schemas';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    title: 'Mark up the share purchase agreement',
    day: TEST_TODAY,
    minutes: 60,
    deepWork: false,
    clientId: null,
    source: 'user',
    stepId: null,
    done: false,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildMeetingOverride(overrides: Partial<MeetingOverride> = {}): MeetingOverride {
  return { id: TEST_TODAY, day: TEST_TODAY, minutes: 120, ...overrides };
}

/** The task of `buildCoachStep()`. */
export function buildCoachTask(overrides: Partial<Task> = {}): Task {
  return buildTask({
    id: 'step-1-0',
    title: 'Ask the lead partner about Northwind',
    minutes: 20,
    source: 'coach',
    stepId: 'step-1',
    ...overrides,
  });
}

export function buildTimedEvent(overrides: Partial<TimedCalendarEvent> = {}): TimedCalendarEvent {
  return {
    id: 'event-1',
    title: 'Steering committee',
    startAt: `${TEST_TODAY}T14:00:00.000Z`,
    endAt: `${TEST_TODAY}T15:00:00.000Z`,
    isAllDay: false,
    isBusy: true,
    ...overrides,
  };
}
