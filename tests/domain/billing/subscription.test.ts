import type { Subscription } from '@/domain/billing/schemas';
import { calculateSavingPercent, isSubscriptionActive } from '@/domain/billing/subscription';

const subscription: Subscription = {
  active: true,
  term: 'monthly',
  expiresAt: '2027-04-09T12:00:00.000Z',
};

describe('isSubscriptionActive', () => {
  it('is true until expiresAt', () => {
    expect(isSubscriptionActive(subscription, new Date('2027-04-09T11:59:59.999Z'))).toBe(true);
  });

  it('is false from expiresAt, although the status still says active', () => {
    expect(isSubscriptionActive(subscription, new Date(subscription.expiresAt))).toBe(false);
  });

  it('is false for a subscription that was deactivated before expiresAt', () => {
    expect(isSubscriptionActive({ ...subscription, active: false }, new Date('2027-03-10'))).toBe(
      false,
    );
  });

  it('is false for a user who never subscribed', () => {
    expect(isSubscriptionActive(null, new Date('2027-03-10'))).toBe(false);
  });
});

describe('calculateSavingPercent', () => {
  it('rounds the saving down', () => {
    expect(calculateSavingPercent('quarterly', 4999, 1999)).toBe(16);
  });

  it('is 0 when the term costs more than paying monthly', () => {
    expect(calculateSavingPercent('quarterly', 7000, 1999)).toBe(0);
  });

  it('is 0 when there is no monthly price', () => {
    expect(calculateSavingPercent('yearly', 14999, 0)).toBe(0);
  });
});
