import type { RejectionReason, StepProposal } from '@/domain/ai/contracts';
import { findRejectionReason } from '@/domain/coach/adaptation';
import { fitProposal } from '@/domain/coach/fitProposal';
import type { CoachStep } from '@/domain/coach/schemas';
import { isStepMissed } from '@/domain/coach/stepLifecycle';
import type { LocalNow } from '@/domain/time/zonedTime';
import type { AiRequestHandler } from '@/store/ai/aiRequestHandler';
import { selectAiRequest } from '@/store/ai/aiSelectors';
import {
  selectActiveStep,
  selectStepHistory,
  selectSteps,
  selectStepTarget,
  type StepTarget,
} from '@/store/coach/coachSelectors';
import {
  createBuiltInProposal,
  createFittedProposal,
  findBuiltInProposal,
} from '@/store/coach/proposalThunks';
import { selectCoachContext } from '@/store/coach/selectCoachContext';
import { selectActivePause } from '@/store/pause/pauseSelectors';
import type { RootState } from '@/store/types';

/** False when another device has adapted `parentStep`, or answered it differently. */
function selectIsAwaitingAdaptation(state: RootState, parentStep: CoachStep): boolean {
  const hasAdaptation = selectSteps(state).some(
    (step) => step.parentStepId === parentStep.id && step.state !== 'superseded',
  );
  return isStepMissed(parentStep) && !hasAdaptation;
}

/** Checks `proposal` in the fitted form in which it would be stored. */
export function selectRejectionReason(
  state: RootState,
  proposal: StepProposal,
  target: StepTarget,
  now: LocalNow,
): RejectionReason | null {
  const fittedProposal = fitProposal(proposal, selectCoachContext(state, target, now));
  return findRejectionReason(fittedProposal, selectStepHistory(state, target));
}

export const coachStepHandler: AiRequestHandler<'coachStep'> = {
  isAwaitingReply(state, recordId, today) {
    const target = selectStepTarget(state, recordId);
    if (!target || selectActiveStep(state, today) || selectActivePause(state, today)) return false;
    return target.parentStep === null || selectIsAwaitingAdaptation(state, target.parentStep);
  },

  buildRequest(state, recordId, now) {
    const target = selectStepTarget(state, recordId);
    if (!target) return null;
    return {
      context: selectCoachContext(state, target, now),
      attempt: (target.parentStep?.attempt ?? 0) + 1,
      parentStepId: target.parentStep?.id ?? null,
      rejectionReason: selectAiRequest(state, { kind: 'coachStep', recordId })?.rejectionReason,
    };
  },

  findRejectionReason(state, recordId, reply, now) {
    const target = selectStepTarget(state, recordId);
    return target && selectRejectionReason(state, reply, target, now);
  },

  applyReply(recordId, { isCrisisDetected, ...proposal }) {
    return (dispatch, getState) => {
      const target = selectStepTarget(getState(), recordId);
      if (!target) return;
      dispatch(createFittedProposal(proposal, target, { provenance: 'ai', isCrisisDetected }));
    };
  },

  answerOnDevice(recordId) {
    return (dispatch, getState) => {
      const target = selectStepTarget(getState(), recordId);
      const proposal = target && dispatch(findBuiltInProposal(target));
      if (!target || !proposal) return false;
      dispatch(createBuiltInProposal(proposal, target));
      return true;
    };
  },
};
