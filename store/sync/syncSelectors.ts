import { createSelector } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';
import { selectIsDeletionRequested } from '@/store/account/accountSlice';
import { getOutboxKey } from '@/store/records/outboxSlice';
import type { RootState } from '@/store/types';

const selectOutboxEntries = createSelector([(state: RootState) => state.outbox], (outbox) =>
  Object.values(outbox),
);

/** The number of records with changes that exist only on this device. */
export function selectUnsyncedCount(state: RootState): number {
  return selectOutboxEntries(state).length;
}

export const selectRefusedCount = createSelector(
  [selectOutboxEntries],
  (entries) => entries.filter((entry) => entry.isRefused).length,
);

export function selectIsSyncEnabled(state: RootState): boolean {
  return state.storageStatus.loadStatus === 'loaded' && !selectIsDeletionRequested(state);
}

/** Until this is true, an empty collection does not mean that the account has no such records. */
export function selectHasCompletedFirstPull(state: RootState): boolean {
  return state.syncCursor.revision !== null;
}

/** `pending` is reported only offline or after a failure, so that a marker never flickers. */
export function selectRecordSyncState(
  state: RootState,
  collection: CollectionName,
  id: string,
): 'refused' | 'pending' | null {
  const entry = state.outbox[getOutboxKey({ collection, id })];
  if (!entry) return null;
  if (entry.isRefused) return 'refused';
  return !state.lifecycle.isOnline || state.syncStatus.hasLastRunFailed ? 'pending' : null;
}

/** The most serious problem that puts a change at risk or delays it. */
export function selectSyncNotice(
  state: RootState,
): 'write_failed' | 'offline' | 'refused' | 'unreachable' | null {
  if (state.storageStatus.hasWriteFailed) return 'write_failed';
  if (!state.lifecycle.isOnline) return 'offline';
  if (selectRefusedCount(state) > 0) return 'refused';
  return state.syncStatus.hasLastRunFailed && selectUnsyncedCount(state) > 0 ? 'unreachable' : null;
}

export function selectSyncSummary(
  state: RootState,
): 'running' | 'refused' | 'pending' | 'offline' | 'failed' | 'unreadable' | 'synced' {
  if (state.syncStatus.isRunning) return 'running';
  if (selectRefusedCount(state) > 0) return 'refused';
  if (selectUnsyncedCount(state) > 0) return 'pending';
  if (!state.lifecycle.isOnline) return 'offline';
  if (state.syncStatus.hasLastRunFailed) return 'failed';
  return Object.keys(state.syncCursor.gapRevisionByCollection).length > 0 ? 'unreadable' : 'synced';
}
