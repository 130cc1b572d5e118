import type { CollectionName, RecordOf } from '@/domain/records/collections';

/** A record of any collection, for the code that stores and syncs all collections alike. */
export interface AnyRecord {
  id: string;
  [field: string]: unknown;
}

export type RecordsByCollection = { [Name in CollectionName]?: readonly RecordOf<Name>[] };

/** `before` is null for a creation, and `after` is null for a deletion. */
export interface RecordChange<Value = AnyRecord> {
  collection: CollectionName;
  id: string;
  before: Value | null;
  after: Value | null;
}

/** Records by id. */
export type Partition = Record<string, AnyRecord>;

/** Partitions by `YYYY-MM`. A collection without a `partitionField` has a single partition. */
export type PartitionMap = Record<string, Partition>;

export type RecordsState = Record<CollectionName, PartitionMap>;
