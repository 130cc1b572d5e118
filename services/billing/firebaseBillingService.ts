import { doc, getDoc } from 'firebase/firestore/lite';

import {
  type Subscription,
  subscriptionSchema,
  subscriptionTermSchema,
} from '@/domain/billing/schemas';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import { retryWithFreshToken } from '@/services/firebase/retryWithFreshToken';
import { sendWithTimeout } from '@/services/network/sendWithTimeout';

import { type BillingService, PurchaseError } from './billingService';

async function readSubscription({
  auth,
  firestore,
}: FirebaseClients): Promise<Subscription | null> {
  // The app starts from the stored uid, before the SDK has restored its user.
  await auth.authStateReady();
  if (auth.currentUser === null) {
    throw new Error('Cannot read the subscription while auth.currentUser is null');
  }
  const reference = doc(firestore, 'users', auth.currentUser.uid, 'subscription', 'current');
  const snapshot = await retryWithFreshToken(auth, () => getDoc(reference));
  return snapshot.exists() ? subscriptionSchema.parse(snapshot.data()) : null;
}

/** Reads the status that the server wrote. It has no store adapter, so it cannot sell a term. */
export function createFirebaseBillingService(clients: FirebaseClients): BillingService {
  function getStatus(): Promise<Subscription | null> {
    return sendWithTimeout(() => readSubscription(clients));
  }

  return {
    getOffers: async () => subscriptionTermSchema.options.map((term) => ({ term, price: null })),
    purchase: () => Promise.reject(new PurchaseError('unavailable')),
    restore: getStatus,
    getStatus,
  };
}
