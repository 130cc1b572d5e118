import type { CoachStep } from '@/domain/coach/schemas';
import { compareStrings } from '@/domain/text/compareStrings';

export const FOLLOW_UP_ANSWERS = ['done', 'partly', 'no_time', 'skipped'] as const;

/** After this many misses in one chain, the user is offered another milestone. */
export const MILESTONE_CHANGE_MISS_COUNT = 3;

export type FollowUpAnswer = (typeof FOLLOW_UP_ANSWERS)[number];
export type StepState = CoachStep['state'] | 'followup_due';

/** An active step with its derived state. */
export type ActiveStep = Omit<CoachStep, 'state'> & {
  state: 'proposed' | 'scheduled' | 'followup_due';
};

export type AnsweredStep = CoachStep & { state: FollowUpAnswer };

interface CreatedRecord {
  id: string;
  createdAt: string;
}

/** Oldest first. The id breaks ties, so that every device gets the same order. */
export function compareByCreation(left: CreatedRecord, right: CreatedRecord): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

function isFollowUpDue(step: CoachStep, today: string): boolean {
  return step.state === 'scheduled' && step.scheduledDay !== null && step.scheduledDay < today;
}

/** `followup_due` is derived and never stored, so a stale device cannot overwrite an answer. */
export function getStepState(step: CoachStep, today: string): StepState {
  return isFollowUpDue(step, today) ? 'followup_due' : step.state;
}

export function isStepAnswered(step: CoachStep): step is AnsweredStep {
  return FOLLOW_UP_ANSWERS.some((answer) => answer === step.state);
}

export function isStepMissed(step: Pick<CoachStep, 'state'>): boolean {
  return step.state === 'no_time' || step.state === 'partly';
}

function compareBySchedule(left: CoachStep, right: CoachStep): number {
  const dayOrder = compareStrings(left.scheduledDay ?? '', right.scheduledDay ?? '');
  return dayOrder || compareByCreation(left, right);
}

/** Sync can merge several active steps: the earliest scheduled wins, else the newest proposal. */
export function findActiveStep(steps: readonly CoachStep[], today: string): ActiveStep | null {
  const [scheduled] = steps.filter((step) => step.state === 'scheduled').sort(compareBySchedule);
  if (scheduled) {
    return { ...scheduled, state: isFollowUpDue(scheduled, today) ? 'followup_due' : 'scheduled' };
  }
  const proposals = steps.filter((step) => step.state === 'proposed').sort(compareByCreation);
  const newestProposal = proposals.at(-1);
  return newestProposal ? { ...newestProposal, state: 'proposed' } : null;
}

/** Returns `lastStep` and its ancestors, oldest first. */
export function getStepChain(steps: readonly CoachStep[], lastStep: CoachStep | null): CoachStep[] {
  if (!lastStep) return [];
  // Requiring a lower `attempt` guarantees termination, whatever the stored data holds.
  const parentStep = steps.find(
    (step) => step.id === lastStep.parentStepId && step.attempt < lastStep.attempt,
  );
  return [...getStepChain(steps, parentStep ?? null), lastStep];
}

/** The id is deterministic, so that a double tap or a second device creates one task. */
export function getCoachTaskId(step: Pick<CoachStep, 'id' | 'scheduleCount'>): string {
  return `${step.id}-${step.scheduleCount}`;
}
