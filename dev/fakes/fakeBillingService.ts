import type { Subscription, SubscriptionTerm } from '@/domain/billing/schemas';
import { MONTH_COUNT_BY_TERM } from '@/domain/billing/subscription';
import { addDays, addMonths, formatUtcDay } from '@/domain/time/days';
import {
  type BillingService,
  type Offer,
  PurchaseError,
  type PurchaseFailureReason,
} from '@/services/billing/billingService';
import type { ClockService } from '@/services/clock/clockService';

const OFFERS: Offer[] = [
  {
    term: 'monthly',
    price: { amount: 1999, formattedAmount: '€19.99', formattedMonthlyAmount: '€19.99' },
  },
  {
    term: 'quarterly',
    price: { amount: 4999, formattedAmount: '€49.99', formattedMonthlyAmount: '€16.66' },
  },
  {
    term: 'yearly',
    price: { amount: 14999, formattedAmount: '€149.99', formattedMonthlyAmount: '€12.50' },
  },
];

export type SubscriptionState = 'active' | 'expired' | 'none';

/** Where the fake keeps the status: in memory, or in the Firestore emulator. */
export interface SubscriptionStore {
  read(): Promise<Subscription | null>;
  write(state: SubscriptionState, term: SubscriptionTerm): Promise<Subscription | null>;
}

export interface FakeBillingService extends BillingService {
  /** The app sees the change at its next `refreshSubscription`. */
  setSubscriptionState(state: SubscriptionState): Promise<void>;
  /** Makes every purchase fail with `reason`, until it is set to null. */
  setPurchaseFailure(reason: PurchaseFailureReason | null): void;
}

export function createFakeBillingService(store: SubscriptionStore): FakeBillingService {
  let failureReason: PurchaseFailureReason | null = null;

  return {
    getOffers: async () => OFFERS,
    getStatus: store.read,
    restore: store.read,
    async purchase(term) {
      const subscription = failureReason === null ? await store.write('active', term) : null;
      if (subscription === null) {
        throw new PurchaseError(failureReason ?? 'failed');
      }
      return subscription;
    },
    async setSubscriptionState(state) {
      await store.write(state, 'yearly');
    },
    setPurchaseFailure(reason) {
      failureReason = reason;
    },
  };
}

export function createMemorySubscriptionStore(
  clock: ClockService,
  initialState: SubscriptionState,
): SubscriptionStore {
  function buildSubscription(
    state: SubscriptionState,
    term: SubscriptionTerm,
  ): Subscription | null {
    if (state === 'none') {
      return null;
    }
    const today = formatUtcDay(clock.getNow());
    const lastDay =
      state === 'active' ? addMonths(today, MONTH_COUNT_BY_TERM[term]) : addDays(today, -3);
    return { active: state === 'active', term, expiresAt: `${lastDay}T23:59:59.999Z` };
  }

  let subscription = buildSubscription(initialState, 'yearly');

  return {
    read: async () => subscription,
    async write(state, term) {
      subscription = buildSubscription(state, term);
      return subscription;
    },
  };
}
