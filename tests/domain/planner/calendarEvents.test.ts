import {
  buildCalendarDay,
  calculateBusyMinutes,
  type CalendarEvent,
} from '@/domain/planner/calendarEvents';
import { buildTimedEvent } from '@/tests/support/builders/planner';

const DAY = '2027-03-11';
const BERLIN = 'Europe/Berlin';
const ALL_DAY_EVENT: CalendarEvent = {
  id: 'offsite',
  title: 'Offsite',
  isAllDay: true,
  firstDay: DAY,
  lastDay: '2027-03-12',
};

function buildBerlinEvent(startTime: string, endTime: string, date = DAY): CalendarEvent {
  return buildTimedEvent({
    startAt: `${date}T${startTime}:00+01:00`,
    endAt: `${date}T${endTime}:00+01:00`,
  });
}

describe('calculateBusyMinutes', () => {
  it('Scenario 3: counts overlapping meetings once', () => {
    const events = [buildBerlinEvent('09:00', '10:30'), buildBerlinEvent('10:00', '11:00')];

    expect(calculateBusyMinutes(events, DAY, BERLIN)).toBe(120);
  });

  it('adds nothing for a meeting inside another', () => {
    const events = [buildBerlinEvent('10:00', '10:30'), buildBerlinEvent('09:00', '12:00')];

    expect(calculateBusyMinutes(events, DAY, BERLIN)).toBe(180);
  });

  it('sums separate meetings in any order', () => {
    const events = [buildBerlinEvent('15:00', '15:45'), buildBerlinEvent('09:00', '10:00')];

    expect(calculateBusyMinutes(events, DAY, BERLIN)).toBe(105);
  });

  it.each<[string, CalendarEvent]>([
    ['an all-day event', ALL_DAY_EVENT],
    [
      'a free event',
      buildTimedEvent({ startAt: `${DAY}T09:00Z`, endAt: `${DAY}T10:00Z`, isBusy: false }),
    ],
    ['an event that ends before it starts', buildBerlinEvent('10:00', '09:00')],
    ['an event with an invalid instant', buildTimedEvent({ startAt: 'invalid' })],
    ['an event on another day', buildBerlinEvent('09:00', '10:00', '2027-03-12')],
  ])('counts %s as zero', (_description, event) => {
    expect(calculateBusyMinutes([event], DAY, BERLIN)).toBe(0);
  });

  it('splits an event between two days at 04:00', () => {
    const events = [buildBerlinEvent('01:00', '05:00', '2027-03-12')];

    expect(calculateBusyMinutes(events, DAY, BERLIN)).toBe(180);
    expect(calculateBusyMinutes(events, '2027-03-12', BERLIN)).toBe(60);
  });

  it.each([
    ['2027-03-27', 23],
    ['2027-10-30', 25],
  ])('gives %s, which contains a clock change, %i hours', (day, hourCount) => {
    const event = buildTimedEvent({ startAt: '2027-01-01T00:00Z', endAt: '2028-01-01T00:00Z' });

    expect(calculateBusyMinutes([event], day, BERLIN)).toBe(hourCount * 60);
  });
});

describe('buildCalendarDay', () => {
  it('gives local times as minutes since 04:00', () => {
    const { events } = buildCalendarDay([buildBerlinEvent('09:00', '10:30')], DAY, BERLIN);

    expect(events[0]?.interval).toEqual({ start: 300, end: 390 });
  });

  it('clips an event of several days to the day', () => {
    const event = buildTimedEvent({ startAt: '2027-03-10T12:00Z', endAt: '2027-03-13T12:00Z' });

    expect(buildCalendarDay([event], DAY, BERLIN).events[0]?.interval).toEqual({
      start: 0,
      end: 1440,
    });
  });

  it('omits an event that ends as the day starts', () => {
    expect(buildCalendarDay([buildBerlinEvent('03:00', '04:00')], DAY, BERLIN).events).toEqual([]);
  });

  it('keeps an event without duration, such as a deadline', () => {
    expect(buildCalendarDay([buildBerlinEvent('16:00', '16:00')], DAY, BERLIN).events).toHaveLength(
      1,
    );
  });

  it('lists an all-day event from its first day to its last', () => {
    const days = ['2027-03-10', '2027-03-11', '2027-03-12', '2027-03-13'];

    const eventCounts = days.map(
      (day) => buildCalendarDay([ALL_DAY_EVENT], day, BERLIN).events.length,
    );

    expect(eventCounts).toEqual([0, 1, 1, 0]);
  });
});
