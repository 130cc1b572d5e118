import type { Storage } from 'redux-persist';

import type { AccountStorage } from './accountStorage';
import { listStorageWrites } from './listStorageWrites';
import { parseStoredState } from './parseStoredState';
import { repairStoredState } from './repairStoredState';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  JOURNAL_KEY,
  type PersistedState,
} from './storageFormat';
import type { LoadStatus } from './storageStatusSlice';
import { parseJournal } from './writeOrder';
import type { WriteQueue } from './writeQueue';

export interface StorageAdapter extends Storage {
  /**
   * Start redux-persist only after this resolves to `loaded`. It treats a failed `getItem` as an
   * empty store, and would overwrite the stored state.
   */
  loadState(defaults: PersistedState): Promise<LoadStatus>;
}

/** Presents many storage keys to redux-persist as one unserialised item. */
export function createStorageAdapter(
  storage: AccountStorage,
  writeQueue: WriteQueue,
): StorageAdapter {
  let latestState: PersistedState | null = null;

  async function readState(defaults: PersistedState): Promise<LoadStatus> {
    const valueByKey = await storage.readValues();
    const storedVersion = Number(valueByKey.get(FORMAT_VERSION_KEY));
    if (storedVersion > FORMAT_VERSION) return 'newer_version';

    const interruptedWrites = parseJournal(valueByKey.get(JOURNAL_KEY));
    for (const { key, value } of interruptedWrites) valueByKey.set(key, JSON.stringify(value));

    const { state, corruptValueByKey } = parseStoredState(valueByKey, defaults);
    latestState = await repairStoredState(storage, state, corruptValueByKey);
    if (storedVersion !== FORMAT_VERSION) {
      writeQueue.enqueueWrites([{ key: FORMAT_VERSION_KEY, value: FORMAT_VERSION }]);
    }
    if (interruptedWrites.length > 0) {
      writeQueue.enqueueWrites(interruptedWrites);
      await writeQueue.flushWrites();
    }
    return 'loaded';
  }

  return {
    loadState: (defaults) => readState(defaults).catch(() => 'failed'),

    getItem: () => Promise.resolve(latestState),

    async setItem(_key, state: PersistedState) {
      if (!latestState) throw new Error('setItem was called before loadState succeeded');

      writeQueue.enqueueWrites(listStorageWrites(latestState, state));
      // redux-persist mutates `state` and passes the same object again.
      latestState = { ...state };
      await writeQueue.flushWrites();
    },

    removeItem: () => Promise.reject(new Error('purge is unsupported: call eraseLocalData')),
  };
}
