import { PLAN_TEMPLATES } from '@/content/career/planTemplates';
import type {
  CoachContext,
  ContextDay,
  ContextMilestone,
  ContextStep,
} from '@/domain/ai/coachContext';
import type { StepProposal } from '@/domain/ai/contracts';
import { truncatePseudonymizedText } from '@/domain/ai/truncation';
import { formatEmbeddedText } from '@/domain/career/formatEmbeddedText';
import type { CatalogStep } from '@/domain/career/templateSchemas';
import { normalizeStepText } from '@/domain/coach/adaptation';
import { fitProposal, listAvailableDays } from '@/domain/coach/fitProposal';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { ModelError } from '@/functions/src/model/modelClient';

type StepIdea = Pick<StepProposal, 'text' | 'rationale' | 'minutes'> &
  Partial<Pick<StepProposal, 'deepWork' | 'embeddedTaskId'>>;

const MAX_SUBJECT_LENGTH = 70;

/** The fake model borrows the bundled catalog, so that its steps read like a real model's. */
function findCatalogSteps({ title }: ContextMilestone): CatalogStep[] {
  const milestoneTemplates = PLAN_TEMPLATES.flatMap(({ milestones }) => milestones);
  return milestoneTemplates.find((template) => template.title === title)?.steps ?? [];
}

function listAdaptedIdeas(
  { smaller, embedded, rationale }: CatalogStep,
  day: ContextDay | undefined,
): StepIdea[] {
  const embeddedIdeas = (day?.tasks ?? []).slice(0, 1).map((task) => ({
    text: formatEmbeddedText(
      { embedded },
      truncatePseudonymizedText(task.title, MAX_SUBJECT_LENGTH),
    ),
    minutes: embedded.minutes,
    rationale: `This version is part of work that you have already planned. ${rationale}`,
    embeddedTaskId: task.id,
  }));
  return [{ ...smaller, rationale: `This is a smaller version. ${rationale}` }, ...embeddedIdeas];
}

function listGenericIdeas(subject: string): StepIdea[] {
  const quotedSubject = `“${truncatePseudonymizedText(subject, MAX_SUBJECT_LENGTH)}”`;
  return [
    {
      text: `At your next one-to-one, ask what would count as real progress on ${quotedSubject}.`,
      rationale: 'It is easier to meet a standard that someone senior has spelled out.',
      minutes: 20,
    },
    {
      text: `Before you close your laptop, write down one recent example for ${quotedSubject}.`,
      rationale: 'A committee remembers examples, and they are hard to recall months later.',
      minutes: 10,
    },
    {
      text: `Over your first coffee, message one colleague who could advise you on ${quotedSubject}.`,
      rationale: 'Someone who has just done it knows what mattered.',
      minutes: 5,
    },
  ];
}

/** In order of preference. An adaptation starts with the forms of the step that was missed. */
function listIdeas(
  context: CoachContext,
  milestone: ContextMilestone,
  day: ContextDay | undefined,
): StepIdea[] {
  const catalogSteps = findCatalogSteps(milestone);
  const genericIdeas = [milestone.title, ...context.skillGaps.map(({ skill }) => skill)].flatMap(
    listGenericIdeas,
  );
  const [firstAttempt] = context.stepChain;
  if (!firstAttempt) {
    const fittingIdeas = catalogSteps.map((step) =>
      step.minutes <= context.maxStepMinutes
        ? step
        : { ...step.smaller, rationale: step.rationale },
    );
    return [...fittingIdeas, ...genericIdeas];
  }

  const missedSteps = catalogSteps.filter(({ text }) => text === firstAttempt.text);
  const adaptedIdeas = [...missedSteps, ...catalogSteps].flatMap((step) =>
    listAdaptedIdeas(step, day),
  );
  return [...adaptedIdeas, ...genericIdeas];
}

function hasSameSchedule(proposal: StepProposal, step: ContextStep | undefined): boolean {
  return (
    proposal.minutes === step?.minutes &&
    proposal.suggestedDay === step.day &&
    proposal.embeddedTaskId === step.embeddedTaskId
  );
}

function isNewProposal(proposal: StepProposal, { stepChain, recentSteps }: CoachContext): boolean {
  const earlierTexts = [...stepChain, ...recentSteps].map(({ text }) => normalizeStepText(text));
  return (
    !earlierTexts.includes(normalizeStepText(proposal.text)) &&
    !hasSameSchedule(proposal, stepChain.at(-1))
  );
}

export function buildFakeStep(context: CoachContext): StepProposal {
  const milestone = context.plan.milestones.find(({ id }) => id === context.plan.targetMilestoneId);
  if (!milestone) throw new ModelError('invalid_reply', 'context.plan has no target milestone');

  const missedDay = context.stepChain.at(-1)?.day;
  const day = listAvailableDays(context.days).find((candidate) => candidate.day !== missedDay);
  const proposals = listIdeas(context, milestone, day).map((idea) =>
    fitProposal(
      {
        text: truncatePseudonymizedText(idea.text, MAX_TITLE_LENGTH),
        rationale: idea.rationale,
        milestoneId: milestone.id,
        minutes: idea.minutes,
        suggestedDay: day?.day ?? context.today,
        deepWork: idea.deepWork ?? false,
        embeddedTaskId: idea.embeddedTaskId ?? null,
      },
      context,
    ),
  );

  const proposal = proposals.find((candidate) => isNewProposal(candidate, context));
  if (!proposal)
    throw new ModelError(
      'invalid_reply',
      `all ${proposals.length} fake steps repeat an earlier step`,
    );
  return proposal;
}
