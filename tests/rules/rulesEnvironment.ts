import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { RULES_PATH } from '@/scripts/rules/buildRules';
import { getErrorCode } from '@/services/firebase/getErrorCode';
import type { AnyRecord } from '@/store/records/recordTypes';

export type TestFirestore = ReturnType<RulesTestContext['firestore']>;
export type Caller = 'the owner' | 'another user' | 'an anonymous caller';

export const NON_OWNERS: Caller[] = ['another user', 'an anonymous caller'];
export const CALLERS: Caller[] = ['the owner', ...NON_OWNERS];

let environment: RulesTestEnvironment;

/** Loads the rules into a project of their own, apart from the other emulator tests. */
export function setUpRulesEnvironment(projectId: string): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync(RULES_PATH, 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());
}

/** Rethrows any error other than a refusal by the rules. */
export async function getVerdict(request: Promise<unknown>): Promise<'allowed' | 'denied'> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return 'denied';
    throw error;
  }
}

export function writeAsServer(path: string, data: object): Promise<void> {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(data),
  );
}

export function createTestAccount() {
  const uid = randomUUID();
  const contextByCaller: Record<Caller, RulesTestContext> = {
    'the owner': environment.authenticatedContext(uid),
    'another user': environment.authenticatedContext(randomUUID()),
    'an anonymous caller': environment.unauthenticatedContext(),
  };
  const firestoreByCaller: Partial<Record<Caller, TestFirestore>> = {};

  function getFirestore(caller: Caller = 'the owner'): TestFirestore {
    return (firestoreByCaller[caller] ??= contextByCaller[caller].firestore());
  }

  /** Writes as the app does. A `userId` or `revision` in a record replaces the correct value. */
  function commitRecords(
    collection: string,
    records: AnyRecord[],
    { revision = 1, caller }: { revision?: number; caller?: Caller } = {},
  ): Promise<void> {
    const firestore = getFirestore(caller);
    const batch = firestore.batch();
    batch.set(
      firestore.doc(`users/${uid}`),
      { revision, revisionByCollection: { [collection]: revision } },
      { merge: true },
    );
    for (const record of records) {
      batch.set(firestore.doc(`users/${uid}/${collection}/${record.id}`), {
        userId: uid,
        revision,
        ...record,
      });
    }
    return batch.commit();
  }

  return { uid, path: `users/${uid}`, getFirestore, commitRecords };
}
