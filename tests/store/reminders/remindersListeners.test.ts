import { DAILY_REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/reminderPreferences';
import { setWellbeingConsent } from '@/store/profile/profileThunks';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import { selectHasSchedulingFailed, setReminderTime } from '@/store/reminders/remindersSlice';
import {
  disableReminders,
  enableReminders,
  reconcileReminders,
} from '@/store/reminders/remindersThunks';
import { syncRecords } from '@/store/sync/syncThunks';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildCareerPlan } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildPause } from '@/tests/support/builders/pause';
import { buildCoachTask } from '@/tests/support/builders/planner';
import { createTestServices, type TestServices } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { flushPromises } from '@/tests/support/waitUntil';

const THURSDAY = '2027-03-11';
const FRIDAY = '2027-03-12';
const plan = buildCareerPlan();
const step = buildCoachStep({ state: 'scheduled', scheduledDay: THURSDAY });
const task = buildCoachTask({ day: THURSDAY });

/** A phone in Berlin on Tuesday, with a step on Thursday. */
async function createStoreWithReminders(kinds: ReminderKind[] = ['step', 'followUp']) {
  const records = { careerPlans: [plan], coachSteps: [step], tasks: [task] };
  const device = await createTestStore({ records, timeZone: 'Europe/Berlin' });
  await device.store.dispatch(enableReminders(kinds));
  return device;
}

function listScheduledIds(services: TestServices): string[] {
  return services.notifications.getScheduledNotifications().map(({ id }) => id);
}

describe('the reminder schedule', () => {
  it('is applied when reminders are enabled', async () => {
    const { services } = await createStoreWithReminders();

    expect(listScheduledIds(services)).toEqual(['step-2027-03-11', 'followUp-2027-03-12']);
  });

  it('Scenario 5: holds one reminder at the local time after travel', async () => {
    const { services } = await createStoreWithReminders(['step']);
    services.clock.setTimeZone('America/New_York');
    services.clock.setNow('2027-03-10T12:00-05:00');

    services.appState.setStatus('active');
    await flushPromises();

    expect(services.notifications.getScheduledNotifications()).toMatchObject([
      { triggerAt: new Date('2027-03-11T09:00-05:00').toISOString() },
    ]);
  });

  it("Scenario 7: moves with the step when another device moves the coach's task", async () => {
    const deviceA = await createStoreWithReminders();
    const { remoteRecords } = deviceA.services;
    const deviceB = await createTestStore({ services: { ...createTestServices(), remoteRecords } });
    deviceB.store.dispatch(saveRecord('tasks', task.id, { day: FRIDAY }));
    await deviceB.store.dispatch(syncRecords());

    await deviceA.store.dispatch(syncRecords());

    expect(selectRecord(deviceA.store.getState(), 'coachSteps', step.id)?.scheduledDay).toBe(
      FRIDAY,
    );
    expect(listScheduledIds(deviceA.services)).toEqual(['step-2027-03-12', 'followUp-2027-03-13']);
  });

  it('is restored at launch', async () => {
    const { services, restartStore } = await createStoreWithReminders(['step']);
    await services.notifications.cancelAll();

    await restartStore();

    expect(listScheduledIds(services)).toEqual(['step-2027-03-11']);
  });

  it('follows an edited time', async () => {
    const { store, services } = await createStoreWithReminders(['step']);

    store.dispatch(setReminderTime({ kind: 'step', time: '13:15' }));

    expect(services.notifications.getScheduledNotifications()).toMatchObject([
      { triggerAt: new Date('2027-03-11T13:15+01:00').toISOString() },
    ]);
  });

  it.each([
    ['the task is deleted', deleteRecord('tasks', task.id)],
    ['the step is answered', saveRecord('coachSteps', step.id, { state: 'done' })],
    ['a pause starts', createRecord('pauses', buildPause())],
    ['the reminders are disabled', disableReminders(['step', 'followUp'])],
  ])('is emptied when %s', async (_change, thunk) => {
    const { store, services } = await createStoreWithReminders();

    store.dispatch(thunk);

    expect(listScheduledIds(services)).toEqual([]);
  });

  it('keeps only the follow-up when the task is ticked', async () => {
    const { store, services } = await createStoreWithReminders();

    store.dispatch(saveRecord('tasks', task.id, { done: true }));

    expect(listScheduledIds(services)).toEqual(['followUp-2027-03-12']);
  });

  it("drops today's reminder when that check-in is saved", async () => {
    const { store, services } = await createStoreWithReminders(['eveningCheckIn']);

    store.dispatch(createRecord('checkIns', buildCheckIn({ slot: 'evening' })));

    expect(listScheduledIds(services)[0]).toBe('eveningCheckIn-2027-03-10');
  });

  it('loses its check-in and diary reminders when wellbeing consent is revoked', async () => {
    const { store, services } = await createStoreWithReminders(['step', ...DAILY_REMINDER_KINDS]);

    store.dispatch(setWellbeingConsent(false));

    expect(listScheduledIds(services)).toEqual(['step-2027-03-11']);
  });

  it('follows a moved review', async () => {
    const { store, services } = await createStoreWithReminders(['review']);

    store.dispatch(saveRecord('careerPlans', plan.id, { nextReviewAt: '2027-06-21' }));

    expect(listScheduledIds(services)).toEqual(['review-2027-06-21']);
  });

  it('reports that the system refused it', async () => {
    const { store, services } = await createStoreWithReminders();
    jest
      .spyOn(services.notifications, 'replaceSchedule')
      .mockRejectedValue(new Error('alarm limit'));

    await store.dispatch(reconcileReminders());

    expect(selectHasSchedulingFailed(store.getState())).toBe(true);
  });
});
