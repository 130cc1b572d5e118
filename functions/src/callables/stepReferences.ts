import type { z } from 'zod/v3';

import type { CoachContext } from '@/domain/ai/coachContext';
import { type StepProposal, stepProposalSchema } from '@/domain/ai/contracts';

type ReferenceSchemas = Record<'milestoneId' | 'suggestedDay', z.ZodType<string>>;

/** Field schemas that accept only a milestone and a day that `context` lists. */
export function createReferenceSchemas({ plan, days }: CoachContext): ReferenceSchemas {
  const { milestoneId, suggestedDay } = stepProposalSchema.shape;
  return {
    milestoneId: milestoneId.refine((value) => plan.milestones.some(({ id }) => id === value)),
    suggestedDay: suggestedDay.refine((value) => days.some(({ day }) => day === value)),
  };
}

/** A step is usable without its embedding, so a wrong task id does not fail the call. */
export function removeUnknownEmbedding<Step extends StepProposal>(
  step: Step,
  context: CoachContext,
): Step {
  const tasks = context.days.find(({ day }) => day === step.suggestedDay)?.tasks ?? [];
  const isKnownTask = tasks.some(({ id }) => id === step.embeddedTaskId);
  return isKnownTask ? step : { ...step, embeddedTaskId: null };
}
