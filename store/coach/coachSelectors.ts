import { createSelector } from '@reduxjs/toolkit';

import { isMilestoneUnfinished } from '@/domain/career/milestones';
import type { Milestone } from '@/domain/career/schemas';
import { getStepHistory, type StepHistory } from '@/domain/coach/adaptation';
import { buildConversation } from '@/domain/coach/conversation';
import type { CoachMessage, CoachStep } from '@/domain/coach/schemas';
import {
  compareByCreation,
  findActiveStep,
  isStepMissed,
  MILESTONE_CHANGE_MISS_COUNT,
} from '@/domain/coach/stepLifecycle';
import type { AiRequest } from '@/store/ai/aiRequest';
import { selectAiRequests } from '@/store/ai/aiSelectors';
import { selectActiveMilestone, selectPlanMilestones } from '@/store/career/careerSelectors';
import { selectActivePause } from '@/store/pause/pauseSelectors';
import { selectRecord, selectRecords, selectRecordsInRange } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

/** What a new step is for: its milestone, and the missed step that it adapts, if any. */
export interface StepTarget {
  milestone: Milestone;
  parentStep: CoachStep | null;
}

/** Oldest first. */
export const selectSteps = createSelector(
  [(state: RootState) => selectRecords(state, 'coachSteps')],
  (steps): CoachStep[] => [...steps].sort(compareByCreation),
);

/** Oldest first. */
export const selectMessages = createSelector(
  [(state: RootState) => selectRecords(state, 'coachMessages')],
  (messages): CoachMessage[] => [...messages].sort(compareByCreation),
);

export function selectProposals(state: RootState): CoachStep[] {
  return selectRecords(state, 'coachSteps').filter((step) => step.state === 'proposed');
}

export const selectActiveStep = createSelector(
  [
    (state: RootState) => selectRecords(state, 'coachSteps'),
    (_state: RootState, today: string) => today,
  ],
  findActiveStep,
);

export const selectConversation = createSelector(
  [selectMessages, selectSteps, (_state: RootState, today: string) => today],
  buildConversation,
);

export const selectUnfinishedMilestones = createSelector(
  [(state: RootState) => selectPlanMilestones(state)],
  (milestones): Milestone[] => milestones.filter(isMilestoneUnfinished),
);

/** Later than every step and message, so that a wrong clock cannot reorder the conversation. */
export function selectNextCreatedAt(state: RootState, now: Date): string {
  const earliestTimesMs = [selectSteps(state).at(-1), selectMessages(state).at(-1)].map((record) =>
    record ? Date.parse(record.createdAt) + 1 : 0,
  );
  return new Date(Math.max(now.getTime(), ...earliestTimesMs)).toISOString();
}

export function selectStepHistory(state: RootState, target: StepTarget | null): StepHistory {
  return getStepHistory(selectSteps(state), target?.parentStep ?? null);
}

/** An open proposal does not prevent another, which supersedes it. */
export function selectCanProposeStep(state: RootState, today: string): boolean {
  const activeStep = selectActiveStep(state, today);
  const hasCommittedStep = activeStep !== null && activeStep.state !== 'proposed';
  return !hasCommittedStep && selectActivePause(state, today) === null;
}

/** The `recordId` of a `coachStep` request: the missed step's id, or else the milestone's. */
export function getStepRequestRecordId({ milestone, parentStep }: StepTarget): string {
  return parentStep?.id ?? milestone.id;
}

/** Reverses `getStepRequestRecordId`. Null when the milestone is finished, deleted or archived. */
export function selectStepTarget(state: RootState, recordId: string): StepTarget | null {
  const parentStep = selectRecord(state, 'coachSteps', recordId);
  const milestoneId = parentStep?.milestoneId ?? recordId;
  const milestone = selectUnfinishedMilestones(state).find(({ id }) => id === milestoneId);
  return milestone ? { milestone, parentStep } : null;
}

/** Returns the missed step whose adaptation has not been scheduled yet. */
function selectUnresolvedMiss(state: RootState): CoachStep | null {
  const latestStep = selectSteps(state).at(-1);
  if (!latestStep) return null;
  if (isStepMissed(latestStep)) return latestStep;
  const isUnaccepted = latestStep.state === 'proposed' || latestStep.state === 'superseded';
  return isUnaccepted ? selectRecord(state, 'coachSteps', latestStep.parentStepId) : null;
}

/** The active milestone, continuing its chain if the latest attempt was missed. */
export function selectNextStepTarget(state: RootState): StepTarget | null {
  const milestone = selectActiveMilestone(state);
  if (!milestone) return null;
  const missedStep = selectUnresolvedMiss(state);
  return { milestone, parentStep: missedStep?.milestoneId === milestone.id ? missedStep : null };
}

export function selectStepRequest(state: RootState): AiRequest | null {
  return selectAiRequests(state).find(({ kind }) => kind === 'coachStep') ?? null;
}

export function selectMessageRequest(state: RootState): AiRequest | null {
  return selectAiRequests(state).find(({ kind }) => kind === 'sendCoachMessage') ?? null;
}

/** Returns the id of the milestone whose chain has enough misses to offer another, or null. */
export function selectRepeatedlyMissedMilestoneId(state: RootState): string | null {
  const missedStep = selectUnresolvedMiss(state);
  if (!missedStep || missedStep.attempt < MILESTONE_CHANGE_MISS_COUNT) return null;
  const isBeingAdapted =
    selectStepRequest(state)?.recordId === missedStep.id ||
    selectSteps(state).at(-1)?.state === 'proposed';
  return isBeingAdapted ? missedStep.milestoneId : null;
}

/** Returns the day of the latest step, if it is done and no win has been logged for it. */
export function selectDoneStepDayWithoutWin(state: RootState, today: string): string | null {
  const latestStep = selectSteps(state).at(-1);
  if (latestStep?.state !== 'done') return null;
  const day = latestStep.scheduledDay ?? latestStep.date;
  const wins = selectRecordsInRange(state, 'wins', day, today);
  return wins.some(({ source }) => source === 'coach') ? null : day;
}
