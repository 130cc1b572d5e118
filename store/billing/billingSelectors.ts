import type { Subscription } from '@/domain/billing/schemas';
import { isSubscriptionActive } from '@/domain/billing/subscription';
import type { RootState } from '@/store/types';

export function selectSubscription(state: RootState): Subscription | null {
  return state.billing.subscription;
}

export function selectIsSubscribed(state: RootState, now: Date): boolean {
  return isSubscriptionActive(selectSubscription(state), now);
}

export function selectHasEverSubscribed(state: RootState): boolean {
  return selectSubscription(state) !== null;
}

export function selectIsSubscriptionKnown(state: RootState): boolean {
  return state.billing.isStatusKnown;
}
