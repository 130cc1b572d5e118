import { createSelector } from '@reduxjs/toolkit';

import type { Profile } from '@/domain/profile/schemas';
import {
  type AiRequest,
  type AiRequestFailure,
  type AiRequestKey,
  hasRequestKey,
} from '@/store/ai/aiRequest';
import { sortLogEntries } from '@/store/ai/requestLogSlice';
import { selectIsSubscribed } from '@/store/billing/billingSelectors';
import { selectIsOnline } from '@/store/lifecycle/lifecycleSlice';
import { selectOptionalProfile } from '@/store/profile/profileSelectors';
import type { RootState } from '@/store/types';

/** What a queued request is waiting for. */
export type AiRequestStatusName =
  'in_progress' | 'retrying' | 'consent_required' | 'lapsed' | AiRequestFailure;

export function selectAiConsent(state: RootState): Profile['aiConsentStatus'] {
  return selectOptionalProfile(state)?.aiConsentStatus ?? 'undecided';
}

export function selectAiRequests(state: RootState): AiRequest[] {
  return state.ai.requests;
}

export function selectAiRequest(state: RootState, key: AiRequestKey): AiRequest | null {
  return selectAiRequests(state).find((request) => hasRequestKey(request, key)) ?? null;
}

/** Returns null when no request with `key` is queued. */
export function selectAiRequestStatus(
  state: RootState,
  key: AiRequestKey,
  now: Date,
): AiRequestStatusName | null {
  const request = selectAiRequest(state, key);
  if (!request) return null;
  if (request.phase === 'sending') return 'in_progress';
  if (!selectIsSubscribed(state, now)) return 'lapsed';
  if (request.phase === 'failed') return request.failure;
  if (selectAiConsent(state) !== 'granted') return 'consent_required';
  if (!selectIsOnline(state) || state.syncStatus.hasLastRunFailed) return 'unreachable';
  if (request.phase === 'backing_off' && request.failure === 'model_failure') return 'retrying';
  return request.failure ?? 'in_progress';
}

/** Newest first. */
export const selectRequestLog = createSelector(
  [(state: RootState) => state.requestLog.entries],
  sortLogEntries,
);
