import { getToday } from '@/services/clock/clockService';
import { selectIsDeletionRequested } from '@/store/account/accountSlice';
import type { AiRequest } from '@/store/ai/aiRequest';
import { selectAiConsent, selectAiRequests } from '@/store/ai/aiSelectors';
import { aiRequestFailed, removeAiRequest } from '@/store/ai/aiSlice';
import { getAiRequestHandler } from '@/store/ai/getAiRequestHandler';
import { sendAiRequest } from '@/store/ai/sendAiRequest';
import { selectIsSubscribed } from '@/store/billing/billingSelectors';
import { syncRecords } from '@/store/sync/syncThunks';
import type { AppThunk, RootState } from '@/store/types';

/** Empty while a call is in flight, because requests are processed one at a time. */
function selectReadyRequests(state: RootState, now: Date): AiRequest[] {
  const requests = selectAiRequests(state);
  const isBlocked =
    requests.some(({ phase }) => phase === 'sending') ||
    !selectIsSubscribed(state, now) ||
    selectIsDeletionRequested(state);
  return isBlocked ? [] : requests.filter(({ phase }) => phase === 'ready');
}

export function removeObsoleteAiRequests(): AppThunk {
  return (dispatch, getState, { clock }) => {
    for (const { kind, recordId } of selectAiRequests(getState())) {
      if (!getAiRequestHandler(kind).isAwaitingReply(getState(), recordId, getToday(clock))) {
        dispatch(removeAiRequest({ kind, recordId }));
      }
    }
  };
}

/** Answers the first of `requests` that the on-device coach supports. */
function answerFirstOnDevice(requests: AiRequest[]): AppThunk {
  return (dispatch) => {
    for (const { kind, recordId } of requests) {
      const answerThunk = getAiRequestHandler(kind).answerOnDevice?.(recordId);
      if (!answerThunk) continue;

      const hasAnswer = dispatch(answerThunk);
      if (hasAnswer) dispatch(removeAiRequest({ kind, recordId }));
      else dispatch(aiRequestFailed({ kind, recordId, failure: 'no_different_step' }));
      return;
    }
  };
}

/** Runs after every change to the queue, so it only has to start the next request. */
export function advanceAiQueue(): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(removeObsoleteAiRequests());
    const readyRequests = selectReadyRequests(getState(), clock.getNow());
    if (readyRequests.length === 0) return;

    const consent = selectAiConsent(getState());
    if (consent === 'declined') dispatch(answerFirstOnDevice(readyRequests));
    // The request is sent on `pullCompleted`, when the client list is known to be current.
    if (consent === 'granted') void dispatch(syncRecords());
  };
}

/** Dispatch this only directly after a successful pull. */
export function sendNextAiRequest(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(removeObsoleteAiRequests());
    const [request] = selectReadyRequests(getState(), clock.getNow());
    if (request && selectAiConsent(getState()) === 'granted')
      await dispatch(sendAiRequest(request));
  };
}
