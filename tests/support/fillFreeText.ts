import { z } from 'zod/v3';

import {
  COLLECTION_DEFINITIONS,
  type CollectionName,
  type RecordOf,
} from '@/domain/records/collections';
import { idSchema } from '@/domain/records/fieldSchemas';

type TextFactory = (maxLength: number) => string;

/** A string is free text when it has a length limit, no pattern, and is not an id. */
function getFreeTextLimit(schema: z.ZodTypeAny): number | null {
  const isFreeText =
    schema instanceof z.ZodString &&
    schema !== idSchema &&
    schema.safeParse('Any text, at all.').success;
  return isFreeText ? schema.maxLength : null;
}

function fillValue(schema: z.ZodTypeAny, value: any, createText: TextFactory): unknown {
  if (schema instanceof z.ZodNullable) return fillValue(schema.unwrap(), value, createText);
  if (schema instanceof z.ZodArray) {
    const items = value.length === 0 && getFreeTextLimit(schema.element) ? [''] : value;
    return items.map((item: unknown) => fillValue(schema.element, item, createText));
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.ZodTypeAny>(schema.shape);
    return Object.fromEntries(
      fields.map(([key, field]) => [key, fillValue(field, value[key], createText)]),
    );
  }
  const maxLength = getFreeTextLimit(schema);
  return maxLength === null ? value : createText(maxLength);
}

/** Sets every free-text field of `record`. It reads the schema, so it covers fields added later. */
export function fillFreeText<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  createText: TextFactory,
): RecordOf<Name> {
  return fillValue(COLLECTION_DEFINITIONS[collection].schema, record, createText) as RecordOf<Name>;
}
