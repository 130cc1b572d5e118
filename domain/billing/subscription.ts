import type { Subscription, SubscriptionTerm } from '@/domain/billing/schemas';

export const MONTH_COUNT_BY_TERM: Record<SubscriptionTerm, number> = {
  monthly: 1,
  quarterly: 3,
  yearly: 12,
};

/** `expiresAt` applies even while `active` is true, because a cached status can be stale. */
export function isSubscriptionActive(subscription: Subscription | null, now: Date): boolean {
  return (
    subscription !== null &&
    subscription.active &&
    now.getTime() < Date.parse(subscription.expiresAt)
  );
}

/** The saving of `term` against paying monthly, rounded down so that it is never overstated. */
export function calculateSavingPercent(
  term: SubscriptionTerm,
  termAmount: number,
  monthlyAmount: number,
): number {
  const undiscountedAmount = monthlyAmount * MONTH_COUNT_BY_TERM[term];
  if (termAmount >= undiscountedAmount) {
    return 0;
  }
  return Math.floor((100 * (undiscountedAmount - termAmount)) / undiscountedAmount);
}
