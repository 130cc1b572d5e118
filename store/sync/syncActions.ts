import { createAction } from '@reduxjs/toolkit';

import type { RevisionByCollection } from '@/services/remote/remoteRecordService';
import type { OutboxEntry } from '@/store/records/outboxSlice';
import type { RecordChange } from '@/store/records/recordTypes';

export interface PullResult {
  /** The account's revision when the pull started. */
  revision: number;
  /** Already merged with the pending local changes. */
  changes: RecordChange[];
  /** See `SyncCursor`. */
  gapRevisionByCollection: RevisionByCollection;
}

/**
 * Follows every successful pull, also one without changes. It applies all collections at once, so
 * no listener or screen sees a partial pull.
 */
export const pullCompleted = createAction<PullResult>('sync/pullCompleted');

/** The server accepted `entries` as `revision`. */
export const batchCommitted = createAction<{ revision: number; entries: OutboxEntry[] }>(
  'sync/batchCommitted',
);

/** The server refused a record because its id was deleted earlier. */
export const tombstoneFound = createAction<{ changes: RecordChange[] }>('sync/tombstoneFound');
