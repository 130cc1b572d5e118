import type { Services } from '@/services/services';
import type { SyncResult } from '@/store/storeServices';

import { calculateRetryDelayMs } from './calculateRetryDelay';
import { createPuller } from './createPuller';
import { pushOutbox } from './pushOutbox';
import type { SyncContext } from './syncContext';
import { selectIsSyncEnabled, selectRefusedCount } from './syncSelectors';
import { syncFailed, syncStarted, syncSucceeded } from './syncStatusSlice';

export interface SyncEngine {
  runSync(): Promise<SyncResult>;
  /** Ends the current run at its next request, and starts no other. */
  dispose(): void;
}

interface SyncEngineOptions {
  uid: string;
  services: Pick<Services, 'remoteRecords' | 'clock'>;
  store: Pick<SyncContext, 'dispatch' | 'getState'>;
}

/** Runs one sync at a time, and retries with backoff after a failure or a refusal. */
export function createSyncEngine({
  uid,
  services,
  store: { dispatch, getState },
}: SyncEngineOptions): SyncEngine {
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = { uid, remote: services.remoteRecords, signal, dispatch, getState };

  let activeRun: Promise<SyncResult> | null = null;
  let failureCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  // A caller that arrives during a pull shares it. One that arrives later needs another run.
  let isPullRequested = false;

  const pullRecords = createPuller(context, () => {
    isPullRequested = false;
  });

  async function pullAndPush(): Promise<SyncResult> {
    if (!getState().lifecycle.isOnline) return 'offline';

    dispatch(syncStarted());
    try {
      await pullRecords();
      await pushOutbox(context, pullRecords);
      dispatch(syncSucceeded({ completedAt: services.clock.getNow().toISOString() }));
      return 'synced';
    } catch {
      // The outbox keeps every entry, and `syncStatus` shows the failure.
      if (!signal.aborted) dispatch(syncFailed());
      return 'failed';
    }
  }

  function scheduleRetry(result: SyncResult): void {
    // Offline needs no timer, because reconnecting starts a run.
    const isRetryRequired =
      result === 'failed' || (result === 'synced' && selectRefusedCount(getState()) > 0);
    failureCount = isRetryRequired ? failureCount + 1 : 0;
    if (isRetryRequired && !signal.aborted) {
      retryTimeoutId = setTimeout(() => void runSync(), calculateRetryDelayMs(failureCount));
    }
  }

  async function runUntilIdle(): Promise<SyncResult> {
    let result = await pullAndPush();
    while (result === 'synced' && isPullRequested) result = await pullAndPush();

    activeRun = null;
    scheduleRetry(result);
    return result;
  }

  function runSync(): Promise<SyncResult> {
    if (signal.aborted || !selectIsSyncEnabled(getState())) return Promise.resolve('failed');

    clearTimeout(retryTimeoutId);
    isPullRequested = true;
    // Deferred, so that `activeRun` is assigned before the run can finish or a listener re-enters.
    activeRun ??= Promise.resolve().then(runUntilIdle);
    return activeRun;
  }

  return {
    runSync,
    dispose() {
      abortController.abort();
      clearTimeout(retryTimeoutId);
    },
  };
}
