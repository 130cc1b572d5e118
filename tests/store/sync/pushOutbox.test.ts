import { MAX_TRANSCRIPT_LENGTH } from '@/domain/limits';
import { MAX_BATCH_RECORD_COUNT } from '@/services/remote/remoteRecordService';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { MAX_RETRY_DELAY_MS } from '@/store/sync/calculateRetryDelay';
import { selectRecordSyncState, selectUnsyncedCount } from '@/store/sync/syncSelectors';
import { SYNC_DEBOUNCE_MS } from '@/store/sync/syncListeners';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildTask } from '@/tests/support/builders/planner';
import {
  advanceTime,
  createTestServer,
  launchTestDevice,
  listServerRecords,
} from '@/tests/support/sync/createTestDevice';
import { flushPromises } from '@/tests/support/waitUntil';

jest.useFakeTimers();

const task = buildTask();

async function launchDevice(tasks = [task]) {
  const server = createTestServer({ tasks });
  const commitBatch = jest.spyOn(server, 'commitBatch');
  const listBatches = () => commitBatch.mock.calls.map(([, , writes]) => writes);
  return { server, listBatches, device: await launchTestDevice(server) };
}

describe('a push', () => {
  it('sends only the changed fields of an edit', async () => {
    const { device, listBatches } = await launchDevice();
    device.store.dispatch(saveRecord('tasks', task.id, { done: true }));

    await device.sync();

    expect(listBatches()).toEqual([[{ collection: 'tasks', id: task.id, fields: { done: true } }]]);
  });

  it('limits the record count of a batch', async () => {
    const { device, listBatches } = await launchDevice();
    for (let index = 0; index <= MAX_BATCH_RECORD_COUNT; index += 1) {
      device.store.dispatch(createRecord('tasks', buildTask({ id: `new-${index}` })));
    }

    await device.sync();

    expect(listBatches().map((writes) => writes.length)).toEqual([MAX_BATCH_RECORD_COUNT, 1]);
  });

  it('sends each diary of the maximum length in its own batch', async () => {
    const { device, listBatches } = await launchDevice();
    const transcript = 'x'.repeat(MAX_TRANSCRIPT_LENGTH);
    for (const id of ['a', 'b']) {
      device.store.dispatch(
        createRecord('diaryEntries', buildDiaryEntry({ id, transcript, status: 'pending' })),
      );
    }

    await device.sync();

    expect(listBatches().map((writes) => writes.length)).toEqual([1, 1]);
  });

  it('is followed by an edit made during the request, without the acknowledged fields', async () => {
    const { device, listBatches } = await launchDevice();
    device.store.dispatch(saveRecord('tasks', task.id, { title: 'Renamed' }));
    device.connection.delayNextResponse('commitBatch');
    const run = device.sync();
    await flushPromises();

    device.store.dispatch(saveRecord('tasks', task.id, { done: true }));
    device.connection.deliverDelayedMessages();
    await run;

    expect(
      listBatches()
        .flat()
        .map(({ fields }) => fields),
    ).toEqual([{ title: 'Renamed' }, { done: true }]);
  });

  it('creates one record when its acknowledgement is lost', async () => {
    const { server, device } = await launchDevice([]);
    device.store.dispatch(createRecord('tasks', task));
    device.connection.loseNextResponse('commitBatch');
    await device.sync();

    await device.sync();

    expect(await listServerRecords(server, 'tasks')).toEqual([task]);
    expect(selectUnsyncedCount(device.store.getState())).toBe(0);
  });
});

describe('a refused record', () => {
  const otherTask = buildTask({ id: 'other' });

  async function pushRefusedTask() {
    const { server, device } = await launchDevice([]);
    server.faults.refusedIds.add(task.id);
    device.store.dispatch(createRecord('tasks', task));
    device.store.dispatch(createRecord('tasks', otherTask));
    await advanceTime(SYNC_DEBOUNCE_MS);
    return { server, device };
  }

  it('blocks no other record of its batch', async () => {
    const { server } = await pushRefusedTask();

    expect(await listServerRecords(server, 'tasks')).toEqual([otherTask]);
  });

  it('stays queued, and is marked as refused', async () => {
    const { device } = await pushRefusedTask();

    expect(selectRecordSyncState(device.store.getState(), 'tasks', task.id)).toBe('refused');
  });

  it('is retried with backoff', async () => {
    const { server } = await pushRefusedTask();
    server.faults.refusedIds.clear();

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(await listServerRecords(server, 'tasks')).toContainEqual(task);
  });

  it('is removed when its id has a tombstone from before the last pull', async () => {
    const { device } = await launchDevice();
    device.store.dispatch(deleteRecord('tasks', task.id));
    await device.sync();

    device.store.dispatch(createRecord('tasks', task));
    await device.sync();

    expect(device.listRecords('tasks')).toEqual([]);
    expect(selectUnsyncedCount(device.store.getState())).toBe(0);
  });

  it('is sent whole when the server has lost its document', async () => {
    const { device: previousDevice } = await launchDevice();
    await previousDevice.terminateApp();
    const emptyServer = createTestServer();
    const device = await launchTestDevice(emptyServer, { storage: previousDevice.storage });
    device.store.dispatch(saveRecord('tasks', task.id, { done: true }));
    await device.sync();

    await device.sync();

    expect(await listServerRecords(emptyServer, 'tasks')).toEqual([{ ...task, done: true }]);
  });
});
