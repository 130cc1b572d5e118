import type { SubscriptionTerm } from '@/domain/billing/schemas';
import { isSubscriptionActive } from '@/domain/billing/subscription';
import { PurchaseError, type PurchaseFailureReason } from '@/services/billing/billingService';
import type { AppThunk } from '@/store/types';

import { selectSubscription } from './billingSelectors';
import { subscriptionReceived } from './billingSlice';

export type PurchaseResult = 'purchased' | PurchaseFailureReason;
export type RestoreResult = 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Resolves to whether the status could be read. A failure keeps the cached status. */
export function refreshSubscription(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing }) => {
    const cachedSubscription = selectSubscription(getState());
    try {
      const subscription = await billing.getStatus();
      // A purchase that completed during this request is newer than its reply.
      if (selectSubscription(getState()) === cachedSubscription) {
        dispatch(subscriptionReceived(subscription));
      }
      return true;
    } catch {
      return false;
    }
  };
}

export function purchaseSubscription(term: SubscriptionTerm): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      dispatch(subscriptionReceived(await billing.purchase(term)));
      return 'purchased';
    } catch (error) {
      return error instanceof PurchaseError ? error.reason : 'failed';
    }
  };
}

export function restoreSubscription(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { billing, clock }) => {
    try {
      const subscription = await billing.restore();
      dispatch(subscriptionReceived(subscription));
      return isSubscriptionActive(subscription, clock.getNow()) ? 'restored' : 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
  };
}
