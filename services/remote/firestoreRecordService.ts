import {
  collection as getCollectionReference,
  doc,
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  writeBatch,
} from 'firebase/firestore/lite';
import { z } from 'zod/v3';

import { countSchema } from '@/domain/records/fieldSchemas';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import { getErrorCode } from '@/services/firebase/getErrorCode';
import { retryWithFreshToken } from '@/services/firebase/retryWithFreshToken';

import type { RemoteDocument, RemoteRecordService, RemoteWrite } from './remoteRecordService';

/** The codes after which a batch is certain not to have been committed, and repeating it is futile. */
const REFUSAL_CODES = new Set<string | null>(['permission-denied', 'invalid-argument']);

const accountRevisionsSchema = z
  .object({ revision: countSchema, revisionByCollection: z.record(countSchema) })
  .default({ revision: 0, revisionByCollection: {} });

function parseSnapshot(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { userId: _userId, revision, isDeleted, ...fields } = snapshot.data();
  return {
    id: snapshot.id,
    revision: countSchema.parse(revision),
    fields: isDeleted === true ? null : fields,
  };
}

function sendBatch(
  firestore: Firestore,
  uid: string,
  revision: number,
  writes: readonly RemoteWrite[],
): Promise<void> {
  const batch = writeBatch(firestore);
  const revisionByCollection = Object.fromEntries(
    writes.map((write) => [write.collection, revision]),
  );
  batch.set(doc(firestore, 'users', uid), { revision, revisionByCollection }, { merge: true });

  for (const { collection, id, fields } of writes) {
    const reference = doc(firestore, 'users', uid, collection, id);
    if (fields) {
      const data = { ...fields, userId: uid, revision };
      batch.set(reference, data, { mergeFields: Object.keys(data) });
    } else {
      batch.set(reference, { id, userId: uid, revision, isDeleted: true });
    }
  }
  return batch.commit();
}

export function createFirestoreRecordService({
  auth,
  firestore,
}: Pick<FirebaseClients, 'auth' | 'firestore'>): RemoteRecordService {
  return {
    async getRevisions(uid) {
      const snapshot = await retryWithFreshToken(auth, () => getDoc(doc(firestore, 'users', uid)));
      return accountRevisionsSchema.parse(snapshot.data());
    },

    async getDocument(uid, collection, id) {
      const reference = doc(firestore, 'users', uid, collection, id);
      const snapshot = await retryWithFreshToken(auth, () => getDoc(reference));
      return snapshot.exists() ? parseSnapshot(snapshot) : null;
    },

    async listDocuments(uid, collection, { after, size }) {
      const pageQuery = query(
        getCollectionReference(firestore, 'users', uid, collection),
        orderBy('revision'),
        orderBy(documentId()),
        after.id === undefined ? startAfter(after.revision) : startAfter(after.revision, after.id),
        limit(size),
      );
      const page = await retryWithFreshToken(auth, () => getDocs(pageQuery));
      return page.docs.map(parseSnapshot);
    },

    async commitBatch(uid, revision, writes) {
      try {
        await retryWithFreshToken(auth, () => sendBatch(firestore, uid, revision, writes));
        return 'committed';
      } catch (error) {
        if (REFUSAL_CODES.has(getErrorCode(error))) return 'refused';
        throw error;
      }
    },
  };
}
