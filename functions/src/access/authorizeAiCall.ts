import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod/v3';

import { subscriptionSchema } from '@/domain/billing/schemas';
import { isSubscriptionActive } from '@/domain/billing/subscription';

import { describeSchemaError } from '../describeSchemaError';
import { getDeletionMarkerReference, getSubscriptionReference } from '../documentReferences';
import { assertAccountNotDeleted, type IncomingCall, requireCallerUid } from './caller';
import { consumeDailyQuota } from './quota';

function assertSubscribed(subscriptionData: unknown, now: Date): void {
  const subscription = subscriptionSchema.safeParse(subscriptionData).data;
  if (!subscription || !isSubscriptionActive(subscription, now)) {
    throw new HttpsError('permission-denied', 'subscription is missing, inactive or expired');
  }
}

/** Checks the caller, the subscription, the input and the quota. A refused call uses no quota. */
export async function authorizeAiCall<Request>(
  call: IncomingCall,
  requestSchema: z.ZodType<Request>,
): Promise<{ uid: string; request: Request }> {
  const now = new Date();
  const uid = requireCallerUid(call);

  const [deletionMarker, subscriptionSnapshot] = await Promise.all([
    getDeletionMarkerReference(uid).get(),
    getSubscriptionReference(uid).get(),
  ]);
  assertAccountNotDeleted(deletionMarker);
  assertSubscribed(subscriptionSnapshot.data(), now);

  const parseResult = requestSchema.safeParse(call.data);
  if (!parseResult.success) {
    throw new HttpsError('invalid-argument', describeSchemaError(parseResult.error));
  }

  await consumeDailyQuota(uid, now);
  return { uid, request: parseResult.data };
}
