import { COLLECTION_NAMES } from '@/domain/records/collections';
import { DEVICE_SLICE_NAMES } from '@/store/rootReducer';

import {
  DEVICE_SLICE_PREFIX,
  getPartitionPrefix,
  OUTBOX_PREFIX,
  type PersistedState,
  REQUEST_LOG_PREFIX,
  SYNC_CURSOR_KEY,
} from './storageFormat';

export interface StorageWrite {
  key: string;
  /** Undefined removes `key`. */
  value: unknown;
}

function diffMaps(
  prefix: string,
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): StorageWrite[] {
  if (previous === next) return [];

  const removedKeys = Object.keys(previous).filter((key) => next[key] === undefined);
  const changedKeys = Object.keys(next).filter((key) => previous[key] !== next[key]);
  return [...removedKeys, ...changedKeys].map((key) => ({ key: prefix + key, value: next[key] }));
}

/** Lists the keys whose value changed by reference, so the cost follows the size of the change. */
export function listStorageWrites(previous: PersistedState, next: PersistedState): StorageWrite[] {
  const changedSliceNames = DEVICE_SLICE_NAMES.filter((name) => previous[name] !== next[name]);
  return [
    ...diffMaps(OUTBOX_PREFIX, previous.outbox, next.outbox),
    ...COLLECTION_NAMES.flatMap((collection) =>
      diffMaps(
        getPartitionPrefix(collection),
        previous.records[collection],
        next.records[collection],
      ),
    ),
    ...changedSliceNames.map((name) => ({ key: DEVICE_SLICE_PREFIX + name, value: next[name] })),
    ...diffMaps(REQUEST_LOG_PREFIX, previous.requestLog.entries, next.requestLog.entries),
    ...(previous.syncCursor === next.syncCursor
      ? []
      : [{ key: SYNC_CURSOR_KEY, value: next.syncCursor }]),
  ];
}
