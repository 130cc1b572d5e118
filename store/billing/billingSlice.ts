import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Subscription } from '@/domain/billing/schemas';

interface BillingState {
  /** The last status that `BillingService` returned. */
  subscription: Subscription | null;
  /** False until the first reply on this device. A null `subscription` means nothing before it. */
  isStatusKnown: boolean;
}

const initialState: BillingState = { subscription: null, isStatusKnown: false };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    subscriptionReceived(state, action: PayloadAction<Subscription | null>) {
      state.subscription = action.payload;
      state.isStatusKnown = true;
    },
  },
});

export const { subscriptionReceived } = billingSlice.actions;
