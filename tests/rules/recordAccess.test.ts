import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';

import {
  type Caller,
  createTestAccount,
  getVerdict,
  NON_OWNERS,
  setUpRulesEnvironment,
  writeAsServer,
} from './rulesEnvironment';

setUpRulesEnvironment('demo-record-access');

const ALL_DENIED = {
  get: 'denied',
  list: 'denied',
  listGroup: 'denied',
  create: 'denied',
  update: 'denied',
  tombstone: 'denied',
  delete: 'denied',
};

async function createAccountWithRecord(collection: CollectionName) {
  const account = createTestAccount();
  await account.commitRecords(collection, [SAMPLE_RECORDS[collection]]);
  return account;
}

/** Each write carries the correct revision, so that only the caller can be the cause of a denial. */
async function attemptEveryOperation(
  account: ReturnType<typeof createTestAccount>,
  collection: CollectionName,
  caller: Caller,
) {
  const record = SAMPLE_RECORDS[collection];
  const firestore = account.getFirestore(caller);
  const collectionReference = firestore.collection(`${account.path}/${collection}`);
  let revision = 2;

  async function attemptWrite(data: { id: string; isDeleted?: boolean }) {
    const verdict = await getVerdict(
      account.commitRecords(collection, [data], { revision, caller }),
    );
    if (verdict === 'allowed') revision += 1;
    return verdict;
  }

  return {
    get: await getVerdict(collectionReference.doc(record.id).get()),
    list: await getVerdict(collectionReference.get()),
    listGroup: await getVerdict(
      firestore.collectionGroup(collection).where('userId', '==', account.uid).get(),
    ),
    create: await attemptWrite({ ...record, id: 'second' }),
    update: await attemptWrite(record),
    tombstone: await attemptWrite({ id: record.id, isDeleted: true }),
    delete: await getVerdict(collectionReference.doc(record.id).delete()),
  };
}

describe.each(COLLECTION_NAMES)('access to %s', (collection) => {
  it('allows the owner everything except a hard delete and a collection-group query', async () => {
    const account = await createAccountWithRecord(collection);

    const verdicts = await attemptEveryOperation(account, collection, 'the owner');

    expect(verdicts).toEqual({
      ...ALL_DENIED,
      get: 'allowed',
      list: 'allowed',
      create: 'allowed',
      update: 'allowed',
      tombstone: 'allowed',
    });
  });

  it.each(NON_OWNERS)('denies %s every operation', async (caller) => {
    const account = await createAccountWithRecord(collection);

    const verdicts = await attemptEveryOperation(account, collection, caller);

    expect(verdicts).toEqual(ALL_DENIED);
  });

  it('denies the token of a deleted account every operation', async () => {
    const account = await createAccountWithRecord(collection);
    await writeAsServer(`deletedAccounts/${account.uid}`, { expiresAt: new Date() });

    const verdicts = await attemptEveryOperation(account, collection, 'the owner');

    expect(verdicts).toEqual(ALL_DENIED);
  });
});
