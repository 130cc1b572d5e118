import {
  AI_CONTRACTS,
  type AiCallableName,
  type AiReplyByName,
  type AiRequestByName,
} from '@/domain/ai/contracts';
import { pseudonymizeRequest, restoreReply } from '@/domain/ai/requestPrivacy';
import { getLocalNow } from '@/services/clock/clockService';
import type { AiRequestFailure, AiRequestKey } from '@/store/ai/aiRequest';
import { selectAiRequest } from '@/store/ai/aiSelectors';
import {
  aiCallStarted,
  aiReplyRejected,
  aiRequestFailed,
  removeAiRequest,
} from '@/store/ai/aiSlice';
import { getAiRequestHandler } from '@/store/ai/getAiRequestHandler';
import { requestLogged } from '@/store/ai/requestLogSlice';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import { resolveCodeNameConflicts } from '@/store/privacy/privacyThunks';
import type { AppThunk } from '@/store/types';

function findPayloadFailure<Name extends AiCallableName>(
  kind: Name,
  payload: AiRequestByName[Name],
): AiRequestFailure | null {
  const { error } = AI_CONTRACTS[kind].requestSchema.safeParse(payload);
  if (!error) return null;
  return error.issues.some((issue) => issue.code === 'too_big') ? 'too_long' : 'invalid_request';
}

function handleReply<Name extends AiCallableName>(
  key: AiRequestKey<Name>,
  reply: AiReplyByName[Name],
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const handler = getAiRequestHandler(key.kind);
    const now = getLocalNow(clock);
    if (!handler.isAwaitingReply(getState(), key.recordId, now.today)) {
      dispatch(removeAiRequest(key));
      return;
    }
    const rejectionReason = handler.findRejectionReason?.(getState(), key.recordId, reply, now);
    if (rejectionReason) {
      dispatch(aiReplyRejected({ ...key, rejectionReason }));
      return;
    }
    dispatch(handler.applyReply(key.recordId, reply));
    dispatch(removeAiRequest(key));
  };
}

/** The only caller of `AiService`: builds, pseudonymises, logs and sends one queued request. */
export function sendAiRequest<Name extends AiCallableName>({
  kind,
  recordId,
}: AiRequestKey<Name>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ai, clock, ids }) => {
    const key = { kind, recordId };
    dispatch(resolveCodeNameConflicts());
    const request = getAiRequestHandler(kind).buildRequest(
      getState(),
      recordId,
      getLocalNow(clock),
    );
    if (!request) {
      dispatch(removeAiRequest(key));
      return;
    }

    const names = selectProtectedNames(getState());
    const payload = pseudonymizeRequest(request, names);
    const failure = findPayloadFailure(kind, payload);
    if (failure) {
      dispatch(aiRequestFailed({ ...key, failure }));
      return;
    }

    const callId = ids.createId();
    dispatch(aiCallStarted({ ...key, callId }));
    dispatch(requestLogged({ id: callId, kind, sentAt: clock.getNow().toISOString(), payload }));
    const result = await ai.sendRequest(kind, payload);

    if (selectAiRequest(getState(), key)?.callId !== callId) return;
    if (result.status === 'success') dispatch(handleReply(key, restoreReply(result.reply, names)));
    else dispatch(aiRequestFailed({ ...key, failure: result.reason }));
  };
}
