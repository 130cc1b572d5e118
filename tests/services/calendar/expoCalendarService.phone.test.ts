// Imported first, because it installs the native module that expo-calendar requires.
import { buildNativeEvent, nativeCalendarModule } from './nativeCalendarModule';

import { Platform } from 'react-native';

import { buildCalendarDay, type CalendarEvent } from '@/domain/planner/calendarEvents';
import { createExpoCalendarService } from '@/services/calendar/expoCalendarService';

const isAndroid = Platform.OS === 'android';
const service = createExpoCalendarService();
const QUERY = {
  calendarIds: ['1'],
  firstDay: '2027-03-08',
  lastDay: '2027-03-14',
  timeZone: 'Europe/Berlin',
};

function listEvents(nativeEvents: object[], timeZone = QUERY.timeZone): Promise<CalendarEvent[]> {
  nativeCalendarModule.listEvents.mockResolvedValue(nativeEvents);
  return service.listEvents({ ...QUERY, timeZone });
}

/** An all-day event from 11 March, as this platform returns it in a zone with `utcOffset`. */
function buildNativeAllDayEvent(utcOffset: string, dayCount = 1): object {
  const start = isAndroid ? '2027-03-11T00:00Z' : `2027-03-11T00:00${utcOffset}`;
  const end = isAndroid
    ? `2027-03-${11 + dayCount}T00:00Z`
    : `2027-03-${10 + dayCount}T23:59:59${utcOffset}`;
  return buildNativeEvent({
    allDay: true,
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: isAndroid }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedState) => {
    nativeCalendarModule.getCalendarPermissions.mockResolvedValue(response);

    expect(await service.getPermission()).toBe(expectedState);
  });

  it('is unavailable when the native module throws', async () => {
    nativeCalendarModule.requestCalendarPermissions.mockRejectedValue(
      new Error('not available in Expo Go'),
    );

    expect(await service.requestPermission()).toBe('unavailable');
  });
});

describe('listCalendars', () => {
  it('asks only for event calendars, which needs no Reminders permission', async () => {
    nativeCalendarModule.getCalendars.mockResolvedValue([]);

    await service.listCalendars();

    expect(nativeCalendarModule.getCalendars).toHaveBeenCalledWith('event');
  });

  it('returns the title and account of each calendar', async () => {
    const platformFields = isAndroid ? { isVisible: true } : { type: 'exchange' };
    nativeCalendarModule.getCalendars.mockResolvedValue([
      { id: '1', title: 'Work', source: { name: 'Firm' }, ...platformFields },
    ]);

    expect(await service.listCalendars()).toEqual([
      { id: '1', title: 'Work', accountName: 'Firm' },
    ]);
  });

  it('omits a calendar that is hidden on the device', async () => {
    nativeCalendarModule.getCalendars.mockResolvedValue([
      { id: '2', title: 'Holidays', isVisible: false },
    ]);

    expect(await service.listCalendars()).toEqual([]);
  });
});

describe('listEvents', () => {
  it('copies only the fields that the planner uses', async () => {
    expect(await listEvents([buildNativeEvent()])).toStrictEqual([
      {
        id: expect.any(String),
        title: 'Steering committee',
        startAt: '2027-03-11T08:00:00.000Z',
        endAt: '2027-03-11T09:30:00.000Z',
        isAllDay: false,
        isBusy: true,
      },
    ]);
  });

  it('pads the queried range by a day on each side', async () => {
    await listEvents([]);

    expect(nativeCalendarModule.listEvents).toHaveBeenCalledWith(
      ['1'],
      '2027-03-07T00:00:00.000Z',
      '2027-03-16T00:00:00.000Z',
    );
  });

  it('returns nothing when no calendar is chosen', async () => {
    nativeCalendarModule.listEvents.mockResolvedValue([buildNativeEvent()]);

    expect(await service.listEvents({ ...QUERY, calendarIds: [] })).toEqual([]);
  });

  it.each([
    ['Europe/Berlin', '+01:00'],
    ['America/New_York', '-05:00'],
    ['Pacific/Auckland', '+13:00'],
  ])(
    'Scenario 2: in %s an all-day event shows on its own day and takes no capacity',
    async (timeZone, utcOffset) => {
      const events = await listEvents([buildNativeAllDayEvent(utcOffset)], timeZone);

      const days = ['2027-03-10', '2027-03-11', '2027-03-12'].map((day) =>
        buildCalendarDay(events, day, timeZone),
      );
      expect(days.map((day) => day.events.length)).toEqual([0, 1, 0]);
      expect(days.map((day) => day.busyMinutes)).toEqual([0, 0, 0]);
    },
  );

  it('gives an all-day event of several days an inclusive last day', async () => {
    expect(await listEvents([buildNativeAllDayEvent('+01:00', 3)])).toMatchObject([
      { firstDay: '2027-03-11', lastDay: '2027-03-13' },
    ]);
  });

  it('omits a cancelled event', async () => {
    expect(await listEvents([buildNativeEvent({ status: 'canceled' })])).toEqual([]);
  });

  it.each([
    ['free', false],
    ['tentative', true],
    [isAndroid ? null : 'notSupported', true],
  ])('gives availability %s the isBusy value %s', async (availability, isBusy) => {
    expect(await listEvents([buildNativeEvent({ availability })])).toMatchObject([{ isBusy }]);
  });

  it('gives each occurrence of a recurring event its own id', async () => {
    const nextOccurrence = buildNativeEvent({
      startDate: '2027-03-12T08:00:00.000Z',
      endDate: '2027-03-12T09:30:00.000Z',
    });

    const [first, second] = await listEvents([buildNativeEvent(), nextOccurrence]);

    expect(first?.id).not.toBe(second?.id);
  });

  it('reads a missing title as empty', async () => {
    expect(await listEvents([buildNativeEvent({ title: null })])).toMatchObject([{ title: '' }]);
  });

  it('omits a declined invitation on iOS, which alone identifies the user', async () => {
    const invitation = isAndroid
      ? buildNativeEvent({
          organizerEmail: 'priya@example.com',
          getAttendees: async () => [{ status: 'declined' }],
        })
      : buildNativeEvent({
          organizer: { name: 'Priya' },
          getAttendees: async () => [{ status: 'declined', isCurrentUser: true }],
        });

    expect(await listEvents([invitation])).toHaveLength(isAndroid ? 1 : 0);
  });

  it('keeps an invitation that someone else declined', async () => {
    const invitation = buildNativeEvent({
      organizer: { name: 'Priya' },
      getAttendees: async () => [{ status: 'declined', isCurrentUser: false }],
    });

    expect(await listEvents([invitation])).toHaveLength(1);
  });
});
