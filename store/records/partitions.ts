import {
  COLLECTION_DEFINITIONS,
  COLLECTION_NAMES,
  type CollectionName,
} from '@/domain/records/collections';
import { getMonth } from '@/domain/time/days';

import type {
  AnyRecord,
  Partition,
  PartitionMap,
  RecordChange,
  RecordsByCollection,
  RecordsState,
} from './recordTypes';

const SINGLE_PARTITION_KEY = 'all';

function getPartitionKey(collection: CollectionName, record: AnyRecord): string {
  const { partitionField } = COLLECTION_DEFINITIONS[collection];
  return partitionField ? getMonth(String(record[partitionField])) : SINGLE_PARTITION_KEY;
}

export function findRecord(partitions: PartitionMap, id: string): AnyRecord | null {
  return (
    Object.values(partitions).findLast((partition) => Object.hasOwn(partition, id))?.[id] ?? null
  );
}

/** Copies each affected partition once, and keeps the reference of every other partition. */
function applyCollectionChanges(
  partitions: PartitionMap,
  changes: readonly RecordChange[],
): PartitionMap {
  const existingEntries = Object.entries(partitions);
  const copies: PartitionMap = {};
  const getCopy = (key: string): Partition => (copies[key] ??= { ...partitions[key] });

  for (const { collection, id, after } of changes) {
    // Termination during a move across months can leave `id` in more than one partition.
    for (const [key, partition] of existingEntries) {
      if (Object.hasOwn(partition, id)) delete getCopy(key)[id];
    }
    if (after) getCopy(getPartitionKey(collection, after))[id] = after;
  }
  return { ...partitions, ...copies };
}

/** `changes` must hold at most one change per record. */
export function applyChanges(state: RecordsState, changes: readonly RecordChange[]): RecordsState {
  if (changes.length === 0) return state;

  const nextState = { ...state };
  for (const collection of new Set(changes.map((change) => change.collection))) {
    const collectionChanges = changes.filter((change) => change.collection === collection);
    nextState[collection] = applyCollectionChanges(state[collection], collectionChanges);
  }
  return nextState;
}

export function buildRecordsState(records: RecordsByCollection = {}): RecordsState {
  const entries = COLLECTION_NAMES.map((collection) => {
    const changes = (records[collection] ?? []).map((record) => ({
      collection,
      id: record.id,
      before: null,
      after: record,
    }));
    return [collection, applyCollectionChanges({}, changes)];
  });
  return Object.fromEntries(entries) as RecordsState;
}
