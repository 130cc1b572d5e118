import { randomUUID } from 'node:crypto';

import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { EMULATOR_OPTIONS } from '@/dev/emulators';
import type { Subscription } from '@/domain/billing/schemas';
import firebaseConfig from '@/firebase.test.json';
import { getSubscriptionReference } from '@/functions/src/documentReferences';

export const ACTIVE_SUBSCRIPTION: Subscription = {
  active: true,
  term: 'monthly',
  expiresAt: '2999-01-01T00:00:00.000Z',
};

/** Points firebase-admin at the local emulators for one test file. */
export function connectAdminToEmulators() {
  const { auth, firestore } = firebaseConfig.emulators;

  beforeAll(() => {
    process.env.METADATA_SERVER_DETECTION = 'none';
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${auth.host}:${auth.port}`;
    process.env.FIRESTORE_EMULATOR_HOST = `${firestore.host}:${firestore.port}`;
    initializeApp({ projectId: EMULATOR_OPTIONS.projectId });
  });
  afterAll(() => deleteApp(getApp()));
}

export async function createCaller(subscription: Subscription | null = ACTIVE_SUBSCRIPTION) {
  const email = `${randomUUID()}@example.test`;
  const { uid } = await getAuth().createUser({ email });
  if (subscription) await getSubscriptionReference(uid).set(subscription);
  return { uid, email };
}
