import {
  appForegrounded,
  connectivityChanged,
  launchCompleted,
} from '@/store/lifecycle/lifecycleActions';
import type { AppStartListening } from '@/store/types';

import { refreshSubscription } from './billingThunks';

export function registerBillingListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action) =>
      launchCompleted.match(action) ||
      appForegrounded.match(action) ||
      (connectivityChanged.match(action) && action.payload.isOnline),
    effect: async (_action, { dispatch }) => {
      await dispatch(refreshSubscription());
    },
  });
}
