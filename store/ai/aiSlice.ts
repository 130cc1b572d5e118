import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RejectionReason } from '@/domain/ai/contracts';
import {
  type AiRequest,
  type AiRequestFailure,
  type AiRequestKey,
  type AiRequestPhase,
  getPhaseAfterFailure,
  hasRequestKey,
} from '@/store/ai/aiRequest';
import {
  appForegrounded,
  connectivityChanged,
  sessionStarted,
} from '@/store/lifecycle/lifecycleActions';

interface AiState {
  /** Oldest first. */
  requests: AiRequest[];
}

type RequestAction<Fields = unknown> = PayloadAction<AiRequestKey & Fields>;

const initialState: AiState = { requests: [] };

function findRequest(state: AiState, key: AiRequestKey): AiRequest | undefined {
  return state.requests.find((request) => hasRequestKey(request, key));
}

function removeRequest(state: AiState, key: AiRequestKey): void {
  state.requests = state.requests.filter((request) => !hasRequestKey(request, key));
}

function resumeRequest(request: AiRequest): void {
  request.phase = 'ready';
  request.callId = null;
  request.failure = null;
}

function resumeRequests(state: AiState, phases: AiRequestPhase[]): void {
  state.requests.filter(({ phase }) => phases.includes(phase)).forEach(resumeRequest);
}

function recordFailure(request: AiRequest, failure: AiRequestFailure): void {
  request.failureCount += 1;
  if (failure === 'model_failure') request.modelFailureCount += 1;
  request.phase = getPhaseAfterFailure(failure, request.modelFailureCount);
  request.callId = null;
  request.failure = failure;
}

/** The persisted queue of AI requests. It is local to the device and holds no user text. */
export const aiSlice = createSlice({
  name: 'ai',
  initialState,
  reducers: {
    /** Replaces a request with the same key, so a reply that is still in flight is dropped. */
    enqueueAiRequest(state, { payload }: RequestAction<{ rejectionReason?: RejectionReason }>) {
      removeRequest(state, payload);
      state.requests.push({
        kind: payload.kind,
        recordId: payload.recordId,
        phase: 'ready',
        callId: null,
        failure: null,
        failureCount: 0,
        modelFailureCount: 0,
        rejectionReason: payload.rejectionReason ?? null,
      });
    },
    removeAiRequest(state, { payload }: RequestAction) {
      removeRequest(state, payload);
    },
    retryAiRequests(state) {
      resumeRequests(state, ['backing_off', 'suspended']);
    },
    aiCallStarted(state, { payload }: RequestAction<{ callId: string }>) {
      const request = findRequest(state, payload);
      if (!request) return;
      request.phase = 'sending';
      request.callId = payload.callId;
    },
    aiRequestFailed(state, { payload }: RequestAction<{ failure: AiRequestFailure }>) {
      const request = findRequest(state, payload);
      if (request) recordFailure(request, payload.failure);
    },
    aiReplyRejected(state, { payload }: RequestAction<{ rejectionReason: RejectionReason }>) {
      const request = findRequest(state, payload);
      if (!request) return;
      if (request.rejectionReason !== null) {
        recordFailure(request, 'no_different_step');
        return;
      }
      resumeRequest(request);
      request.rejectionReason = payload.rejectionReason;
    },
    retryDelayElapsed(state, { payload }: RequestAction) {
      const request = findRequest(state, payload);
      if (request) resumeRequest(request);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        resumeRequests(state, ['sending', 'backing_off', 'suspended']);
      })
      .addCase(appForegrounded, (state) => {
        resumeRequests(state, ['backing_off', 'suspended']);
      })
      .addCase(connectivityChanged, (state, { payload }) => {
        if (payload.isOnline) resumeRequests(state, ['backing_off']);
      }),
});

export const {
  enqueueAiRequest,
  removeAiRequest,
  retryAiRequests,
  aiCallStarted,
  aiRequestFailed,
  aiReplyRejected,
  retryDelayElapsed,
} = aiSlice.actions;
