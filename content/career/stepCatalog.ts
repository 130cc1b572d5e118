import { PLAN_TEMPLATES } from '@/content/career/planTemplates';
import type { Milestone } from '@/domain/career/schemas';
import type { CatalogStep } from '@/domain/career/templateSchemas';

const STEPS_BY_MILESTONE_ID = new Map(
  PLAN_TEMPLATES.flatMap((template) => template.milestones).map(({ id, steps }) => [id, steps]),
);

/** In the suggested order. Empty for a milestone that the user wrote. */
export function getCatalogSteps({
  templateMilestoneId,
}: Pick<Milestone, 'templateMilestoneId'>): CatalogStep[] {
  if (templateMilestoneId === null) return [];
  return STEPS_BY_MILESTONE_ID.get(templateMilestoneId) ?? [];
}
