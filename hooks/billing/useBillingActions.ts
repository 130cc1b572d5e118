import { useState } from 'react';

import { useToast } from '@/context/ToastContext';
import type { SubscriptionTerm } from '@/domain/billing/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import {
  type PurchaseResult,
  purchaseSubscription,
  type RestoreResult,
  restoreSubscription,
} from '@/store/billing/billingThunks';

export interface BillingActions {
  pendingAction: 'purchase' | 'restore' | null;
  errorMessage: string | null;
  purchaseTerm: (term: SubscriptionTerm) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [pendingAction, setPendingAction] = useState<BillingActions['pendingAction']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startAction(action: BillingActions['pendingAction']): void {
    setPendingAction(action);
    setErrorMessage(null);
  }

  function finishAction(result: PurchaseResult | RestoreResult): void {
    setPendingAction(null);
    if (result === 'purchased' || result === 'restored') {
      showToast({ message: getText(`billing.results.${result}`) });
    } else if (result !== 'cancelled') {
      setErrorMessage(getText(`billing.results.${result}`));
    }
  }

  async function purchaseTerm(term: SubscriptionTerm): Promise<void> {
    startAction('purchase');
    finishAction(await dispatch(purchaseSubscription(term)));
  }

  async function restorePurchases(): Promise<void> {
    startAction('restore');
    finishAction(await dispatch(restoreSubscription()));
  }

  return { pendingAction, errorMessage, purchaseTerm, restorePurchases };
}
