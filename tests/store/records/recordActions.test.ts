import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { getRecordChanges, matchRecordChanges, recordsEdited } from '@/store/records/recordChanges';
import { buildTask } from '@/tests/support/builders/planner';
import { createTestServer, launchTestDevice } from '@/tests/support/sync/createTestDevice';

const task = buildTask();
const OUTBOX_KEY = `tasks/${task.id}`;

function launchDeviceWithTask() {
  return launchTestDevice(createTestServer({ tasks: [task] }));
}

describe('createRecord', () => {
  it('queues the whole record as a creation', async () => {
    const { store } = await launchTestDevice();

    store.dispatch(createRecord('tasks', task));

    expect(store.getState().outbox[OUTBOX_KEY]).toMatchObject({ record: task, isCreation: true });
  });

  it('acts as an edit when the id exists', async () => {
    const { store } = await launchDeviceWithTask();

    store.dispatch(createRecord('tasks', { ...task, minutes: 90 }));

    expect(store.getState().outbox[OUTBOX_KEY]).toMatchObject({
      changedFields: ['minutes'],
      isCreation: false,
    });
  });

  it('keeps an invalid record instead of losing its text', async () => {
    const device = await launchTestDevice();
    const invalidTask = buildTask({ title: 'x'.repeat(MAX_TITLE_LENGTH + 1) });

    device.store.dispatch(createRecord('tasks', invalidTask));

    expect(device.listRecords('tasks')).toEqual([invalidTask]);
  });
});

describe('saveRecord', () => {
  it('accumulates only the fields whose value changed', async () => {
    const { store } = await launchDeviceWithTask();

    store.dispatch(saveRecord('tasks', task.id, { title: task.title, minutes: 90 }));
    store.dispatch(saveRecord('tasks', task.id, { done: true, day: undefined }));

    expect(store.getState().outbox[OUTBOX_KEY]?.changedFields).toEqual(['minutes', 'done']);
  });

  it.each([
    ['no value changes', task.id],
    ['the record is missing', 'missing'],
  ])('leaves the state unchanged when %s', async (_description, id) => {
    const { store } = await launchDeviceWithTask();
    const state = store.getState();

    store.dispatch(saveRecord('tasks', id, { title: ` ${task.title} ` }));

    expect(store.getState()).toBe(state);
  });

  it('leaves one copy after a move across months', async () => {
    const device = await launchDeviceWithTask();

    device.store.dispatch(saveRecord('tasks', task.id, { day: '2027-04-01' }));

    expect(device.listRecords('tasks')).toEqual([{ ...task, day: '2027-04-01' }]);
  });
});

describe('deleteRecord', () => {
  it('queues a tombstone even when the creation is unacknowledged', async () => {
    const { store } = await launchTestDevice();
    store.dispatch(createRecord('tasks', task));

    store.dispatch(deleteRecord('tasks', task.id));

    expect(store.getState().outbox[OUTBOX_KEY]?.record).toBeNull();
  });
});

describe('record change matchers', () => {
  const change = { collection: 'tasks', id: task.id, before: task, after: null } as const;
  const action = recordsEdited({ changes: [change] });

  it('match only the collections that changed', () => {
    expect([matchRecordChanges('tasks')(action), matchRecordChanges('wins')(action)]).toEqual([
      true,
      false,
    ]);
  });

  it('give the record before and after', () => {
    expect(getRecordChanges(action, 'tasks')).toEqual([change]);
  });
});
