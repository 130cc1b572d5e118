import { getCatalogSteps } from '@/content/career/stepCatalog';
import { buildGenericSteps } from '@/content/coach/genericSteps';
import { buildEvidenceStep, buildSponsorStep } from '@/content/coach/personalSteps';
import type { CoachContext } from '@/domain/ai/coachContext';
import type { Milestone } from '@/domain/career/schemas';
import type { CatalogStep } from '@/domain/career/templateSchemas';
import { type CandidateStep, listSkillsWithoutEvidence } from '@/domain/coach/builtInCoach';

const MAX_EVIDENCE_STEP_COUNT = 2;

function addEvidenceRationale(step: CatalogStep): CatalogStep {
  return {
    ...step,
    rationale: `${step.rationale} Your case has no evidence for “${step.skill}” yet.`,
  };
}

/** Returns the steps that the on-device coach chooses from for `milestone`, best first. */
export function listCandidateSteps(milestone: Milestone, context: CoachContext): CandidateStep[] {
  const skills = listSkillsWithoutEvidence(context);
  const lacksEvidence = ({ skill }: CatalogStep): boolean => skills.includes(skill);
  const catalogSteps = getCatalogSteps(milestone);
  const genericSteps = buildGenericSteps(milestone.title);

  const milestoneSteps = [
    ...catalogSteps.filter(lacksEvidence).map(addEvidenceRationale),
    ...catalogSteps.filter((step) => !lacksEvidence(step)),
    ...genericSteps,
  ];
  const personalSteps = [
    ...context.sponsors.filter((sponsor) => sponsor.isOverdue).map(buildSponsorStep),
    ...skills.slice(0, MAX_EVIDENCE_STEP_COUNT).map(buildEvidenceStep),
  ];

  // The two lists alternate, so that a long sponsor map does not displace the milestone.
  const pairCount = Math.max(milestoneSteps.length, personalSteps.length);
  return Array.from({ length: pairCount }, (_, index) => [
    milestoneSteps[index],
    personalSteps[index],
  ])
    .flat()
    .filter((step) => step !== undefined);
}
