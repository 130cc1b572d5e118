import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Offer } from '@/services/billing/billingService';

interface OffersState {
  status: 'loading' | 'loaded' | 'failed';
  offers: Offer[];
}

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

export function useOffers(): OffersState & { reloadOffers: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status === 'loading') {
      billing.getOffers().then(
        (offers) => setState({ status: 'loaded', offers }),
        () => setState({ status: 'failed', offers: [] }),
      );
    }
  }, [billing, state.status]);

  return { ...state, reloadOffers: () => setState(LOADING_STATE) };
}
