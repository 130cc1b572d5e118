import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIsSubscriptionKnown } from '@/store/billing/billingSelectors';
import { refreshSubscription } from '@/store/billing/billingThunks';

interface SubscriptionCheck {
  status: 'checking' | 'failed' | 'known';
  retryCheck: () => void;
}

/** Refreshes the status on mount, so that a renewed or restored user is not asked to pay again. */
export function useSubscriptionCheck(): SubscriptionCheck {
  const dispatch = useAppDispatch();
  const isKnown = useAppSelector(selectIsSubscriptionKnown);
  const [requestStatus, setRequestStatus] = useState<SubscriptionCheck['status']>('checking');

  useEffect(() => {
    if (requestStatus === 'checking') {
      void dispatch(refreshSubscription()).then((hasSucceeded) =>
        setRequestStatus(hasSucceeded ? 'known' : 'failed'),
      );
    }
  }, [dispatch, requestStatus]);

  return {
    status: isKnown ? 'known' : requestStatus,
    retryCheck: () => setRequestStatus('checking'),
  };
}
