import {
  COLLECTION_DEFINITIONS,
  type CollectionName,
  type RecordOf,
} from '@/domain/records/collections';
import type { AppThunk } from '@/store/types';

import { findRecord } from './partitions';
import { outboxReapplied, recordsEdited } from './recordChanges';
import { listChangedFields } from './recordFields';
import type { AnyRecord } from './recordTypes';

/**
 * Trims text and strips unknown fields, as a pull does. An invalid record is kept as it is: the
 * server refuses it and it shows as "Not synced", whereas throwing would lose the user's text.
 */
function normalizeRecord(collection: CollectionName, record: AnyRecord): AnyRecord {
  return COLLECTION_DEFINITIONS[collection].schema.safeParse(record).data ?? record;
}

function writeRecord(collection: CollectionName, record: AnyRecord): AppThunk {
  return (dispatch, getState) => {
    const before = findRecord(getState().records[collection], record.id);
    const after = normalizeRecord(collection, record);
    if (before && listChangedFields(before, after).length === 0) return;

    dispatch(recordsEdited({ changes: [{ collection, id: record.id, before, after }] }));
  };
}

/** Edits the existing record when `record.id` is already in use. */
export function createRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): AppThunk {
  return writeRecord(collection, record);
}

/** Ignores undefined and unchanged values in `editedFields`, and a record that no longer exists. */
export function saveRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  editedFields: Partial<Omit<RecordOf<Name>, 'id'>>,
): AppThunk {
  return (dispatch, getState) => {
    const record = findRecord(getState().records[collection], id);
    if (!record) return;

    const definedEntries = Object.entries(editedFields).filter(([, value]) => value !== undefined);
    dispatch(writeRecord(collection, { ...record, ...Object.fromEntries(definedEntries), id }));
  };
}

/** A deletion is final on every device, so `id` must never be used again. */
export function deleteRecord(collection: CollectionName, id: string): AppThunk {
  return (dispatch, getState) => {
    const before = findRecord(getState().records[collection], id);
    if (before) dispatch(recordsEdited({ changes: [{ collection, id, before, after: null }] }));
  };
}

export function reapplyOutbox(): AppThunk {
  return (dispatch, getState) => {
    const { outbox, records } = getState();
    const changes = Object.values(outbox).map(({ collection, id, record }) => ({
      collection,
      id,
      before: findRecord(records[collection], id),
      after: record,
    }));
    if (changes.length > 0) dispatch(outboxReapplied({ changes }));
  };
}
