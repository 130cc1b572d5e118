import type { Subscription, SubscriptionTerm } from '@/domain/billing/schemas';

export interface OfferPrice {
  /** In the currency's minor unit. Used only to compare terms. */
  amount: number;
  /** The billed amount, as the store formats it. */
  formattedAmount: string;
  formattedMonthlyAmount: string;
}

export interface Offer {
  term: SubscriptionTerm;
  /** Null when the term cannot be bought in this app. */
  price: OfferPrice | null;
}

export type PurchaseFailureReason = 'cancelled' | 'unavailable' | 'failed';

export class PurchaseError extends Error {
  constructor(readonly reason: PurchaseFailureReason) {
    super(`Purchase ended with reason ${reason}`);
  }
}

/** A null status means that the user has never subscribed. A network failure rejects. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  /** Rejects with a `PurchaseError`, and leaves the status unchanged, unless it succeeds. */
  purchase(term: SubscriptionTerm): Promise<Subscription>;
  restore(): Promise<Subscription | null>;
  getStatus(): Promise<Subscription | null>;
}
