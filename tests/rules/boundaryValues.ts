import { z } from 'zod/v3';

import { COLLECTION_DEFINITIONS, type CollectionName } from '@/domain/records/collections';
import type { AnyRecord } from '@/store/records/recordTypes';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

function buildLargestValue(schema: z.ZodTypeAny, sample: unknown, character: string): unknown {
  if (schema instanceof z.ZodNullable) return buildLargestValue(schema.unwrap(), sample, character);
  if (schema instanceof z.ZodNumber) return schema.maxValue ?? schema.minValue;
  if (schema instanceof z.ZodEnum) return schema.options.at(-1);
  if (schema instanceof z.ZodBoolean) return true;
  if (schema instanceof z.ZodArray) {
    const length = (schema._def.exactLength ?? schema._def.maxLength)?.value ?? 0;
    return Array.from({ length }, () => buildLargestValue(schema.element, undefined, character));
  }
  if (schema instanceof z.ZodObject) {
    const entries = Object.entries<z.ZodTypeAny>(schema.shape).map(([field, fieldSchema]) => [
      field,
      buildLargestValue(fieldSchema, (sample as AnyRecord | undefined)?.[field], character),
    ]);
    return Object.fromEntries(entries);
  }
  if (schema instanceof z.ZodString && schema.maxLength !== null) {
    return character.repeat(schema.maxLength / character.length);
  }
  return [sample, TEST_TODAY, TEST_NOW].find((value) => schema.safeParse(value).success);
}

/** Returns a valid record with no null, and with every text and list at its limit. */
export function buildLargestRecord(
  collection: CollectionName,
  id: string,
  character: string,
): AnyRecord {
  const { schema } = COLLECTION_DEFINITIONS[collection];
  return { ...schema.parse(buildLargestValue(schema, SAMPLE_RECORDS[collection], character)), id };
}

function listOutOfRangeValues(schema: z.ZodTypeAny): unknown[] {
  if (schema instanceof z.ZodNullable) return listOutOfRangeValues(schema.unwrap());
  if (schema instanceof z.ZodString) return ['', 'x'.repeat((schema.maxLength ?? 0) + 1)];
  if (schema instanceof z.ZodNumber) {
    const minValue = schema.minValue ?? 0;
    return [minValue - 1, minValue + 0.5, (schema.maxValue ?? 0) + 1];
  }
  if (schema instanceof z.ZodArray) {
    const items = buildLargestValue(schema, undefined, 'x') as unknown[];
    const oversizedItems = items.map((item) => (typeof item === 'string' ? `${item}x` : item));
    return [[...items, items[0]], oversizedItems];
  }
  return ['unknown'];
}

/** Returns values that `schema` rejects: a wrong type, null, and one step beyond each limit. */
export function listInvalidValues(schema: z.ZodTypeAny): unknown[] {
  return [{ nested: true }, null, ...listOutOfRangeValues(schema)].filter(
    (value) => !schema.safeParse(value).success,
  );
}
