import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import { connectEmulators, EMULATOR_OPTIONS } from '@/dev/emulators';
import type { SubscriptionState } from '@/dev/fakes/fakeBillingService';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { callFunction } from '@/services/firebase/callFunction';
import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/firebaseClients';
import { createFirestoreRecordService } from '@/services/remote/firestoreRecordService';
import { MAX_BATCH_RECORD_COUNT } from '@/services/remote/remoteRecordService';
import type { RecordsByCollection } from '@/store/records/recordTypes';

export const TEST_PASSWORD = 'steadway-dev';

interface AccountSeed {
  email?: string;
  records: RecordsByCollection;
  subscription: SubscriptionState;
  /** The instant from which the subscription runs, for a device whose clock is shifted. */
  now?: string;
}

export interface EmulatorAccount {
  uid: string;
  email: string;
  password: string;
}

/** Returns the signed-out clients of a new device. */
export function createEmulatorClients(): FirebaseClients {
  const clients = createFirebaseClients(
    initializeApp(EMULATOR_OPTIONS, randomUUID()),
    inMemoryPersistence,
  );
  connectEmulators(clients, '127.0.0.1');
  return clients;
}

export async function uploadRecords(
  clients: FirebaseClients,
  uid: string,
  records: RecordsByCollection,
  batchRecordCount = MAX_BATCH_RECORD_COUNT,
): Promise<void> {
  const remoteRecords = createFirestoreRecordService(clients);
  const writes = COLLECTION_NAMES.flatMap((collection) =>
    (records[collection] ?? []).map((record) => ({ collection, id: record.id, fields: record })),
  );
  for (let revision = 1; writes.length > 0; revision += 1) {
    const result = await remoteRecords.commitBatch(
      uid,
      revision,
      writes.splice(0, batchRecordCount),
    );
    if (result !== 'committed')
      throw new Error(`Seed batch with revision ${revision} was ${result}`);
  }
}

/** Registers an account and writes its records as the owner, so the rules validate the seed. */
export async function createEmulatorAccount({
  email = `${randomUUID()}@steadway.example`,
  records,
  subscription,
  now,
}: AccountSeed): Promise<EmulatorAccount> {
  const clients = createEmulatorClients();
  const { user } = await createUserWithEmailAndPassword(clients.auth, email, TEST_PASSWORD);
  await uploadRecords(clients, user.uid, records);
  await callFunction(clients, 'setDevSubscription', { term: 'yearly', state: subscription, now });
  await deleteApp(clients.auth.app);
  return { uid: user.uid, email, password: TEST_PASSWORD };
}
