import { getAuth } from 'firebase-admin/auth';

import {
  type Subscription,
  subscriptionSchema,
  type SubscriptionTerm,
} from '@/domain/billing/schemas';
import { isSubscriptionActive, MONTH_COUNT_BY_TERM } from '@/domain/billing/subscription';
import { addMonths, formatUtcDay } from '@/domain/time/days';

import { getSubscriptionReference } from '../documentReferences';

/** A term runs until the end of its last day in UTC. */
export function calculateExpiry(start: Date, term: SubscriptionTerm): string {
  return `${addMonths(formatUtcDay(start), MONTH_COUNT_BY_TERM[term])}T23:59:59.999Z`;
}

/** Starts `term` at `now`, or at the expiry of an active subscription, so that none is shortened. */
export async function grantSubscription(
  email: string,
  term: SubscriptionTerm,
  now: Date,
): Promise<Subscription> {
  const { uid } = await getAuth().getUserByEmail(email);
  const subscriptionReference = getSubscriptionReference(uid);

  const current = subscriptionSchema.safeParse((await subscriptionReference.get()).data()).data;
  const start = current && isSubscriptionActive(current, now) ? new Date(current.expiresAt) : now;
  const subscription = { active: true, term, expiresAt: calculateExpiry(start, term) };
  await subscriptionReference.set(subscription);
  return subscription;
}
