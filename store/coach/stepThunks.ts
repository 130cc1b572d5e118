import type { RejectionReason } from '@/domain/ai/contracts';
import { truncateOutsideNames } from '@/domain/ai/requestPrivacy';
import { fitProposal } from '@/domain/coach/fitProposal';
import type { StepFields } from '@/domain/coach/schemas';
import {
  type FollowUpAnswer,
  getCoachTaskId,
  getStepState,
  isStepMissed,
} from '@/domain/coach/stepLifecycle';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { getLocalNow, getToday } from '@/services/clock/clockService';
import { enqueueAiRequest, removeAiRequest } from '@/store/ai/aiSlice';
import { selectIsSubscribed } from '@/store/billing/billingSelectors';
import { selectActiveMilestone, selectPlanMilestones } from '@/store/career/careerSelectors';
import { moveMilestone } from '@/store/career/milestoneThunks';
import {
  getStepRequestRecordId,
  selectNextStepTarget,
  selectStepRequest,
  selectStepTarget,
  type StepTarget,
} from '@/store/coach/coachSelectors';
import { createProposal, supersedeProposals } from '@/store/coach/proposalThunks';
import { selectCoachContext } from '@/store/coach/selectCoachContext';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

/** The queue holds one step request. Repeating a request for the same `target` changes nothing. */
export function requestStep(target: StepTarget, rejectionReason?: RejectionReason): AppThunk {
  return (dispatch, getState) => {
    const recordId = getStepRequestRecordId(target);
    const previousRequest = selectStepRequest(getState());
    if (previousRequest?.recordId === recordId) return;
    if (previousRequest) dispatch(removeAiRequest(previousRequest));
    dispatch(enqueueAiRequest({ kind: 'coachStep', recordId, rejectionReason }));
  };
}

export function requestNextStep(): AppThunk {
  return (dispatch, getState) => {
    const target = selectNextStepTarget(getState());
    if (target) dispatch(requestStep(target));
  };
}

/** Falls back to the active milestone when the one behind `recordId` is no longer open. */
function requestStepFor(recordId: string): AppThunk {
  return (dispatch, getState) => {
    const target = selectStepTarget(getState(), recordId);
    dispatch(target ? requestStep(target) : requestNextStep());
  };
}

/** "Not this one": the replacement of an adapted step keeps its parent and attempt number. */
export function declineProposal(stepId: string): AppThunk {
  return (dispatch, getState) => {
    const step = selectRecord(getState(), 'coachSteps', stepId);
    if (step?.state !== 'proposed') return;
    dispatch(supersedeProposals());
    dispatch(requestNextStep());
  };
}

/** "Add to planner": the only code that creates a coach task. `coachListeners` updates its step. */
export function scheduleStep(stepId: string, day: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const step = selectRecord(getState(), 'coachSteps', stepId);
    if (step?.state !== 'proposed' || !selectIsSubscribed(getState(), clock.getNow())) return;

    dispatch(
      createRecord('tasks', {
        id: getCoachTaskId(step),
        title: truncateOutsideNames(step.text, selectProtectedNames(getState()), MAX_TITLE_LENGTH),
        day,
        minutes: step.minutes,
        deepWork: step.deepWork,
        clientId: null,
        source: 'coach',
        stepId,
        done: false,
        createdAt: clock.getNow().toISOString(),
      }),
    );
  };
}

export function answerFollowUp(stepId: string, answer: FollowUpAnswer): AppThunk {
  return (dispatch, getState, { clock }) => {
    const step = selectRecord(getState(), 'coachSteps', stepId);
    if (!step || getStepState(step, getToday(clock)) !== 'followup_due') return;

    dispatch(saveRecord('coachSteps', stepId, { state: answer }));
    if (answer === 'done') dispatch(saveRecord('tasks', getCoachTaskId(step), { done: true }));
    if (isStepMissed({ state: answer })) dispatch(requestStepFor(stepId));
  };
}

/** Returns false when the step is no longer a proposal. */
export function editProposal(stepId: string, fields: StepFields): AppThunk<boolean> {
  return (dispatch, getState) => {
    const step = selectRecord(getState(), 'coachSteps', stepId);
    if (step?.state !== 'proposed') return false;
    // The rationale explains the coach's text, so it does not apply to the user's own.
    const authorship =
      fields.text === step.text ? {} : ({ provenance: 'user', rationale: '' } as const);
    dispatch(saveRecord('coachSteps', stepId, { ...fields, ...authorship }));
    return true;
  };
}

/** Answers the step request `recordId` with the user's own step. False if it is not queued. */
export function createManualProposal(recordId: string, fields: StepFields): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const target = selectStepTarget(getState(), recordId);
    const isRequestQueued = selectStepRequest(getState())?.recordId === recordId;
    if (!target || !isRequestQueued || !selectIsSubscribed(getState(), clock.getNow()))
      return false;

    const context = selectCoachContext(getState(), target, getLocalNow(clock));
    const proposal = {
      ...fields,
      rationale: '',
      milestoneId: target.milestone.id,
      suggestedDay: context.today,
      embeddedTaskId: null,
    };
    // Only the day is fitted, because the user chose the minutes.
    const { suggestedDay } = fitProposal(proposal, context);
    dispatch(
      createProposal({ ...proposal, suggestedDay }, target.parentStep, {
        provenance: 'user',
        isCrisisDetected: false,
      }),
    );
    return true;
  };
}

/** Makes `milestoneId` the active milestone, and starts a new chain for it. */
export function switchMilestone(milestoneId: string): AppThunk {
  return (dispatch, getState) => {
    const activeMilestoneId = selectActiveMilestone(getState())?.id;
    const activeIndex = selectPlanMilestones(getState()).findIndex(
      ({ id }) => id === activeMilestoneId,
    );
    if (activeIndex < 0) return;

    dispatch(moveMilestone(milestoneId, activeIndex));
    dispatch(supersedeProposals());
    dispatch(requestStepFor(milestoneId));
  };
}
