import type { Reducer } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { type AppStore, configureAppStore } from './configureAppStore';
import { loadSettled } from './persistence/storageStatusSlice';
import { buildRecordsState } from './records/partitions';
import type { RecordsByCollection } from './records/recordTypes';
import { rootReducer } from './rootReducer';
import type { SyncResult } from './storeServices';
import { batchCommitted, pullCompleted } from './sync/syncActions';
import type { RootState } from './types';

/** Creates a store that holds `records`, and uses neither storage nor the network. */
export function createMemoryStore({
  services,
  records,
}: {
  services: Services;
  records: RecordsByCollection;
}): AppStore {
  const initialState: RootState = {
    ...rootReducer(undefined, loadSettled('loaded')),
    records: buildRecordsState(records),
    syncCursor: { revision: 0, gapRevisionByCollection: {} },
  };
  const reducer: Reducer<RootState> = (state = initialState, action) => rootReducer(state, action);

  // Acts as a server that has nothing new and accepts everything, so features need no demo branch.
  async function runSync(): Promise<SyncResult> {
    await Promise.resolve();
    store.dispatch(pullCompleted({ revision: 0, changes: [], gapRevisionByCollection: {} }));
    store.dispatch(
      batchCommitted({ revision: 0, entries: Object.values(store.getState().outbox) }),
    );
    return 'synced';
  }

  const flushWrites = (): Promise<boolean> => Promise.resolve(true);
  const { store, clearListeners } = configureAppStore(reducer, {
    ...services,
    runSync,
    flushWrites,
  });

  return {
    store,
    load: () => Promise.resolve('loaded'),
    flushWrites,
    dispose: async () => clearListeners(),
  };
}
