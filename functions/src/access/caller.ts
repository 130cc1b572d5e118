import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

/** The fields of Firebase's `CallableRequest` that the callables read. */
export interface IncomingCall {
  auth?: { uid: string };
  data: unknown;
}

export function requireCallerUid(call: IncomingCall): string {
  if (!call.auth) throw new HttpsError('unauthenticated', 'request has no valid ID token');
  return call.auth.uid;
}

/** An ID token stays valid for up to an hour after its user is deleted. */
export function assertAccountNotDeleted(deletionMarker: DocumentSnapshot): void {
  if (deletionMarker.exists) {
    throw new HttpsError('unauthenticated', `account ${deletionMarker.id} is deleted`);
  }
}
