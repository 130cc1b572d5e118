import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

export function getUserReference(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

export function getSubscriptionReference(uid: string): DocumentReference {
  return getUserReference(uid).collection('subscription').doc('current');
}

export function getUsageReference(uid: string): DocumentReference {
  return getUserReference(uid).collection('usage').doc('aiCalls');
}

export function getDeletionMarkerReference(uid: string): DocumentReference {
  return getFirestore().collection('deletedAccounts').doc(uid);
}
