// The on-device coach: it selects and adapts catalog steps without an AI call.
import type { CoachContext } from '@/domain/ai/coachContext';
import type { StepProposal } from '@/domain/ai/contracts';
import { formatEmbeddedText } from '@/domain/career/formatEmbeddedText';
import type { CatalogStep } from '@/domain/career/templateSchemas';
import { findRejectionReason, type StepHistory } from '@/domain/coach/adaptation';
import { findLightestDay, fitProposal, listAvailableDays } from '@/domain/coach/fitProposal';
import type { CoachStep } from '@/domain/coach/schemas';

const TASK_PLACEHOLDER = '{task}';
const SUGGESTED_DAY_WINDOW_SIZE = 3;

export type CandidateStep = Omit<CatalogStep, 'skill'>;

export interface BuiltInCoachInput {
  context: CoachContext;
  milestoneId: string;
  /** In order of preference. */
  candidateSteps: readonly CandidateStep[];
  /** Every earlier step of the account, oldest first. */
  earlierSteps: readonly CoachStep[];
  stepHistory: StepHistory;
}

function isEmbeddedForm(text: string, { embedded }: CandidateStep): boolean {
  return embedded.text.split(TASK_PLACEHOLDER).every((fragment) => text.includes(fragment));
}

function isFormOf(text: string, candidateStep: CandidateStep): boolean {
  return (
    text === candidateStep.text ||
    text === candidateStep.smaller.text ||
    isEmbeddedForm(text, candidateStep)
  );
}

/** Unused steps keep their order and come first. The others follow, least recently used first. */
function sortByLastUse({ candidateSteps, earlierSteps }: BuiltInCoachInput): CandidateStep[] {
  return candidateSteps
    .map((candidateStep) => ({
      candidateStep,
      lastUseIndex: earlierSteps.findLastIndex(({ text }) => isFormOf(text, candidateStep)),
    }))
    .sort((left, right) => left.lastUseIndex - right.lastUseIndex)
    .map(({ candidateStep }) => candidateStep);
}

function chooseSuggestedDay(input: BuiltInCoachInput): string {
  const nearestDays = listAvailableDays(input.context.days).slice(0, SUGGESTED_DAY_WINDOW_SIZE);
  return findLightestDay(nearestDays)?.day ?? input.context.today;
}

function buildFullForm(candidateStep: CandidateStep, input: BuiltInCoachInput): StepProposal {
  return {
    text: candidateStep.text,
    rationale: candidateStep.rationale,
    milestoneId: input.milestoneId,
    minutes: candidateStep.minutes,
    suggestedDay: chooseSuggestedDay(input),
    deepWork: candidateStep.deepWork,
    embeddedTaskId: null,
  };
}

function buildSmallerForm(candidateStep: CandidateStep, input: BuiltInCoachInput): StepProposal {
  return { ...buildFullForm(candidateStep, input), ...candidateStep.smaller, deepWork: false };
}

/** Returns null without a suitable task, or when the form was just tried with another task. */
function buildEmbeddedForm(
  candidateStep: CandidateStep,
  input: BuiltInCoachInput,
): StepProposal | null {
  const { chain, recentSteps } = input.stepHistory;
  if ([...chain, ...recentSteps].some(({ text }) => isEmbeddedForm(text, candidateStep)))
    return null;

  const { minutes } = candidateStep.embedded;
  const taskDay = listAvailableDays(input.context.days).find(
    ({ freeMinutes, tasks }) => freeMinutes >= minutes && tasks.length > 0,
  );
  const task = taskDay?.tasks[0];
  if (!taskDay || !task) return null;
  return {
    ...buildSmallerForm(candidateStep, input),
    text: formatEmbeddedText(candidateStep, task.title),
    minutes,
    suggestedDay: taskDay.day,
    embeddedTaskId: task.id,
  };
}

function listFirstAttempts(input: BuiltInCoachInput): StepProposal[] {
  return sortByLastUse(input).flatMap((candidateStep) => {
    const fullForm = buildFullForm(candidateStep, input);
    const smallerForm = buildSmallerForm(candidateStep, input);
    const isFullFormFeasible = fitProposal(fullForm, input.context).minutes === fullForm.minutes;
    return isFullFormFeasible ? [fullForm, smallerForm] : [smallerForm];
  });
}

/** The reduced forms of the missed step come first, then those of the other steps. */
function listAdaptations(parentStep: CoachStep, input: BuiltInCoachInput): StepProposal[] {
  const missedSteps = input.candidateSteps.filter((step) => isFormOf(parentStep.text, step));
  return [...missedSteps, ...sortByLastUse(input)]
    .flatMap((step) => [buildSmallerForm(step, input), buildEmbeddedForm(step, input)])
    .filter((proposal) => proposal !== null);
}

/** Returns a proposal that is acceptable once fitted, or null when the catalog has none left. */
export function proposeBuiltInStep(input: BuiltInCoachInput): StepProposal | null {
  const { context, stepHistory } = input;
  const parentStep = stepHistory.chain.at(-1);
  const proposals = parentStep ? listAdaptations(parentStep, input) : listFirstAttempts(input);
  const proposal = proposals.find(
    (candidate) => findRejectionReason(fitProposal(candidate, context), stepHistory) === null,
  );
  return proposal ?? null;
}

/** Returns the skills that no win is tagged with, largest gap first. */
export function listSkillsWithoutEvidence(context: CoachContext): string[] {
  return context.skillGaps.filter((gap) => gap.evidenceCount === 0).map((gap) => gap.skill);
}
