import { z } from 'zod/v3';

import type { StorageWrite } from './listStorageWrites';
import {
  DEVICE_SLICE_PREFIX,
  FORMAT_VERSION_KEY,
  JOURNAL_KEY,
  OUTBOX_PREFIX,
  SYNC_CURSOR_KEY,
} from './storageFormat';

type WriteStage = 'preparation' | 'acknowledgements' | 'localChanges' | 'records' | 'cursor';

export const JOURNAL_REMOVAL: StorageWrite = { key: JOURNAL_KEY, value: undefined };

const journalSchema = z.array(z.object({ key: z.string(), value: z.record(z.unknown()) }));

function getWriteStage({ key, value }: StorageWrite): WriteStage {
  if (key === FORMAT_VERSION_KEY || key === JOURNAL_KEY) return 'preparation';
  // Removals succeed on a full disk, so an acknowledged entry is not pushed again after a restart.
  if (key.startsWith(OUTBOX_PREFIX) && value === undefined) return 'acknowledgements';
  if (key.startsWith(OUTBOX_PREFIX) || key.startsWith(DEVICE_SLICE_PREFIX)) return 'localChanges';
  return key === SYNC_CURSOR_KEY ? 'cursor' : 'records';
}

/** Makes `writes` atomic: once the journal is stored, launch completes any that were interrupted. */
function addJournal(writes: StorageWrite[]): StorageWrite[] {
  if (writes.length <= 1) return writes;
  return [{ key: JOURNAL_KEY, value: writes }, ...writes, JOURNAL_REMOVAL];
}

/**
 * This order makes termination between any two writes safe. The outbox restores a local change
 * whose partition was not written, and an old cursor repeats a pull whose partitions were not.
 */
export function orderWrites(writes: readonly StorageWrite[]): StorageWrite[] {
  const listWrites = (stage: WriteStage): StorageWrite[] =>
    writes.filter((write) => getWriteStage(write) === stage);

  return [
    ...listWrites('preparation'),
    ...listWrites('acknowledgements'),
    ...addJournal(listWrites('localChanges')),
    ...listWrites('records'),
    ...listWrites('cursor'),
  ];
}

/** Returns the writes that termination interrupted. A missing or corrupt journal holds none. */
export function parseJournal(json = '[]'): StorageWrite[] {
  try {
    return journalSchema.parse(JSON.parse(json));
  } catch {
    return [];
  }
}
