import { getAccountPrefix } from '@/store/persistence/accountStorage';
import { FORMAT_VERSION } from '@/store/persistence/storageFormat';
import { createRecord } from '@/store/records/recordActions';
import { MAX_RETRY_DELAY_MS } from '@/store/sync/calculateRetryDelay';
import { selectHasCompletedFirstPull } from '@/store/sync/syncSelectors';
import { buildTask } from '@/tests/support/builders/planner';
import {
  advanceTime,
  createTestServer,
  launchTestDevice,
  listServerRecords,
  type TestDevice,
} from '@/tests/support/sync/createTestDevice';
import { TEST_UID } from '@/tests/support/testDefaults';

jest.useFakeTimers();

const PREFIX = getAccountPrefix(TEST_UID);
const PARTITION_KEY = 'records/tasks/2027-03';
const CORRUPT_JSON = '{"truncated';
const syncedTask = buildTask({ id: 'synced' });
const unsyncedTask = buildTask({ id: 'unsynced' });

async function createTerminatedDevice() {
  const server = createTestServer({ tasks: [syncedTask] });
  const device = await launchTestDevice(server);
  device.store.dispatch(createRecord('tasks', unsyncedTask));
  await device.terminateApp();
  return { server, device };
}

async function attemptWrite(device: TestDevice) {
  device.store.dispatch(createRecord('tasks', buildTask({ id: 'later' })));
  await advanceTime(MAX_RETRY_DELAY_MS);
  await device.flushWrites();
}

describe('a failed read', () => {
  it('fails the load, and nothing is overwritten', async () => {
    const { device } = await createTerminatedDevice();
    const snapshot = device.storage.getSnapshot();
    device.storage.faults.isReadFailing = true;

    const loadStatus = await device.launchApp();
    await attemptWrite(device);

    expect(loadStatus).toBe('failed');
    expect(device.storage.getSnapshot()).toEqual(snapshot);
  });

  it('can be retried', async () => {
    const { device } = await createTerminatedDevice();
    device.storage.faults.isReadFailing = true;
    await device.launchApp();

    device.storage.faults.isReadFailing = false;
    await device.launchApp();

    expect(device.listRecords('tasks')).toEqual([syncedTask, unsyncedTask]);
  });
});

describe('stored state', () => {
  it('from a newer version is refused without being overwritten', async () => {
    const { device } = await createTerminatedDevice();
    await device.storage.setItem(`${PREFIX}formatVersion`, String(FORMAT_VERSION + 1));
    await device.storage.setItem(PREFIX + PARTITION_KEY, 'an unknown encoding');
    const snapshot = device.storage.getSnapshot();

    const loadStatus = await device.launchApp();
    await attemptWrite(device);

    expect(loadStatus).toBe('newer_version');
    expect(device.storage.getSnapshot()).toEqual(snapshot);
  });

  it('gives the default to a field that a device slice lacks', async () => {
    const { device } = await createTerminatedDevice();
    await device.storage.setItem(`${PREFIX}device/account`, '{}');

    await device.launchApp();

    expect(device.store.getState().account.isDeletionRequested).toBe(false);
  });

  it('is neither loaded nor uploaded by a second account on the phone', async () => {
    const { server, device } = await createTerminatedDevice();

    const secondAccount = await launchTestDevice(server, {
      uid: 'second-user',
      storage: device.storage,
    });

    expect(secondAccount.listRecords('tasks')).toEqual([]);
    expect(secondAccount.connection.requestNames).not.toContain('commitBatch');
  });
});

describe('a corrupt value', () => {
  it.each([PARTITION_KEY, 'outbox/tasks/unsynced', 'syncCursor', 'formatVersion', 'device/drafts'])(
    'at %s loses no record',
    async (key) => {
      const { server, device } = await createTerminatedDevice();
      await device.storage.setItem(PREFIX + key, CORRUPT_JSON);

      await device.launchApp();

      expect(device.listRecords('tasks')).toEqual([syncedTask, unsyncedTask]);
      expect(await listServerRecords(server, 'tasks')).toEqual([syncedTask, unsyncedTask]);
    },
  );

  it('is kept under another key', async () => {
    const { device } = await createTerminatedDevice();
    await device.storage.setItem(PREFIX + PARTITION_KEY, CORRUPT_JSON);

    await device.launchApp();

    expect(await device.storage.getItem(`${PREFIX}corrupt/${PARTITION_KEY}`)).toBe(CORRUPT_JSON);
  });

  it('is pulled again even if the app restarts before it is online', async () => {
    const { device } = await createTerminatedDevice();
    await device.storage.setItem(PREFIX + PARTITION_KEY, CORRUPT_JSON);
    device.services.network.setOnline(false);
    await device.launchApp();
    await device.restart();

    device.services.network.setOnline(true);
    await device.sync();

    expect(device.listRecords('tasks')).toContainEqual(syncedTask);
  });

  it('at syncCursor does not make the app wait for the network', async () => {
    const { device } = await createTerminatedDevice();
    await device.storage.setItem(`${PREFIX}syncCursor`, CORRUPT_JSON);
    device.services.network.setOnline(false);

    await device.launchApp();

    expect(selectHasCompletedFirstPull(device.store.getState())).toBe(true);
  });
});
