import { truncatePseudonymizedText } from '@/domain/ai/truncation';
import { detectChatTopic } from '@/domain/coach/chatTopics';
import { chatTextSchema, type CoachMessage, type ReplyReport } from '@/domain/coach/schemas';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import { pseudonymizeText } from '@/domain/privacy/pseudonymizer';
import { getToday } from '@/services/clock/clockService';
import { enqueueAiRequest, removeAiRequest } from '@/store/ai/aiSlice';
import { selectMessageRequest, selectNextCreatedAt } from '@/store/coach/coachSelectors';
import { selectDraft, setDraft } from '@/store/drafts/draftsSlice';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import { createRecord, deleteRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

export const MESSAGE_DRAFT_KEY = 'coachMessage';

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

/** Reads the draft from the store, so that a double tap sends it once. An invalid one is kept. */
export function sendDraftMessage(): AppThunk {
  return (dispatch, getState) => {
    const { data: text } = chatTextSchema.safeParse(selectDraft(getState(), MESSAGE_DRAFT_KEY));
    if (text === undefined) return;
    dispatch(sendMessage(text));
    dispatch(setDraft({ key: MESSAGE_DRAFT_KEY, text: '' }));
  };
}

/** The queue drops the request of a deleted message. */
export function discardMessage(messageId: string): AppThunk {
  return deleteRecord('coachMessages', messageId);
}

/** Returns an unanswered message to the composer, ahead of any text that is already there. */
export function moveMessageToDraft(messageId: string): AppThunk {
  return (dispatch, getState) => {
    const message = selectRecord(getState(), 'coachMessages', messageId);
    if (!message) return;
    const text = `${message.text}\n${selectDraft(getState(), MESSAGE_DRAFT_KEY)}`.trim();
    dispatch(setDraft({ key: MESSAGE_DRAFT_KEY, text }));
    dispatch(discardMessage(messageId));
  };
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
