import { z } from 'zod/v3';

import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { COLLECTION_DEFINITIONS, COLLECTION_NAMES } from '@/domain/records/collections';

export const INDEXES_PATH = 'firestore.indexes.json';

const SERVER_FIELD_OVERRIDES = [
  { collectionGroup: 'deletedAccounts', fieldPath: 'expiresAt', ttl: true, indexes: [] },
  // The operator lists the reports of all users, newest first.
  {
    collectionGroup: 'replyReports',
    fieldPath: 'createdAt',
    indexes: [{ order: 'DESCENDING', queryScope: 'COLLECTION_GROUP' }],
  },
];

function isTextOrList(schema: z.ZodTypeAny): boolean {
  if (schema instanceof z.ZodNullable) return isTextOrList(schema.unwrap());
  if (schema instanceof z.ZodString) return (schema.maxLength ?? 0) >= MAX_TITLE_LENGTH;
  return schema instanceof z.ZodArray;
}

/** The app queries only by `revision`, so user text and lists are exempt from indexing. */
export function buildIndexes(): object {
  const exemptions = COLLECTION_NAMES.flatMap((collectionGroup) =>
    Object.entries(COLLECTION_DEFINITIONS[collectionGroup].schema.shape)
      .filter(([, schema]) => isTextOrList(schema))
      .map(([fieldPath]) => ({ collectionGroup, fieldPath, indexes: [] })),
  );
  return { indexes: [], fieldOverrides: [...SERVER_FIELD_OVERRIDES, ...exemptions] };
}
