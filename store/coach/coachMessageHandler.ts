import { type ChatTurn, MAX_REQUEST_MESSAGE_COUNT, type StepProposal } from '@/domain/ai/contracts';
import { detectChatTopic } from '@/domain/coach/chatTopics';
import type { CoachMessage } from '@/domain/coach/schemas';
import { getText } from '@/i18n/getText';
import { getLocalNow } from '@/services/clock/clockService';
import type { AiRequestHandler } from '@/store/ai/aiRequestHandler';
import { createMessage } from '@/store/coach/chatThunks';
import {
  selectCanProposeStep,
  selectMessages,
  selectNextStepTarget,
} from '@/store/coach/coachSelectors';
import { selectRejectionReason } from '@/store/coach/coachStepHandler';
import { composeBuiltInReply } from '@/store/coach/composeBuiltInReply';
import {
  createBuiltInProposal,
  createFittedProposal,
  findBuiltInProposal,
} from '@/store/coach/proposalThunks';
import { selectCoachContext } from '@/store/coach/selectCoachContext';
import { requestStep } from '@/store/coach/stepThunks';
import { selectRecord } from '@/store/records/recordSelectors';
import type { AppThunk, RootState } from '@/store/types';

/** The id is deterministic, so that a repeated request creates one reply. */
function getReplyId(messageId: string): string {
  return `${messageId}-reply`;
}

function buildChatTurn({ provenance, text }: CoachMessage): ChatTurn {
  return { author: provenance === 'user' ? 'user' : 'coach', text };
}

/**
 * Returns the latest turns up to and including the message `messageId`. They start after the last
 * reply of the on-device coach, because the user wrote the messages before it without AI consent.
 */
function selectChatTurns(state: RootState, messageId: string): ChatTurn[] {
  const allMessages = selectMessages(state);
  const endIndex = allMessages.findLastIndex(({ id }) => id === messageId) + 1;
  const messages = allMessages.slice(0, endIndex).slice(-MAX_REQUEST_MESSAGE_COUNT);
  const startIndex = messages.findLastIndex(({ provenance }) => provenance === 'catalog') + 1;
  return messages.slice(startIndex).map(buildChatTurn);
}

function proposeStepFromChat(proposal: StepProposal): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = getLocalNow(clock);
    const target = selectNextStepTarget(getState());
    if (!target || !selectCanProposeStep(getState(), now.today)) return;

    const rejectionReason = selectRejectionReason(getState(), proposal, target, now);
    if (rejectionReason) {
      dispatch(requestStep(target, rejectionReason));
      return;
    }
    // The reply message holds the crisis flag, so the step does not repeat it.
    dispatch(createFittedProposal(proposal, target, { provenance: 'ai', isCrisisDetected: false }));
  };
}

export const coachMessageHandler: AiRequestHandler<'sendCoachMessage'> = {
  isAwaitingReply(state, messageId) {
    return (
      selectRecord(state, 'coachMessages', messageId) !== null &&
      selectRecord(state, 'coachMessages', getReplyId(messageId)) === null
    );
  },

  buildRequest(state, messageId, now) {
    return {
      context: selectCoachContext(state, selectNextStepTarget(state), now),
      messages: selectChatTurns(state, messageId),
    };
  },

  applyReply(messageId, { reply, step, isCrisisDetected }) {
    return (dispatch) => {
      const id = getReplyId(messageId);
      dispatch(createMessage({ id, provenance: 'ai', text: reply, isCrisisDetected }));
      if (step) dispatch(proposeStepFromChat(step));
    };
  },

  answerOnDevice(messageId) {
    return (dispatch, getState, { clock }) => {
      const topic = detectChatTopic(
        selectRecord(getState(), 'coachMessages', messageId)?.text ?? '',
      );
      const target = selectNextStepTarget(getState());
      const context = selectCoachContext(getState(), target, getLocalNow(clock));
      const isStepRequested = target !== null && topic === 'step' && context.canProposeStep;
      const proposal = isStepRequested ? dispatch(findBuiltInProposal(target)) : null;

      dispatch(
        createMessage({
          id: getReplyId(messageId),
          provenance: 'catalog',
          text: proposal ? getText('coach.builtIn.step') : composeBuiltInReply(topic, context),
          isCrisisDetected: topic === 'crisis',
        }),
      );
      if (target && proposal) dispatch(createBuiltInProposal(proposal, target));
      return true;
    };
  },
};
