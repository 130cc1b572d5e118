import { calculateRetryDelayMs } from '@/store/sync/calculateRetryDelay';

import type { AccountStorage } from './accountStorage';
import type { StorageWrite } from './listStorageWrites';
import { JOURNAL_REMOVAL, orderWrites } from './writeOrder';

export interface WriteQueue {
  /** A later write replaces a queued write to the same key. */
  enqueueWrites(writes: readonly StorageWrite[]): void;
  /** Resolves to true once everything queued so far is stored, or to false after a failure. */
  flushWrites(): Promise<boolean>;
  /** Resolves once the write in progress has settled. Nothing is written afterwards. */
  close(): Promise<void>;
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

  function enqueueWrites(writes: readonly StorageWrite[]): void {
    for (const write of writes) pendingWriteByKey.set(write.key, write);
  }

  async function writePendingValues(): Promise<void> {
    for (const write of orderWrites([...pendingWriteByKey.values()])) {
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
      // Sync continues from memory, so a journal that remained would replay outdated values.
      enqueueWrites([JOURNAL_REMOVAL]);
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
    enqueueWrites,
    flushWrites,

    async close() {
      isClosed = true;
      await lastFlush;
      clearTimeout(retryTimeoutId);
    },
  };
}
