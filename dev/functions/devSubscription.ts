import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { type Subscription, subscriptionTermSchema } from '@/domain/billing/schemas';
import { type IncomingCall, requireCallerUid } from '@/functions/src/access/caller';
import { describeSchemaError } from '@/functions/src/describeSchemaError';
import { getSubscriptionReference } from '@/functions/src/documentReferences';
import { calculateExpiry } from '@/functions/src/operator/grantSubscription';

const EXPIRED_SINCE_MS = 3 * 24 * 60 * 60 * 1000;

const requestSchema = z.object({
  term: subscriptionTermSchema,
  state: z.enum(['active', 'expired', 'none']),
  /** The app's current time, when its clock is shifted. The default is the server's. */
  now: z.string().datetime().nullish(),
});

/** Stands in for a store purchase and its server notification. */
export async function setCallerSubscription(call: IncomingCall): Promise<Subscription | null> {
  const subscriptionReference = getSubscriptionReference(requireCallerUid(call));
  const parseResult = requestSchema.safeParse(call.data);
  if (!parseResult.success) {
    throw new HttpsError('invalid-argument', describeSchemaError(parseResult.error));
  }

  const { term, state } = parseResult.data;
  if (state === 'none') {
    await subscriptionReference.delete();
    return null;
  }

  const now = new Date(parseResult.data.now ?? Date.now());
  const subscription: Subscription =
    state === 'active'
      ? { active: true, term, expiresAt: calculateExpiry(now, term) }
      : {
          active: false,
          term,
          expiresAt: new Date(now.getTime() - EXPIRED_SINCE_MS).toISOString(),
        };
  await subscriptionReference.set(subscription);
  return subscription;
}
