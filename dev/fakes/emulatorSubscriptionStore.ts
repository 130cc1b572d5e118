import { subscriptionSchema } from '@/domain/billing/schemas';
import { createFirebaseBillingService } from '@/services/billing/firebaseBillingService';
import type { ClockService } from '@/services/clock/clockService';
import { callFunction } from '@/services/firebase/callFunction';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';

import type { SubscriptionStore } from './fakeBillingService';

/** Reads as production does, and writes through the dev-only callable. */
export function createEmulatorSubscriptionStore(
  clients: FirebaseClients,
  clock: ClockService,
): SubscriptionStore {
  return {
    read: createFirebaseBillingService(clients).getStatus,
    async write(state, term) {
      const now = clock.getNow().toISOString();
      const reply = await callFunction(clients, 'setDevSubscription', { term, state, now });
      return subscriptionSchema.nullable().parse(reply);
    },
  };
}
