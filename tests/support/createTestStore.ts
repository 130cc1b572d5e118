import { createAppStore } from '@/store/createAppStore';
import { startLifecycle } from '@/store/lifecycle/startLifecycle';
import { syncRecords } from '@/store/sync/syncThunks';

import { registerCleanup } from './cleanup';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { TEST_UID } from './testDefaults';
import { flushPromises } from './waitUntil';

/** Starts the real store, with persistence and sync, and completes one sync. */
export async function createTestStore(options: TestOptions & { services?: TestServices } = {}) {
  const services = options.services ?? createTestServices(options);
  const appStore = createAppStore({ services, uid: TEST_UID });
  const { store } = appStore;
  await appStore.load();
  const stopLifecycle = store.dispatch(startLifecycle(TEST_UID));

  async function stopStore() {
    stopLifecycle();
    await appStore.dispose();
  }
  registerCleanup(stopStore);

  await store.dispatch(syncRecords());
  await flushPromises();

  return {
    store,
    services,
    /** Terminates the app and launches it again on the same phone. */
    async restartStore() {
      await stopStore();
      return createTestStore({ services });
    },
  };
}
