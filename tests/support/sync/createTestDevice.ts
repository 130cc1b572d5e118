import { createFakeRemoteRecordService } from '@/dev/fakes/fakeRemoteRecordService';
import { createFakeStorageService } from '@/dev/fakes/fakeStorageService';
import type { CollectionName } from '@/domain/records/collections';
import type { RemoteRecordService } from '@/services/remote/remoteRecordService';
import { createAppStore } from '@/store/createAppStore';
import { startLifecycle } from '@/store/lifecycle/startLifecycle';
import { selectRecords } from '@/store/records/recordSelectors';
import type { RecordsByCollection } from '@/store/records/recordTypes';
import { syncRecords } from '@/store/sync/syncThunks';
import { registerCleanup } from '@/tests/support/cleanup';
import { createTestServices } from '@/tests/support/createTestServices';
import { TEST_UID } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

import { createTestConnection } from './createTestConnection';

export type TestDevice = ReturnType<typeof createTestDevice>;

export function createTestServer(records: RecordsByCollection = {}) {
  const server = createFakeRemoteRecordService();
  server.seedRecords(TEST_UID, records);
  return server;
}

export async function listServerRecords(
  server: RemoteRecordService,
  collection: CollectionName,
  uid = TEST_UID,
) {
  const documents = await server.listDocuments(uid, collection, {
    after: { revision: 0 },
    size: 10_000,
  });
  return documents.flatMap(({ fields }) => (fields ? [fields] : []));
}

/** A phone whose storage outlives the app's process. The caller must terminate it. */
export function createTestDevice(
  server: RemoteRecordService,
  { uid = TEST_UID, storage = createFakeStorageService(), isOnline = true } = {},
) {
  const connection = createTestConnection(server);
  const services = { ...createTestServices(), storage, remoteRecords: connection.remoteRecords };
  services.network.setOnline(isOnline);

  let appStore = createAppStore({ services, uid });
  let stopLifecycle = () => {};

  async function launchApp() {
    const loadStatus = await appStore.load();
    if (loadStatus === 'loaded') stopLifecycle = appStore.store.dispatch(startLifecycle(uid));
    await flushPromises();
    return loadStatus;
  }

  /** Ends the process after `remainingWriteCount` more storage writes. */
  async function terminateApp(remainingWriteCount = Infinity) {
    storage.faults.remainingWriteCount = remainingWriteCount;
    stopLifecycle();
    await appStore.dispose();
    storage.faults.remainingWriteCount = Infinity;
    appStore = createAppStore({ services, uid });
  }

  return {
    services,
    storage,
    connection,
    get store() {
      return appStore.store;
    },
    launchApp,
    terminateApp,
    restart: (remainingWriteCount?: number) => terminateApp(remainingWriteCount).then(launchApp),
    flushWrites: () => appStore.flushWrites(),
    sync: () => appStore.store.dispatch(syncRecords()),
    listRecords: <Name extends CollectionName>(collection: Name) =>
      selectRecords(appStore.store.getState(), collection),
  };
}

/** Launches a device that is terminated after the current test. */
export async function launchTestDevice(
  server: RemoteRecordService = createTestServer(),
  options?: Parameters<typeof createTestDevice>[1],
) {
  const device = createTestDevice(server, options);
  registerCleanup(() => device.terminateApp());
  await device.launchApp();
  return device;
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number) {
  await flushPromises();
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}
