import { sendWithTimeout } from '@/services/network/sendWithTimeout';
import { MAX_BATCH_RECORD_COUNT, type RemoteWrite } from '@/services/remote/remoteRecordService';
import { entryRefused, getOutboxKey, type OutboxEntry } from '@/store/records/outboxSlice';
import { findRecord } from '@/store/records/partitions';
import { pickFields } from '@/store/records/recordFields';

import { batchCommitted, tombstoneFound } from './syncActions';
import type { SyncContext } from './syncContext';

/** After this many batches lose the race for the next revision, the run fails and backs off. */
const MAX_CONFLICT_COUNT = 5;
/** A batch ends at this JSON length, so that long diaries upload within the request timeout. */
const TARGET_BATCH_LENGTH = 50_000;

function buildWrite({
  collection,
  id,
  record,
  changedFields,
  isCreation,
}: OutboxEntry): RemoteWrite {
  return {
    collection,
    id,
    fields: record && !isCreation ? pickFields(record, changedFields) : record,
  };
}

function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let batchLength = 0;
  for (const entry of entries.slice(0, MAX_BATCH_RECORD_COUNT)) {
    batch.push(entry);
    batchLength += JSON.stringify(buildWrite(entry)).length;
    if (batchLength >= TARGET_BATCH_LENGTH) break;
  }
  return batch;
}

async function pushBatch(
  { uid, remote, signal, dispatch, getState }: SyncContext,
  entries: OutboxEntry[],
  pullRecords: () => Promise<void>,
): Promise<'committed' | 'conflict' | 'refused'> {
  const baseRevision = getState().syncCursor.revision ?? 0;
  const revision = baseRevision + 1;
  const result = await sendWithTimeout(
    () => remote.commitBatch(uid, revision, entries.map(buildWrite)),
    signal,
  );
  if (result === 'committed') {
    dispatch(batchCommitted({ revision, entries }));
    return 'committed';
  }

  // The rules give no reason. If the revision has moved, another batch was committed first.
  await pullRecords();
  return getState().syncCursor.revision === baseRevision ? 'refused' : 'conflict';
}

/** Checks for the two causes that no pull reveals: an old tombstone, and a missing document. */
async function handleFirstRefusal(
  { uid, remote, signal, dispatch, getState }: SyncContext,
  { collection, id }: OutboxEntry,
): Promise<void> {
  const document = await sendWithTimeout(() => remote.getDocument(uid, collection, id), signal);
  if (document?.fields === null) {
    const before = findRecord(getState().records[collection], id);
    dispatch(tombstoneFound({ changes: [{ collection, id, before, after: null }] }));
  } else {
    dispatch(entryRefused({ collection, id, isDocumentMissing: document === null }));
  }
}

/** Pushes until the server has accepted or refused every entry, those added meanwhile included. */
export async function pushOutbox(
  context: SyncContext,
  pullRecords: () => Promise<void>,
): Promise<void> {
  // The entries of a refused batch are sent one at a time, so that an invalid one blocks no other.
  const isolatedKeys = new Set<string>();
  const skippedKeys = new Set<string>();

  function getNextBatch(): OutboxEntry[] {
    const entries = Object.values(context.getState().outbox).filter(
      (entry) => !skippedKeys.has(getOutboxKey(entry)),
    );
    const batchableEntries = entries.filter(
      (entry) => !entry.isRefused && !isolatedKeys.has(getOutboxKey(entry)),
    );
    return batchableEntries.length > 0 ? takeBatch(batchableEntries) : entries.slice(0, 1);
  }

  async function handleRefusal(entries: OutboxEntry[]): Promise<void> {
    const [entry] = entries;
    if (entry && entries.length === 1) {
      skippedKeys.add(getOutboxKey(entry));
      if (!entry.isRefused) await handleFirstRefusal(context, entry);
    } else {
      for (const key of entries.map(getOutboxKey)) isolatedKeys.add(key);
    }
  }

  let conflictCount = 0;
  for (let entries = getNextBatch(); entries.length > 0; entries = getNextBatch()) {
    const result = await pushBatch(context, entries, pullRecords);
    if (result === 'refused') await handleRefusal(entries);
    if (result === 'conflict') conflictCount += 1;
    if (conflictCount > MAX_CONFLICT_COUNT) {
      throw new Error(`conflictCount ${conflictCount} exceeds ${MAX_CONFLICT_COUNT}`);
    }
  }
}
