import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { type IncomingCall, requireCallerUid } from '../access/caller';
import { getDeletionMarkerReference, getUserReference } from '../documentReferences';

/** Seven days: longer than any ID token, with time to resume an interrupted deletion. */
const MARKER_TTL_MS = 7 * 24 * 60 * 60 * 1000;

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
  await getFirestore().recursiveDelete(getUserReference(uid));
  await deleteAuthUser(uid);
}
