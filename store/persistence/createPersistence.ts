import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { StorageService } from '@/services/storage/storageService';
import type { ReduxStore } from '@/store/configureAppStore';
import { reapplyOutbox } from '@/store/records/recordActions';
import { rootReducer } from '@/store/rootReducer';
import type { RootState } from '@/store/types';

import { createAccountStorage } from './accountStorage';
import { createStorageAdapter } from './storageAdapter';
import { PERSISTED_SLICE_NAMES } from './storageFormat';
import { loadSettled, type LoadStatus, writeFailureChanged } from './storageStatusSlice';
import { createWriteQueue } from './writeQueue';

export interface Persistence {
  reducer: Reducer<RootState>;
  load(): Promise<LoadStatus>;
  flushWrites(): Promise<boolean>;
  dispose(): Promise<void>;
}

/** `getStore` returns the store that the caller creates from `reducer`. */
export function createPersistence(
  storage: StorageService,
  uid: string,
  getStore: () => ReduxStore,
): Persistence {
  const accountStorage = createAccountStorage(storage, uid);
  const writeQueue = createWriteQueue(accountStorage, (hasWriteFailed) => {
    getStore().dispatch(writeFailureChanged({ hasWriteFailed }));
  });
  const adapter = createStorageAdapter(accountStorage, writeQueue);

  // The types of redux-persist omit its `deserialize` option.
  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: uid,
    storage: adapter,
    whitelist: [...PERSISTED_SLICE_NAMES],
    serialize: false,
    deserialize: false,
    // With a timeout, a slow rehydration ends by writing the initial state over the stored state.
    timeout: 0,
  };

  let persistor: Persistor | null = null;
  let activeLoad: Promise<LoadStatus> | null = null;

  async function loadAndRehydrate(): Promise<LoadStatus> {
    const store = getStore();
    const loadStatus = await adapter.loadState(store.getState());
    if (loadStatus === 'loaded') {
      await new Promise<void>((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
      store.dispatch(reapplyOutbox());
    } else {
      activeLoad = null;
    }
    store.dispatch(loadSettled(loadStatus));
    return loadStatus;
  }

  async function flushWrites(): Promise<boolean> {
    if (!persistor) return false;
    // `persistor.flush()` hands the state to the adapter, but resolves even when a write fails.
    await persistor.flush();
    return writeQueue.flushWrites();
  }

  return {
    // The cast hides `_persist`, which only redux-persist reads.
    reducer: persistReducer(config, rootReducer) as unknown as Reducer<RootState>,
    load: () => (activeLoad ??= loadAndRehydrate()),
    flushWrites,

    async dispose() {
      await activeLoad;
      persistor?.pause();
      await flushWrites();
      await writeQueue.close();
    },
  };
}
