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
  /** The app's current time, when its clock is shifted. */
  now: z.string().datetime().nullish(),
});

/** Stands in for a store purchase and its server notification. */
export async function setCallerSubscription(call: IncomingCall): Promise<Subscription | null> {
  const subscriptionReference = getSubscriptionReference(requireCallerUid(call));
  const parseResult = requestSchema.safeParse(call.data);
  if (!parseResult.success) {
    throw new HttpsError('invalid-argument', describeSchemaError(parseResult.error));
  }

  const { term, state, now } = parseResult.data;
  if (state === 'none') {
    await subscriptionReference.delete();
    return null;
  }

  // The state must hold by the app's clock and by the server's.
  const timestampsMs = [Date.now(), now ? Date.parse(now) : Date.now()];
  const expiresAt =
    state === 'active'
      ? calculateExpiry(new Date(Math.max(...timestampsMs)), term)
      : new Date(Math.min(...timestampsMs) - EXPIRED_SINCE_MS).toISOString();
  const subscription = { active: state === 'active', term, expiresAt };
  await subscriptionReference.set(subscription);
  return subscription;
}
