// Each list keeps its reference while the partitions that it reads are unchanged, so these
// selectors are safe in `useSelector` with any arguments. Lists are shared: copy before sorting.
// They are ordered by the partition field, then `createdAt`, then id, on every device alike.
import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  COLLECTION_DEFINITIONS,
  type CollectionName,
  type RecordOf,
} from '@/domain/records/collections';
import { compareStrings } from '@/domain/text/compareStrings';
import { getMonth } from '@/domain/time/days';
import type { RootState } from '@/store/types';

import { findRecord } from './partitions';
import type { AnyRecord, Partition, PartitionMap } from './recordTypes';

export type PartitionedCollectionName = {
  [Name in CollectionName]: (typeof COLLECTION_DEFINITIONS)[Name]['partitionField'] extends null
    ? never
    : Name;
}[CollectionName];

const DAY_LENGTH = 'YYYY-MM-DD'.length;

const sortPartition = weakMapMemoize(
  (partition: Partition, collection: CollectionName): AnyRecord[] => {
    const dateField = COLLECTION_DEFINITIONS[collection].partitionField ?? 'createdAt';
    return Object.values(partition)
      .map((record) => ({
        record,
        sortKey: [record[dateField], record.createdAt, record.id].join(),
      }))
      .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
      .map(({ record }) => record);
  },
);

const concatenateLists = weakMapMemoize((...lists: AnyRecord[][]): AnyRecord[] => lists.flat());

function listRecords(
  partitions: PartitionMap,
  collection: CollectionName,
  partitionKeys: string[],
): AnyRecord[] {
  return concatenateLists(
    ...partitionKeys.sort().map((key) => sortPartition(partitions[key] ?? {}, collection)),
  );
}

const listAllRecords = weakMapMemoize((partitions: PartitionMap, collection: CollectionName) =>
  listRecords(partitions, collection, Object.keys(partitions)),
);

const listRecordsInMonths = weakMapMemoize(
  (partitions: PartitionMap, collection: CollectionName, firstMonth: string, lastMonth: string) => {
    const months = Object.keys(partitions).filter(
      (month) => month >= firstMonth && month <= lastMonth,
    );
    return listRecords(partitions, collection, months);
  },
);

const filterByRange = weakMapMemoize(
  (records: AnyRecord[], dateField: string, firstDay: string, lastDay: string) =>
    records.filter((record) => {
      // `dateField` holds a month, a day or an instant. A month matches when the range overlaps it.
      const date = String(record[dateField]).slice(0, DAY_LENGTH);
      return date >= firstDay.slice(0, date.length) && date <= lastDay;
    }),
);

const excludeIds = weakMapMemoize((records: AnyRecord[], ids: string[] | undefined) => {
  if (!ids?.length) return records;
  const remainingRecords = records.filter((record) => !ids.includes(record.id));
  return remainingRecords.length === records.length ? records : remainingRecords;
});

/** Also returns a record that is hidden for Undo. */
export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | null {
  return id ? (findRecord(state.records[collection], id) as RecordOf<Name> | null) : null;
}

/** Null while the record is hidden for Undo. */
export function selectVisibleRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string,
): RecordOf<Name> | null {
  return state.hiddenRecords[collection]?.includes(id) ? null : selectRecord(state, collection, id);
}

export function selectRecordsIncludingHidden<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): RecordOf<Name>[] {
  return listAllRecords(state.records[collection], collection) as RecordOf<Name>[];
}

export function selectRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): RecordOf<Name>[] {
  const records = listAllRecords(state.records[collection], collection);
  return excludeIds(records, state.hiddenRecords[collection]) as RecordOf<Name>[];
}

function listRecordsInRange(
  state: RootState,
  collection: PartitionedCollectionName,
  firstDay: string,
  lastDay: string,
): AnyRecord[] {
  const { partitionField } = COLLECTION_DEFINITIONS[collection];
  const monthRecords = listRecordsInMonths(
    state.records[collection],
    collection,
    getMonth(firstDay),
    getMonth(lastDay),
  );
  return filterByRange(monthRecords, partitionField, firstDay, lastDay);
}

/** `firstDay` and `lastDay` are inclusive. Reads only the partitions of their months. */
export function selectRecordsInRange<Name extends PartitionedCollectionName>(
  state: RootState,
  collection: Name,
  firstDay: string,
  lastDay: string,
): RecordOf<Name>[] {
  const records = listRecordsInRange(state, collection, firstDay, lastDay);
  return excludeIds(records, state.hiddenRecords[collection]) as RecordOf<Name>[];
}

export function selectRecordsOnDayIncludingHidden<Name extends PartitionedCollectionName>(
  state: RootState,
  collection: Name,
  day: string,
): RecordOf<Name>[] {
  return listRecordsInRange(state, collection, day, day) as RecordOf<Name>[];
}

export function selectRecordsOnDay<Name extends PartitionedCollectionName>(
  state: RootState,
  collection: Name,
  day: string,
): RecordOf<Name>[] {
  return selectRecordsInRange(state, collection, day, day);
}
