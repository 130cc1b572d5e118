import { REQUEST_TIMEOUT_MS } from '@/services/network/sendWithTimeout';
import { deletionRequested } from '@/store/account/accountSlice';
import { createRecord } from '@/store/records/recordActions';
import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from '@/store/sync/calculateRetryDelay';
import { SYNC_DEBOUNCE_MS } from '@/store/sync/syncListeners';
import { selectRecordSyncState } from '@/store/sync/syncSelectors';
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

async function launchDeviceWithPendingTask() {
  const server = createTestServer();
  const device = await launchTestDevice(server);
  device.store.dispatch(createRecord('tasks', task));
  const { requestNames } = device.connection;
  requestNames.length = 0;
  return { server, device, requestNames };
}

describe('a sync run', () => {
  it('starts once, shortly after several changes', async () => {
    const { device, requestNames } = await launchDeviceWithPendingTask();
    device.store.dispatch(createRecord('tasks', buildTask({ id: 'second' })));

    await advanceTime(SYNC_DEBOUNCE_MS);

    expect(requestNames).toEqual(['getRevisions', 'commitBatch']);
  });

  it.each(['active', 'background'] as const)(
    'starts when the app state becomes %s',
    async (status) => {
      const { server, device } = await launchDeviceWithPendingTask();

      device.services.appState.setStatus(status);
      await flushPromises();

      expect(await listServerRecords(server, 'tasks')).toEqual([task]);
    },
  );

  it('starts on reconnection', async () => {
    const { server, device } = await launchDeviceWithPendingTask();
    device.services.network.setOnline(false);
    await advanceTime(MAX_RETRY_DELAY_MS);

    device.services.network.setOnline(true);
    await flushPromises();

    expect(await listServerRecords(server, 'tasks')).toEqual([task]);
  });

  it('is shared by concurrent callers', async () => {
    const { device, requestNames } = await launchDeviceWithPendingTask();

    await Promise.all([device.sync(), device.sync()]);

    expect(requestNames).toEqual(['getRevisions', 'commitBatch']);
  });

  it('pulls again for a caller that arrives during the push', async () => {
    const { device, requestNames } = await launchDeviceWithPendingTask();
    device.connection.delayNextResponse('commitBatch');
    void device.sync();
    await flushPromises();

    const run = device.sync();
    device.connection.deliverDelayedMessages();
    await run;

    expect(requestNames).toEqual(['getRevisions', 'commitBatch', 'getRevisions']);
  });

  it('fails when a request exceeds the timeout', async () => {
    const { device } = await launchDeviceWithPendingTask();
    device.connection.delayNextResponse('getRevisions');

    const run = device.sync();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await run).toBe('failed');
  });

  it('is retried until the server is reachable, without dropping a change', async () => {
    const { server } = await launchDeviceWithPendingTask();
    server.faults.isUnreachable = true;
    for (let attempt = 0; attempt < 50; attempt += 1) await advanceTime(MAX_RETRY_DELAY_MS);

    server.faults.isUnreachable = false;
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(await listServerRecords(server, 'tasks')).toEqual([task]);
  });
});

describe('no request is sent', () => {
  it('while offline', async () => {
    const { device, requestNames } = await launchDeviceWithPendingTask();
    device.services.network.setOnline(false);

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(requestNames).toEqual([]);
  });

  it('while the account is being deleted', async () => {
    const { device, requestNames } = await launchDeviceWithPendingTask();
    device.store.dispatch(deletionRequested());

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(requestNames).toEqual([]);
  });

  it('after the store is disposed during a pull', async () => {
    const { device, requestNames } = await launchDeviceWithPendingTask();
    device.connection.delayNextResponse('getRevisions');
    await advanceTime(SYNC_DEBOUNCE_MS);

    await device.terminateApp();
    device.connection.deliverDelayedMessages();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(requestNames).toEqual(['getRevisions']);
  });
});

describe('selectRecordSyncState', () => {
  it.each([
    { isOnline: true, expectedState: null },
    { isOnline: false, expectedState: 'pending' },
  ])(
    'is $expectedState for a new change when isOnline is $isOnline',
    async ({ isOnline, expectedState }) => {
      const { device } = await launchDeviceWithPendingTask();

      device.services.network.setOnline(isOnline);

      expect(selectRecordSyncState(device.store.getState(), 'tasks', task.id)).toBe(expectedState);
    },
  );
});

describe('calculateRetryDelayMs', () => {
  it('doubles with each failure, up to the cap', () => {
    const delaysMs = [1, 2, 3, 5_000].map((failureCount) => calculateRetryDelayMs(failureCount, 1));

    expect(delaysMs).toEqual([2_000, 4_000, 8_000, MAX_RETRY_DELAY_MS]);
  });

  it('halves the delay at the lowest jitter', () => {
    expect(calculateRetryDelayMs(1, 0)).toBe(1_000);
  });
});
