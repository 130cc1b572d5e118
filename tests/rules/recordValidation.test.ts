import {
  COLLECTION_DEFINITIONS,
  COLLECTION_NAMES,
  type CollectionName,
} from '@/domain/records/collections';
import { MAX_BATCH_RECORD_COUNT } from '@/services/remote/remoteRecordService';
import type { AnyRecord } from '@/store/records/recordTypes';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';

import { buildLargestRecord, listInvalidValues } from './boundaryValues';
import { createTestAccount, getVerdict, setUpRulesEnvironment } from './rulesEnvironment';

setUpRulesEnvironment('demo-record-validation');

/** Returns the `field` of the first case that the rules allow, or null if they deny every case. */
async function findAllowedField(
  collection: CollectionName,
  cases: { field: string; record: AnyRecord }[],
): Promise<string | null> {
  const account = createTestAccount();
  for (const { field, record } of cases) {
    if ((await getVerdict(account.commitRecords(collection, [record]))) === 'allowed') return field;
  }
  return null;
}

describe.each(COLLECTION_NAMES)('validation of %s', (collection) => {
  const record: AnyRecord = SAMPLE_RECORDS[collection];
  const { id: _idSchema, ...fieldSchemas } = COLLECTION_DEFINITIONS[collection].schema.shape;

  it.each([
    ['a forged userId', { userId: 'another-user' }],
    ['an unknown field', { role: 'admin' }],
    ["a revision other than the batch's", { revision: 2 }],
    ['a tombstone that keeps its fields', { isDeleted: true }],
  ])('denies %s', async (_description, overrides) => {
    const request = createTestAccount().commitRecords(collection, [{ ...record, ...overrides }]);

    expect(await getVerdict(request)).toBe('denied');
  });

  it('denies a stale revision', async () => {
    const account = createTestAccount();
    await account.commitRecords(collection, [record], { revision: 1 });

    const request = account.commitRecords(collection, [record], { revision: 1 });

    expect(await getVerdict(request)).toBe('denied');
  });

  it('denies a write over a tombstone', async () => {
    const account = createTestAccount();
    await account.commitRecords(collection, [{ id: record.id, isDeleted: true }]);

    const request = account.commitRecords(collection, [record], { revision: 2 });

    expect(await getVerdict(request)).toBe('denied');
  });

  it('denies a mistyped, out-of-range or oversized value in any field', async () => {
    const cases = Object.entries(fieldSchemas).flatMap(([field, schema]) =>
      listInvalidValues(schema).map((value) => ({ field, record: { ...record, [field]: value } })),
    );

    expect(await findAllowedField(collection, cases)).toBeNull();
  });

  it('denies the absence of any field', async () => {
    const cases = Object.keys(fieldSchemas).map((field) => {
      const { [field]: _value, ...otherFields } = record;
      return { field, record: { ...otherFields, id: record.id } };
    });

    expect(await findAllowedField(collection, cases)).toBeNull();
  });

  it.each(['😀', '語'])('allows a record filled to every limit with %s', async (character) => {
    const largestRecord = buildLargestRecord(collection, record.id, character);

    const request = createTestAccount().commitRecords(collection, [largestRecord]);

    expect(await getVerdict(request)).toBe('allowed');
  });

  it('allows a full batch of the largest records within the expression and look-up limits', async () => {
    const records = Array.from({ length: MAX_BATCH_RECORD_COUNT }, (_, index) =>
      buildLargestRecord(collection, `record-${index}`, 'x'),
    );

    const request = createTestAccount().commitRecords(collection, records);

    expect(await getVerdict(request)).toBe('allowed');
  });
});
