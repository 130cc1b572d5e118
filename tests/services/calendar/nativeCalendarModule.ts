import { mockNativeModules } from '@/tests/support/mockNativeModules';

/** Stands in for the native module `CalendarNext`, so that expo-calendar's own JavaScript runs. */
export const nativeCalendarModule = {
  ExpoCalendar: class {},
  ExpoCalendarEvent: class {},
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
};

mockNativeModules({ CalendarNext: nativeCalendarModule });

/** Like a native shared object, the result has no own properties to spread or serialise. */
export function buildNativeEvent(overrides: Record<string, unknown> = {}): object {
  return Object.create({
    id: '42',
    title: 'Steering committee',
    startDate: '2027-03-11T08:00:00.000Z',
    endDate: '2027-03-11T09:30:00.000Z',
    allDay: false,
    availability: 'busy',
    status: 'confirmed',
    notes: 'Agenda for Northwind',
    getAttendees: async () => [],
    ...overrides,
  });
}
