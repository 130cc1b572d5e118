import { listCandidateSteps } from '@/content/coach/listCandidateSteps';
import type { CoachContext } from '@/domain/ai/coachContext';
import type { StepProposal } from '@/domain/ai/contracts';
import { proposeBuiltInStep } from '@/domain/coach/builtInCoach';
import { fitProposal } from '@/domain/coach/fitProposal';
import type { CoachStep } from '@/domain/coach/schemas';
import { getText } from '@/i18n/getText';
import { getLocalNow, getToday } from '@/services/clock/clockService';
import {
  selectNextCreatedAt,
  selectProposals,
  selectStepHistory,
  selectSteps,
  type StepTarget,
} from '@/store/coach/coachSelectors';
import { selectCoachContext } from '@/store/coach/selectCoachContext';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

type StepOrigin = Pick<CoachStep, 'provenance' | 'isCrisisDetected'>;

export function supersedeProposals(): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of selectProposals(getState())) {
      dispatch(saveRecord('coachSteps', id, { state: 'superseded' }));
    }
  };
}

/** Stores `proposal` unchanged, as the only open proposal. It creates no task. */
export function createProposal(
  proposal: StepProposal,
  parentStep: CoachStep | null,
  origin: StepOrigin,
): AppThunk {
  return (dispatch, getState, { clock, ids }) => {
    dispatch(supersedeProposals());
    dispatch(
      createRecord('coachSteps', {
        ...proposal,
        ...origin,
        id: ids.createId(),
        date: getToday(clock),
        scheduledDay: null,
        scheduleCount: 0,
        state: 'proposed',
        parentStepId: parentStep?.id ?? null,
        attempt: (parentStep?.attempt ?? 0) + 1,
        createdAt: selectNextCreatedAt(getState(), clock.getNow()),
      }),
    );
  };
}

function explainDuration(
  original: StepProposal,
  { minutes }: StepProposal,
  context: CoachContext,
): string {
  if (context.isBurnoutCapped) return getText('coach.duration.burnout', { minutes });
  return minutes < original.minutes ? getText('coach.duration.shortened', { minutes }) : '';
}

/** Fits `proposal` to the current free minutes and the burnout cap, then stores it. */
export function createFittedProposal(
  proposal: StepProposal,
  target: StepTarget,
  origin: StepOrigin,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const context = selectCoachContext(getState(), target, getLocalNow(clock));
    const fitted = fitProposal(proposal, context);
    const rationale = `${fitted.rationale} ${explainDuration(proposal, fitted, context)}`.trim();
    // The proposed milestone can have been finished or deleted while the request was in flight.
    const isMilestoneOpen = context.plan.milestones.some(({ id }) => id === proposal.milestoneId);
    const milestoneId = isMilestoneOpen ? proposal.milestoneId : target.milestone.id;
    dispatch(createProposal({ ...fitted, rationale, milestoneId }, target.parentStep, origin));
  };
}

/** Returns the on-device coach's step for `target`, or null when its catalog has none left. */
export function findBuiltInProposal(target: StepTarget): AppThunk<StepProposal | null> {
  return (_dispatch, getState, { clock }) => {
    const context = selectCoachContext(getState(), target, getLocalNow(clock));
    return proposeBuiltInStep({
      context,
      milestoneId: target.milestone.id,
      candidateSteps: listCandidateSteps(target.milestone, context),
      earlierSteps: selectSteps(getState()),
      stepHistory: selectStepHistory(getState(), target),
    });
  };
}

export function createBuiltInProposal(proposal: StepProposal, target: StepTarget): AppThunk {
  return createFittedProposal(proposal, target, { provenance: 'catalog', isCrisisDetected: false });
}
