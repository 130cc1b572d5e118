import { createAction, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName, RecordOf } from '@/domain/records/collections';
import { pullCompleted, tombstoneFound } from '@/store/sync/syncActions';

import type { RecordChange } from './recordTypes';

export type RecordChangeAction = PayloadAction<{ changes: RecordChange[] }>;

/** A change on this device. Dispatch it only through the thunks of `recordActions`. */
export const recordsEdited = createAction<{ changes: RecordChange[] }>('records/edited');

/** The unsynced changes, applied again at launch in case termination interrupted their write. */
export const outboxReapplied = createAction<{ changes: RecordChange[] }>('records/outboxReapplied');

export const isRecordChangeAction = isAnyOf(
  recordsEdited,
  outboxReapplied,
  pullCompleted,
  tombstoneFound,
);

/** Returns a listener `matcher` for local and pulled changes to any of `collections`. */
export function matchRecordChanges(
  ...collections: CollectionName[]
): (action: unknown) => action is RecordChangeAction {
  return (action): action is RecordChangeAction =>
    isRecordChangeAction(action) &&
    action.payload.changes.some((change) => collections.includes(change.collection));
}

/**
 * Returns the changes that `action` made to `collection`. After an interrupted write a change is
 * reported again, so `before` can equal `after` and a listener must be idempotent.
 */
export function getRecordChanges<Name extends CollectionName>(
  action: unknown,
  collection: Name,
): RecordChange<RecordOf<Name>>[] {
  if (!isRecordChangeAction(action)) return [];
  const changes = action.payload.changes.filter((change) => change.collection === collection);
  return changes as RecordChange<RecordOf<Name>>[];
}
