import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { COLLECTION_NAMES } from '@/domain/records/collections';
import { consumeDailyQuota } from '@/functions/src/access/quota';
import { deleteAccount } from '@/functions/src/callables/deleteAccount';
import {
  getDeletionMarkerReference,
  getSubscriptionReference,
  getUserReference,
} from '@/functions/src/documentReferences';
import { connectAdminToEmulators, createCaller } from '@/tests/support/functions/adminEmulator';

const ID_TOKEN_LIFETIME_MS = 3_600_000;

connectAdminToEmulators();
afterEach(() => jest.restoreAllMocks());

async function createPopulatedAccount() {
  const auth = await createCaller();
  const userReference = getUserReference(auth.uid);
  const batch = getFirestore().batch().set(userReference, { revision: 1 });
  for (const collection of [...COLLECTION_NAMES, 'usage']) {
    batch.set(userReference.collection(collection).doc('record-1'), { userId: auth.uid });
  }
  await batch.commit();
  return auth;
}

async function runInterruptedDeletion(auth: { uid: string }) {
  jest
    .spyOn(getFirestore(), 'recursiveDelete')
    .mockRejectedValueOnce(new Error('Simulated failure'));
  await expect(deleteAccount({ auth, data: null })).rejects.toThrow('Simulated failure');
}

it('refuses a call without a token', async () => {
  await expect(deleteAccount({ data: null })).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('deletes every document of the caller', async () => {
  const auth = await createPopulatedAccount();

  await deleteAccount({ auth, data: null });

  expect((await getUserReference(auth.uid).get()).exists).toBe(false);
  expect(await getUserReference(auth.uid).listCollections()).toEqual([]);
});

it('deletes the Auth user of a caller without a subscription', async () => {
  const auth = await createCaller(null);

  await deleteAccount({ auth, data: null });

  await expect(getAuth().getUser(auth.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('ignores a uid in the input', async () => {
  const otherUser = await createCaller();

  await deleteAccount({ auth: await createCaller(), data: { uid: otherUser.uid } });

  expect((await getSubscriptionReference(otherUser.uid).get()).exists).toBe(true);
});

it('leaves a marker that expires after the last ID token', async () => {
  const auth = await createCaller();

  await deleteAccount({ auth, data: null });

  const marker = await getDeletionMarkerReference(auth.uid).get();
  expect(marker.get('expiresAt').toMillis()).toBeGreaterThan(Date.now() + ID_TOKEN_LIFETIME_MS);
});

it('succeeds when repeated', async () => {
  const auth = await createCaller();
  await deleteAccount({ auth, data: null });

  await expect(deleteAccount({ auth, data: null })).resolves.toBeUndefined();
});

it('keeps the Auth user until the documents are deleted', async () => {
  const auth = await createCaller();

  await runInterruptedDeletion(auth);

  await expect(getAuth().getUser(auth.uid)).resolves.toMatchObject({ uid: auth.uid });
});

it('completes an interrupted deletion', async () => {
  const auth = await createPopulatedAccount();
  await runInterruptedDeletion(auth);

  await deleteAccount({ auth, data: null });

  expect(await getUserReference(auth.uid).listCollections()).toEqual([]);
});

it('stops an AI call in progress from recreating the usage document', async () => {
  const auth = await createCaller();

  await deleteAccount({ auth, data: null });

  await expect(consumeDailyQuota(auth.uid, new Date())).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
