import { truncatePseudonymizedText } from '@/domain/ai/truncation';
import { detectChatTopic } from '@/domain/coach/chatTopics';
import type { CoachMessage, ReplyReport } from '@/domain/coach/schemas';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import { pseudonymizeText } from '@/domain/privacy/pseudonymizer';
import { getToday } from '@/services/clock/clockService';
import { enqueueAiRequest, removeAiRequest } from '@/store/ai/aiSlice';
import { selectMessageRequest, selectNextCreatedAt } from '@/store/coach/coachSelectors';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import { createRecord, deleteRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

export function createMessage(fields: Omit<CoachMessage, 'date' | 'createdAt'>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const createdAt = selectNextCreatedAt(getState(), clock.getNow());
    dispatch(createRecord('coachMessages', { ...fields, date: getToday(clock), createdAt }));
  };
}

/** Replaces the request of an earlier unanswered message, so that one reply covers both. */
export function sendMessage(text: string): AppThunk {
  return (dispatch, getState, { ids }) => {
    const previousRequest = selectMessageRequest(getState());
    if (previousRequest) dispatch(removeAiRequest(previousRequest));

    const id = ids.createId();
    // Detected on the device too, so that the support link does not depend on a reply arriving.
    const isCrisisDetected = detectChatTopic(text) === 'crisis';
    dispatch(createMessage({ id, provenance: 'user', text, isCrisisDetected }));
    dispatch(enqueueAiRequest({ kind: 'sendCoachMessage', recordId: id }));
  };
}

/** The queue drops the request of a deleted message. */
export function discardMessage(messageId: string): AppThunk {
  return deleteRecord('coachMessages', messageId);
}

/** A report takes the id of the reported message or step, so each is reported at most once. */
export function reportReply({
  reportedRecordId,
  text,
  reason,
}: Omit<ReplyReport, 'id' | 'createdAt'>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const pseudonymizedText = pseudonymizeText(text, selectProtectedNames(getState()));
    dispatch(
      createRecord('replyReports', {
        id: reportedRecordId,
        reportedRecordId,
        text: truncatePseudonymizedText(pseudonymizedText, MAX_CHAT_MESSAGE_LENGTH),
        reason,
        createdAt: clock.getNow().toISOString(),
      }),
    );
  };
}
