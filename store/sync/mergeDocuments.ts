import { COLLECTION_DEFINITIONS, type CollectionName } from '@/domain/records/collections';
import type { RemoteDocument } from '@/services/remote/remoteRecordService';
import { getOutboxKey, type OutboxEntry } from '@/store/records/outboxSlice';
import { findRecord } from '@/store/records/partitions';
import { pickFields } from '@/store/records/recordFields';
import type { AnyRecord, RecordChange } from '@/store/records/recordTypes';
import type { RootState } from '@/store/types';

export interface ParsedDocument extends Pick<RemoteDocument, 'id' | 'revision'> {
  /** Null for a tombstone, and `invalid` for a document that fails its schema. */
  record: AnyRecord | null | 'invalid';
}

interface MergeResult {
  changes: RecordChange[];
  /** The revision before the first invalid document, or null if there is none. */
  gapRevision: number | null;
}

export function parseDocument(
  collection: CollectionName,
  { id, revision, fields }: RemoteDocument,
): ParsedDocument {
  if (fields === null) return { id, revision, record: null };
  const { data } = COLLECTION_DEFINITIONS[collection].schema.safeParse(fields);
  return { id, revision, record: data ?? 'invalid' };
}

/** Each field with a pending change keeps its local value. */
function mergeRecord(pulledRecord: AnyRecord, entry: OutboxEntry | undefined): AnyRecord {
  return entry?.record
    ? { ...pulledRecord, ...pickFields(entry.record, entry.changedFields) }
    : pulledRecord;
}

/** `documents` must be in revision order. One that changed during the download appears twice. */
export function mergeDocuments(
  state: RootState,
  collection: CollectionName,
  documents: readonly ParsedDocument[],
): MergeResult {
  const latestDocumentById = new Map(documents.map((document) => [document.id, document]));
  const result: MergeResult = { changes: [], gapRevision: null };

  for (const { id, revision, record } of latestDocumentById.values()) {
    const entry = state.outbox[getOutboxKey({ collection, id })];
    // A pending deletion wins over a pulled edit, and still has to be pushed.
    if (record !== null && entry?.record === null) continue;

    if (record === 'invalid') {
      result.gapRevision = Math.min(result.gapRevision ?? Infinity, revision - 1);
    } else {
      const before = findRecord(state.records[collection], id);
      result.changes.push({ collection, id, before, after: record && mergeRecord(record, entry) });
    }
  }
  return result;
}
