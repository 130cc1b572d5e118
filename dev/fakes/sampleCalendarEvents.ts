import { listOccurrences, type WeeklyEvent } from '@/content/demo/weeklyEvents';
import type { CalendarEvent } from '@/domain/planner/calendarEvents';
import type { EventQuery } from '@/services/calendar/calendarService';

const WEEKLY_EVENTS_BY_CALENDAR_ID: Record<string, WeeklyEvent[]> = {
  work: [
    { title: 'Team stand-up', weekdays: [0, 1, 2, 3, 4], times: ['08:30', '08:45'] },
    { title: 'Staffing meeting', weekdays: [0], times: ['11:00', '12:00'] },
    { title: 'Northwind status call', weekdays: [0, 4], times: ['14:00', '15:00'] },
    { title: 'Client site', weekdays: [1], times: null },
    { title: 'Due diligence workshop', weekdays: [1], times: ['09:30', '13:00'] },
    { title: 'Steering committee', weekdays: [1], times: ['14:00', '16:30'] },
    { title: 'One-to-one with Priya', weekdays: [2], times: ['10:00', '10:30'] },
    { title: 'Lunchtime training', weekdays: [2], times: ['12:30', '13:30'], isFree: true },
    { title: 'Pitch rehearsal', weekdays: [3], times: ['15:00', '16:30'] },
    { title: 'Call with the CFO', weekdays: [3], times: ['16:00', '17:00'] },
    { title: 'Draft review', weekdays: [4], times: ['10:30', '11:00'] },
  ],
  personal: [{ title: 'Dinner with Sam', weekdays: [5], times: ['19:30', '21:30'], isFree: true }],
};

export function listSampleEvents(query: EventQuery): CalendarEvent[] {
  const weeklyEvents = query.calendarIds.flatMap((id) => WEEKLY_EVENTS_BY_CALENDAR_ID[id] ?? []);
  return listOccurrences(weeklyEvents, query);
}
