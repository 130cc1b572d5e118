import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { type IncomingCall, requireCallerUid } from '../access/caller';
import { getDeletionMarkerReference, getUserReference } from '../documentReferences';

/** Seven days: longer than any ID token, with time to resume an interrupted deletion. */
const MARKER_TTL_MS = 7 * 24 * 60 * 60 * 1000;
/** At the default of 500, ten years of records outlast the app's 70 s call timeout. */
const DELETIONS_PER_SECOND = 2_500;

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/**
 * Idempotent. The marker comes first, so that the rules stop other devices from writing. The Auth
 * user goes last, so that the caller can still authenticate to repeat an interrupted deletion.
 */
export async function deleteAccount(call: IncomingCall): Promise<void> {
  const uid = requireCallerUid(call);

  await getDeletionMarkerReference(uid).set({
    expiresAt: Timestamp.fromMillis(Date.now() + MARKER_TTL_MS),
  });
  const bulkWriter = getFirestore().bulkWriter({
    throttling: { initialOpsPerSecond: DELETIONS_PER_SECOND },
  });
  await getFirestore().recursiveDelete(getUserReference(uid), bulkWriter);
  await bulkWriter.close();
  await deleteAuthUser(uid);
}
