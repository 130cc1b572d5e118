import type { CalendarEvent } from '@/domain/planner/calendarEvents';
import type { PermissionState } from '@/services/permissionState';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string | null;
}

export interface EventQuery {
  calendarIds: string[];
  firstDay: string;
  /** Inclusive. */
  lastDay: string;
  timeZone: string;
}

/** Read-only access to the device's calendars. */
export interface CalendarService {
  /** Never prompts and never rejects. */
  getPermission(): Promise<PermissionState>;
  /** Never rejects. */
  requestPermission(): Promise<PermissionState>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Omits cancelled events. The result can include events of adjacent days. */
  listEvents(query: EventQuery): Promise<CalendarEvent[]>;
}
