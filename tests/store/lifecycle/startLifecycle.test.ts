import { createEmitter } from '@/dev/fakes/createEmitter';
import { createMemoryStore } from '@/store/createMemoryStore';
import { startLifecycle } from '@/store/lifecycle/startLifecycle';
import { selectCalendarPermission } from '@/store/planner/calendarSlice';
import { createTestServices } from '@/tests/support/createTestServices';
import { TEST_UID } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

function startBusySession() {
  const services = createTestServices();
  const idleEvents = createEmitter();
  services.appState.runWhenIdle = idleEvents.subscribe;
  const { store } = createMemoryStore({ services, records: {} });
  const stopLifecycle = store.dispatch(startLifecycle(TEST_UID));
  return { store, stopLifecycle, emitIdleEvent: idleEvents.emit };
}

it('does not read the calendar before the app is idle', async () => {
  const { store } = startBusySession();

  await flushPromises();

  expect(selectCalendarPermission(store.getState())).toBeNull();
});

it('reads the calendar once the app is idle', async () => {
  const { store, emitIdleEvent } = startBusySession();

  emitIdleEvent();
  await flushPromises();

  expect(selectCalendarPermission(store.getState())).toBe('requestable');
});

it('does not read the calendar for a session that stopped before the app was idle', async () => {
  const { store, stopLifecycle, emitIdleEvent } = startBusySession();

  stopLifecycle();
  emitIdleEvent();
  await flushPromises();

  expect(selectCalendarPermission(store.getState())).toBeNull();
});
