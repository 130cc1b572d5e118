import { shallowEqual } from 'react-redux';

import {
  advanceAiQueue,
  removeObsoleteAiRequests,
  sendNextAiRequest,
} from '@/store/ai/aiQueueThunks';
import { selectAiConsent, selectAiRequest, selectAiRequests } from '@/store/ai/aiSelectors';
import { aiRequestFailed, retryAiRequests, retryDelayElapsed } from '@/store/ai/aiSlice';
import { selectSubscription } from '@/store/billing/billingSelectors';
import { refreshSubscription } from '@/store/billing/billingThunks';
import { sessionStarted } from '@/store/lifecycle/lifecycleActions';
import { recordsEdited } from '@/store/records/recordChanges';
import { calculateRetryDelayMs } from '@/store/sync/calculateRetryDelay';
import { pullCompleted } from '@/store/sync/syncActions';
import type { AppStartListening, RootState } from '@/store/types';

/** False during rehydration, when a request's record can still be missing from the state. */
function isLoaded(state: RootState): boolean {
  return state.storageStatus.loadStatus === 'loaded';
}

function hasQueueChanged(state: RootState, previousState: RootState): boolean {
  return isLoaded(previousState) && selectAiRequests(state) !== selectAiRequests(previousState);
}

function hasAccessChanged(state: RootState, previousState: RootState): boolean {
  return (
    isLoaded(previousState) &&
    (selectAiConsent(state) !== selectAiConsent(previousState) ||
      !shallowEqual(selectSubscription(state), selectSubscription(previousState)))
  );
}

export function registerAiListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      sessionStarted.match(action) || hasQueueChanged(state, previousState),
    effect: (_action, { dispatch }) => dispatch(advanceAiQueue()),
  });

  startListening({
    predicate: (_action, state, previousState) => hasAccessChanged(state, previousState),
    effect: (_action, { dispatch }) => {
      dispatch(retryAiRequests());
      dispatch(advanceAiQueue());
    },
  });

  startListening({
    actionCreator: pullCompleted,
    effect: (_action, { dispatch }) => dispatch(sendNextAiRequest()),
  });

  startListening({
    actionCreator: recordsEdited,
    effect: (_action, { dispatch }) => dispatch(removeObsoleteAiRequests()),
  });

  startListening({
    actionCreator: aiRequestFailed,
    effect: async ({ payload: key }, { delay, dispatch, getState }) => {
      const request = selectAiRequest(getState(), key);
      if (request?.phase !== 'backing_off') return;

      await delay(calculateRetryDelayMs(request.failureCount));
      // A request that has changed was already resumed, and any later failure has its own delay.
      if (selectAiRequest(getState(), key) === request) dispatch(retryDelayElapsed(key));
    },
  });

  // The server's refusal means that the cached subscription is out of date.
  startListening({
    actionCreator: aiRequestFailed,
    effect: async ({ payload }, { dispatch }) => {
      if (payload.failure === 'subscription_required') await dispatch(refreshSubscription());
    },
  });
}
