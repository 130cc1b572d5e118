import type { Services } from '@/services/services';

import { type AppStore, configureAppStore } from './configureAppStore';
import { createPersistence, type Persistence } from './persistence/createPersistence';
import { createSyncEngine, type SyncEngine } from './sync/createSyncEngine';

/**
 * Creates the persisted, synced store of the account `uid`. Call `load`, and dispatch
 * `startLifecycle` once it resolves to `loaded`.
 */
export function createAppStore({ services, uid }: { services: Services; uid: string }): AppStore {
  const persistence: Persistence = createPersistence(services.storage, uid, () => store);
  const { store, clearListeners } = configureAppStore(persistence.reducer, {
    ...services,
    runSync: () => syncEngine.runSync(),
    flushWrites: persistence.flushWrites,
  });
  const syncEngine: SyncEngine = createSyncEngine({ uid, services, store });

  return {
    store,
    load: persistence.load,
    flushWrites: persistence.flushWrites,
    async dispose() {
      syncEngine.dispose();
      clearListeners();
      await persistence.dispose();
    },
  };
}
