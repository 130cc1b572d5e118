import { isPlainObject } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';
import { countSchema } from '@/domain/records/fieldSchemas';
import type { OutboxEntry } from '@/store/records/outboxSlice';
import type { AnyRecord, Partition } from '@/store/records/recordTypes';
import { DEVICE_SLICE_NAMES } from '@/store/rootReducer';

import {
  DEVICE_SLICE_PREFIX,
  getPartitionPrefix,
  OUTBOX_PREFIX,
  type PersistedState,
  REQUEST_LOG_PREFIX,
  SYNC_CURSOR_KEY,
} from './storageFormat';

type RequestLogEntry = PersistedState['requestLog']['entries'][string];

// Records were validated before they were stored. Validating each again would slow every launch.
const partitionSchema = z.custom<Partition>(isPlainObject);
const requestLogEntrySchema = z.custom<RequestLogEntry>(isPlainObject);
const deviceSliceSchema = z.custom<object>(isPlainObject);

const outboxEntrySchema: z.ZodType<OutboxEntry> = z.object({
  collection: z.custom<CollectionName>((value) => COLLECTION_NAMES.includes(value)),
  id: z.string(),
  record: z.custom<AnyRecord>(isPlainObject).nullable(),
  changedFields: z.array(z.string()),
  isCreation: z.boolean(),
  editCount: countSchema,
  isRefused: z.boolean(),
});

const syncCursorSchema = z.object({
  revision: countSchema.nullable(),
  gapRevisionByCollection: z.record(countSchema),
});

interface ParseResult {
  state: PersistedState;
  /** The values that failed to parse. `state` omits them. */
  corruptValueByKey: Map<string, string>;
}

export function parseStoredState(
  valueByKey: ReadonlyMap<string, string>,
  defaults: PersistedState,
): ParseResult {
  const keys = [...valueByKey.keys()];
  const corruptValueByKey = new Map<string, string>();

  function parseValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const json = valueByKey.get(key);
    if (json === undefined) return undefined;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      corruptValueByKey.set(key, json);
      return undefined;
    }
  }

  function parseMap<Value>(prefix: string, schema: z.ZodType<Value>): Record<string, Value> {
    const map: Record<string, Value> = {};
    for (const key of keys) {
      const value = key.startsWith(prefix) ? parseValue(key, schema) : undefined;
      if (value !== undefined) map[key.slice(prefix.length)] = value;
    }
    return map;
  }

  const records = { ...defaults.records };
  for (const collection of COLLECTION_NAMES) {
    records[collection] = parseMap(getPartitionPrefix(collection), partitionSchema);
  }
  // Merging gives a field that a later release added its default value.
  const deviceSlices = DEVICE_SLICE_NAMES.map(
    (name) =>
      [
        name,
        { ...defaults[name], ...parseValue(DEVICE_SLICE_PREFIX + name, deviceSliceSchema) },
      ] as const,
  );

  const state = {
    ...defaults,
    ...Object.fromEntries(deviceSlices),
    records,
    outbox: parseMap(OUTBOX_PREFIX, outboxEntrySchema),
    requestLog: { entries: parseMap(REQUEST_LOG_PREFIX, requestLogEntrySchema) },
    syncCursor: parseValue(SYNC_CURSOR_KEY, syncCursorSchema) ?? defaults.syncCursor,
  };
  return { state, corruptValueByKey };
}
