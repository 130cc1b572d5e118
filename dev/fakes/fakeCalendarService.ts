import type { CalendarEvent } from '@/domain/planner/calendarEvents';
import type { CalendarService, DeviceCalendar } from '@/services/calendar/calendarService';
import type { PermissionState } from '@/services/permissionState';

import { listSampleEvents } from './sampleCalendarEvents';

const CALENDARS: DeviceCalendar[] = [
  { id: 'work', title: 'Work', accountName: 'Exchange' },
  { id: 'personal', title: 'Personal', accountName: 'iCloud' },
];

export interface FakeCalendarOptions {
  permission?: PermissionState;
  /** Fills every week with meetings, for the browser preview. */
  hasSampleEvents?: boolean;
}

export interface FakeCalendarService extends CalendarService {
  setPermission(permission: PermissionState): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult(permission: PermissionState): void;
  setEvents(events: CalendarEvent[], calendarId?: 'work' | 'personal'): void;
  setIsFailing(isFailing: boolean): void;
}

export function createFakeCalendarService(options: FakeCalendarOptions = {}): FakeCalendarService {
  const eventsByCalendarId = new Map<string, CalendarEvent[]>();
  let permission = options.permission ?? 'requestable';
  let promptResult: PermissionState = 'granted';
  let isFailing = false;

  function assertReadable(): void {
    if (permission !== 'granted') throw new Error(`calendar permission is ${permission}`);
    if (isFailing) throw new Error('calendar read failed because isFailing is true');
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') permission = promptResult;
      return permission;
    },
    async listCalendars() {
      assertReadable();
      return CALENDARS;
    },
    async listEvents(query) {
      assertReadable();
      const events = query.calendarIds.flatMap((id) => eventsByCalendarId.get(id) ?? []);
      return options.hasSampleEvents ? [...events, ...listSampleEvents(query)] : events;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    setEvents(events, calendarId = 'work') {
      eventsByCalendarId.set(calendarId, events);
    },
    setIsFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
