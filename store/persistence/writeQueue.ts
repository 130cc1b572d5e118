import { calculateRetryDelayMs } from '@/store/sync/calculateRetryDelay';

import type { AccountStorage } from './accountStorage';
import type { StorageWrite } from './listStorageWrites';
import { FORMAT_VERSION_KEY, OUTBOX_PREFIX, SYNC_CURSOR_KEY } from './storageFormat';

export interface WriteQueue {
  /** A later write replaces a queued write to the same key. */
  enqueueWrites(writes: readonly StorageWrite[]): void;
  /** Resolves to true once everything queued so far is stored, or to false after a failure. */
  flushWrites(): Promise<boolean>;
  /** Resolves once the write in progress has settled. Nothing is written afterwards. */
  close(): Promise<void>;
}

/**
 * This order makes termination between any two writes safe. The outbox restores a local change
 * whose partition was not written, and an old cursor repeats a pull whose partitions were not.
 */
function getWriteRank({ key, value }: StorageWrite): number {
  if (key === FORMAT_VERSION_KEY) return 0;
  // Removals succeed on a full disk, so an acknowledged entry is not pushed again after a restart.
  if (key.startsWith(OUTBOX_PREFIX)) return value === undefined ? 1 : 2;
  return key === SYNC_CURSOR_KEY ? 4 : 3;
}

/** Writes one key at a time, stops at the first failure, and retries with backoff. */
export function createWriteQueue(
  storage: AccountStorage,
  onFailureChange: (hasWriteFailed: boolean) => void,
): WriteQueue {
  const pendingWriteByKey = new Map<string, StorageWrite>();
  let lastFlush = Promise.resolve(true);
  let failureCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function writePendingValues(): Promise<void> {
    const writes = [...pendingWriteByKey.values()].sort(
      (left, right) => getWriteRank(left) - getWriteRank(right),
    );
    for (const write of writes) {
      if (write.value === undefined) await storage.removeValue(write.key);
      else await storage.writeValue(write.key, JSON.stringify(write.value));

      if (pendingWriteByKey.get(write.key) === write) pendingWriteByKey.delete(write.key);
    }
  }

  async function attemptFlush(): Promise<boolean> {
    if (isClosed) return false;

    clearTimeout(retryTimeoutId);
    try {
      await writePendingValues();
      if (failureCount > 0) onFailureChange(false);
      failureCount = 0;
      return true;
    } catch {
      failureCount += 1;
      retryTimeoutId = setTimeout(() => void flushWrites(), calculateRetryDelayMs(failureCount));
      onFailureChange(true);
      return false;
    }
  }

  function flushWrites(): Promise<boolean> {
    lastFlush = lastFlush.then(attemptFlush);
    return lastFlush;
  }

  return {
    flushWrites,

    enqueueWrites(writes) {
      for (const write of writes) pendingWriteByKey.set(write.key, write);
    },

    async close() {
      isClosed = true;
      await lastFlush;
      clearTimeout(retryTimeoutId);
    },
  };
}
