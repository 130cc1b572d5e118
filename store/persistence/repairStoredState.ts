import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';
import { getOutboxKey, type OutboxEntry } from '@/store/records/outboxSlice';
import { findRecord } from '@/store/records/partitions';
import type { SyncCursor } from '@/store/sync/syncCursorSlice';

import type { AccountStorage } from './accountStorage';
import {
  CORRUPT_PREFIX,
  OUTBOX_PREFIX,
  type PersistedState,
  SYNC_CURSOR_KEY,
} from './storageFormat';

/** Reads the collection from `records/{collection}/{month}` or `outbox/{collection}/{id}`. */
function findCollection(key: string): CollectionName | undefined {
  const [, name, lastSegment] = key.split('/');
  return lastSegment === undefined
    ? undefined
    : COLLECTION_NAMES.find((collection) => collection === name);
}

function rewindCursor(cursor: SyncCursor, corruptKeys: readonly string[]): SyncCursor {
  if (corruptKeys.includes(SYNC_CURSOR_KEY)) return { revision: 0, gapRevisionByCollection: {} };

  const gapRevisionByCollection = { ...cursor.gapRevisionByCollection };
  for (const collection of corruptKeys.map(findCollection)) {
    if (collection) gapRevisionByCollection[collection] = 0;
  }
  return { ...cursor, gapRevisionByCollection };
}

/** The partition holds a second copy of the unsynced record, so all its fields are queued again. */
function rebuildOutboxEntry(key: string, state: PersistedState): OutboxEntry | null {
  const collection = findCollection(key);
  if (!collection || !key.startsWith(OUTBOX_PREFIX)) return null;

  const record = findRecord(state.records[collection], key.slice(key.lastIndexOf('/') + 1));
  return (
    record && {
      collection,
      id: record.id,
      record,
      changedFields: Object.keys(record),
      isCreation: true,
      editCount: 1,
      isRefused: false,
    }
  );
}

/**
 * Moves each corrupt value under `CORRUPT_PREFIX`, and makes the next pull download its collection.
 * The corrupt key is replaced last, so an interrupted repair runs again at the next launch.
 */
export async function repairStoredState(
  storage: AccountStorage,
  state: PersistedState,
  corruptValueByKey: ReadonlyMap<string, string>,
): Promise<PersistedState> {
  if (corruptValueByKey.size === 0) return state;

  const syncCursor = rewindCursor(state.syncCursor, [...corruptValueByKey.keys()]);
  await storage.writeValue(SYNC_CURSOR_KEY, JSON.stringify(syncCursor));

  const outbox = { ...state.outbox };
  for (const [key, value] of corruptValueByKey) {
    await storage.writeValue(CORRUPT_PREFIX + key, value);

    const entry = rebuildOutboxEntry(key, state);
    if (entry) {
      outbox[getOutboxKey(entry)] = entry;
      await storage.writeValue(key, JSON.stringify(entry));
    } else if (key !== SYNC_CURSOR_KEY) {
      await storage.removeValue(key);
    }
  }
  return { ...state, outbox, syncCursor };
}
