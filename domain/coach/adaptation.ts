import { CONTEXT_LIST_LIMITS } from '@/domain/ai/coachContext';
import type { RejectionReason, StepProposal } from '@/domain/ai/contracts';
import type { CoachStep } from '@/domain/coach/schemas';
import { getStepChain } from '@/domain/coach/stepLifecycle';

/** The steps that a new proposal must differ from. */
export interface StepHistory {
  /** Earlier attempts, oldest first. The last one is the parent. Empty for a first attempt. */
  chain: CoachStep[];
  /** The latest steps outside `chain`, newest first. */
  recentSteps: CoachStep[];
}

/** `steps` must be ordered oldest first. */
export function getStepHistory(
  steps: readonly CoachStep[],
  parentStep: CoachStep | null,
): StepHistory {
  const chain = getStepChain(steps, parentStep);
  const otherSteps = steps.filter((step) => !chain.includes(step));
  return { chain, recentSteps: otherSteps.slice(-CONTEXT_LIST_LIMITS.recentSteps).reverse() };
}

/** Removes case, spacing and punctuation. */
export function normalizeStepText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function isTextRepeated(text: string, steps: readonly CoachStep[]): boolean {
  const normalizedText = normalizeStepText(text);
  return steps.some((step) => normalizeStepText(step.text) === normalizedText);
}

function hasSameSchedule(proposal: StepProposal, parentStep: CoachStep): boolean {
  return (
    proposal.minutes === parentStep.minutes &&
    proposal.suggestedDay === (parentStep.scheduledDay ?? parentStep.suggestedDay) &&
    proposal.embeddedTaskId === parentStep.embeddedTaskId
  );
}

/** Returns null when `proposal` differs enough from `history` to be shown. */
export function findRejectionReason(
  proposal: StepProposal,
  { chain, recentSteps }: StepHistory,
): RejectionReason | null {
  if (isTextRepeated(proposal.text, [...chain, ...recentSteps])) return 'repeated_text';
  const parentStep = chain.at(-1);
  return parentStep && hasSameSchedule(proposal, parentStep) ? 'unchanged_schedule' : null;
}
