import type { SyncResult } from '@/store/storeServices';
import type { AppThunk } from '@/store/types';

/**
 * Pulls, then pushes. Concurrent calls share one run, and `pullCompleted` follows every call that
 * resolves to `synced`. Never rejects: a failed run is retried with backoff.
 */
export function syncRecords(): AppThunk<Promise<SyncResult>> {
  return (_dispatch, _getState, { runSync }) => runSync();
}
