import { COLLECTION_DEFINITIONS, type CollectionName } from '@/domain/records/collections';
import type { RemoteDocument } from '@/services/remote/remoteRecordService';
import { getOutboxKey, type OutboxEntry } from '@/store/records/outboxSlice';
import { findRecord } from '@/store/records/partitions';
import { pickFields } from '@/store/records/recordFields';
import type { AnyRecord, RecordChange } from '@/store/records/recordTypes';
import type { RootState } from '@/store/types';

interface MergeResult {
  changes: RecordChange[];
  /** The revision before the first document that failed its schema, or null if none did. */
  gapRevision: number | null;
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
  documents: readonly RemoteDocument[],
): MergeResult {
  const schema = COLLECTION_DEFINITIONS[collection].schema.nullable();
  const latestDocumentById = new Map(documents.map((document) => [document.id, document]));
  const result: MergeResult = { changes: [], gapRevision: null };

  for (const { id, revision, fields } of latestDocumentById.values()) {
    const entry = state.outbox[getOutboxKey({ collection, id })];
    // A pending deletion wins over a pulled edit, and still has to be pushed.
    if (fields && entry?.record === null) continue;

    const parsed = schema.safeParse(fields);
    if (parsed.success) {
      const before = findRecord(state.records[collection], id);
      const after = parsed.data && mergeRecord(parsed.data, entry);
      result.changes.push({ collection, id, before, after });
    } else {
      result.gapRevision = Math.min(result.gapRevision ?? Infinity, revision - 1);
    }
  }
  return result;
}
