import { taskSchema } from '@/domain/planner/schemas';
import { saveRecord } from '@/store/records/recordActions';
import { PAGE_SIZE } from '@/store/sync/createPuller';
import { selectHasCompletedFirstPull, selectSyncSummary } from '@/store/sync/syncSelectors';
import { buildTask } from '@/tests/support/builders/planner';
import { buildWin } from '@/tests/support/builders/tools';
import { registerCleanup } from '@/tests/support/cleanup';
import { createTestServer, launchTestDevice } from '@/tests/support/sync/createTestDevice';
import { TEST_UID } from '@/tests/support/testDefaults';

jest.useFakeTimers();

const task = buildTask();
const manyTasks = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
  buildTask({ id: `task-${index}` }),
);

describe('a pull', () => {
  it('reads one document to open an account that only this device has changed', async () => {
    const device = await launchTestDevice(createTestServer({ tasks: [task] }));
    device.store.dispatch(saveRecord('tasks', task.id, { done: true }));
    await device.sync();
    const previousRequestCount = device.connection.requestNames.length;

    await device.restart();

    expect(device.connection.requestNames.slice(previousRequestCount)).toEqual(['getRevisions']);
  });

  it('queries only the collections that changed', async () => {
    const server = createTestServer({ tasks: [task] });
    const device = await launchTestDevice(server);
    server.seedRecords(TEST_UID, { wins: [buildWin()] });
    const listDocuments = jest.spyOn(server, 'listDocuments');

    await device.sync();

    expect(listDocuments.mock.calls.map(([, collection]) => collection)).toEqual(['wins']);
  });

  it('pages through documents that share one revision', async () => {
    const device = await launchTestDevice(createTestServer({ tasks: manyTasks }));

    expect(device.listRecords('tasks')).toHaveLength(manyTasks.length);
  });

  it('starts from the beginning when the server was restored to an earlier revision', async () => {
    const server = createTestServer({ tasks: [task] });
    server.seedRecords(TEST_UID, { tasks: [{ ...task, title: 'After the backup' }] });
    const previousDevice = await launchTestDevice(server);
    await previousDevice.terminateApp();

    const device = await launchTestDevice(createTestServer({ tasks: [task] }), {
      storage: previousDevice.storage,
    });

    expect(device.listRecords('tasks')).toEqual([task]);
  });
});

describe('a first pull whose second page fails', () => {
  async function interruptFirstPull() {
    const server = createTestServer({ tasks: manyTasks });
    const { listDocuments: listPage } = server;
    const listDocuments = jest
      .spyOn(server, 'listDocuments')
      .mockImplementationOnce(listPage)
      .mockRejectedValueOnce(new Error('Connection reset'));
    return { listDocuments, device: await launchTestDevice(server) };
  }

  it('applies nothing', async () => {
    const { device } = await interruptFirstPull();

    expect(device.listRecords('tasks')).toEqual([]);
    expect(selectHasCompletedFirstPull(device.store.getState())).toBe(false);
  });

  it('has reported its progress', async () => {
    const { device } = await interruptFirstPull();

    expect(device.store.getState().syncStatus.firstPullProgress.documentCount).toBe(PAGE_SIZE);
  });

  it('has validated the first page, so that no single task validates the whole account', async () => {
    const parseTask = jest.spyOn(taskSchema, 'safeParse');
    registerCleanup(() => parseTask.mockRestore());

    await interruptFirstPull();

    expect(parseTask).toHaveBeenCalledTimes(PAGE_SIZE);
  });

  it('resumes after the first page', async () => {
    const { device, listDocuments } = await interruptFirstPull();
    listDocuments.mockClear();

    await device.sync();

    expect(listDocuments).toHaveBeenCalledTimes(1);
    expect(device.listRecords('tasks')).toHaveLength(manyTasks.length);
  });
});

describe('a pulled document that fails its schema', () => {
  const invalidTask = buildTask({ id: 'invalid', minutes: taskSchema.shape.minutes.maxValue! + 1 });

  function launchDeviceWithInvalidTask() {
    return launchTestDevice(createTestServer({ tasks: [invalidTask, task] }));
  }

  it('blocks no other document', async () => {
    const device = await launchDeviceWithInvalidTask();

    expect(device.listRecords('tasks')).toEqual([task]);
  });

  it('is still reported after a later pull', async () => {
    const device = await launchDeviceWithInvalidTask();

    await device.sync();

    expect(selectSyncSummary(device.store.getState())).toBe('unreadable');
  });

  it('is applied at the first launch that can parse it', async () => {
    const previousDevice = await launchDeviceWithInvalidTask();
    await previousDevice.terminateApp();
    const validTask = buildTask({ id: invalidTask.id });

    const device = await launchTestDevice(createTestServer({ tasks: [validTask, task] }), {
      storage: previousDevice.storage,
    });

    expect(device.listRecords('tasks')).toEqual([validTask, task]);
    expect(selectSyncSummary(device.store.getState())).toBe('synced');
  });
});
