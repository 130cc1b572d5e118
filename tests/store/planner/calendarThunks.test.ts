import type { CalendarEvent } from '@/domain/planner/calendarEvents';
import type { ReduxStore } from '@/store/configureAppStore';
import { flushStorage } from '@/store/persistence/persistenceThunks';
import { selectHasCalendarReadFailed } from '@/store/planner/calendarSlice';
import {
  loadCalendarWeek,
  refreshCalendar,
  requestCalendarPermission,
  setManualMeetingMinutes,
} from '@/store/planner/calendarThunks';
import { selectDayLoads } from '@/store/planner/plannerSelectors';
import { setCalendarVisibility } from '@/store/planner/plannerSlice';
import { buildTimedEvent } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { createTestServices, type TestOptions } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

function buildOneHourEvent(day: string): CalendarEvent {
  return buildTimedEvent({ startAt: `${day}T14:00Z`, endAt: `${day}T15:00Z` });
}

function createStoreWithEvent(day = TEST_TODAY, options: TestOptions = {}) {
  const services = createTestServices(options);
  services.calendar.setPermission('granted');
  services.calendar.setEvents([buildOneHourEvent(day)]);
  return createTestStore({ services });
}

function getBusyMinutes(store: ReduxStore, day = TEST_TODAY): number | undefined {
  return selectDayLoads(store.getState(), day, 1)[0]?.busyMinutes;
}

describe('calendar access', () => {
  it('does not prompt at launch', async () => {
    const { services } = await createTestStore();

    expect(await services.calendar.getPermission()).toBe('requestable');
  });

  it('loads events when the user grants access', async () => {
    const { store, services } = await createTestStore();
    services.calendar.setEvents([buildOneHourEvent(TEST_TODAY)]);

    await store.dispatch(requestCalendarPermission());

    expect(getBusyMinutes(store)).toBe(60);
  });

  it('drops events on foreground after access is revoked', async () => {
    const { store, services } = await createStoreWithEvent();
    services.calendar.setPermission('denied');

    services.appState.setStatus('active');
    await flushPromises();

    expect(getBusyMinutes(store)).toBe(0);
  });
});

describe('calendar events', () => {
  it('loads the coming seven days at launch in diary mode', async () => {
    const records = { profiles: [buildLawyerProfile({ mode: 'diary' })] };

    const { store } = await createStoreWithEvent('2027-03-20', {
      records,
      now: '2027-03-14T12:00Z',
    });

    expect(getBusyMinutes(store, '2027-03-20')).toBe(60);
  });

  it('loads another week on request', async () => {
    const { store } = await createStoreWithEvent('2027-04-15');

    await store.dispatch(loadCalendarWeek('2027-04-18'));

    expect(getBusyMinutes(store, '2027-04-15')).toBe(60);
  });

  it('keeps the loaded events and reports a failed read', async () => {
    const { store, services } = await createStoreWithEvent();
    services.calendar.setIsFailing(true);

    await store.dispatch(refreshCalendar());

    expect(getBusyMinutes(store)).toBe(60);
    expect(selectHasCalendarReadFailed(store.getState())).toBe(true);
  });

  it('stops counting a calendar when it is hidden', async () => {
    const { store } = await createStoreWithEvent();

    store.dispatch(setCalendarVisibility({ calendarId: 'work', isVisible: false }));
    await flushPromises();

    expect(getBusyMinutes(store)).toBe(0);
  });

  it('keeps a calendar hidden after a restart', async () => {
    const { store, restartStore } = await createStoreWithEvent();
    store.dispatch(setCalendarVisibility({ calendarId: 'work', isVisible: false }));

    const restarted = await restartStore();

    expect(getBusyMinutes(restarted.store)).toBe(0);
  });

  it('never writes an event title to storage', async () => {
    const { store, services } = await createStoreWithEvent();

    await store.dispatch(flushStorage());

    expect(JSON.stringify(services.storage.getSnapshot())).not.toContain(buildTimedEvent().title);
  });
});

describe('manual meeting minutes', () => {
  it.each([300, 0])("replace the calendar's figure with %i", async (minutes) => {
    const { store } = await createStoreWithEvent();

    store.dispatch(setManualMeetingMinutes(TEST_TODAY, minutes));

    expect(getBusyMinutes(store)).toBe(minutes);
  });

  it("restore the calendar's figure when cleared", async () => {
    const { store } = await createStoreWithEvent();
    store.dispatch(setManualMeetingMinutes(TEST_TODAY, 300));

    store.dispatch(setManualMeetingMinutes(TEST_TODAY, null));

    expect(getBusyMinutes(store)).toBe(60);
  });
});
