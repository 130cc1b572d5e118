import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';
import { batchCommitted, pullCompleted, tombstoneFound } from '@/store/sync/syncActions';

import { recordsEdited } from './recordChanges';
import { listChangedFields, listNonEmptyFields } from './recordFields';
import type { AnyRecord, RecordChange } from './recordTypes';

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

/** The changes to one record that the server has not acknowledged. */
export interface OutboxEntry extends RecordReference {
  /** The whole record, or null for a deletion. */
  record: AnyRecord | null;
  /** The fields whose local value takes precedence over a pulled value. */
  changedFields: string[];
  /** True until the document is known to exist on the server. A creation pushes every field. */
  isCreation: boolean;
  /** Incremented by each edit, so that an acknowledgement can detect an edit during the request. */
  editCount: number;
  isRefused: boolean;
}

export type OutboxState = Record<string, OutboxEntry>;

export function getOutboxKey({ collection, id }: RecordReference): string {
  return `${collection}/${id}`;
}

function listEditedFields({ before, after }: RecordChange): string[] {
  if (!after) return [];
  // Two devices can create the same deterministic id. A field that this device left empty must
  // not erase the other device's note or tick.
  return before ? listChangedFields(before, after) : listNonEmptyFields(after);
}

function buildEntry(change: RecordChange, previous: OutboxEntry | undefined): OutboxEntry {
  return {
    collection: change.collection,
    id: change.id,
    record: change.after,
    changedFields: [...new Set([...(previous?.changedFields ?? []), ...listEditedFields(change)])],
    isCreation: change.before === null || (previous?.isCreation ?? false),
    editCount: (previous?.editCount ?? 0) + 1,
    isRefused: previous?.isRefused ?? false,
  };
}

function acknowledgeEntry(state: OutboxState, sentEntry: OutboxEntry): void {
  const key = getOutboxKey(sentEntry);
  const entry = state[key];
  if (!entry) return;

  if (entry.editCount === sentEntry.editCount) {
    delete state[key];
    return;
  }
  entry.isRefused = false;
  if (entry.record && sentEntry.record) {
    entry.isCreation = false;
    entry.changedFields = listChangedFields(sentEntry.record, entry.record);
  }
}

function applyPulledChange(state: OutboxState, change: RecordChange): void {
  const key = getOutboxKey(change);
  const entry = state[key];
  if (!entry) return;

  if (change.after) {
    entry.record = change.after;
    entry.isCreation = false;
  } else {
    delete state[key];
  }
}

const initialState: OutboxState = {};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryRefused(
      state,
      { payload }: PayloadAction<RecordReference & { isDocumentMissing: boolean }>,
    ) {
      const entry = state[getOutboxKey(payload)];
      if (!entry) return;
      entry.isRefused = true;
      entry.isCreation = payload.isDocumentMissing;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordsEdited, (state, { payload }) => {
        for (const change of payload.changes) {
          const key = getOutboxKey(change);
          state[key] = buildEntry(change, state[key]);
        }
      })
      .addCase(batchCommitted, (state, { payload }) => {
        for (const entry of payload.entries) acknowledgeEntry(state, entry);
      })
      .addMatcher(isAnyOf(pullCompleted, tombstoneFound), (state, { payload }) => {
        for (const change of payload.changes) applyPulledChange(state, change);
      });
  },
});

export const { entryRefused } = outboxSlice.actions;
