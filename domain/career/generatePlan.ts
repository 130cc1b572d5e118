import {
  assignStatuses,
  isMilestoneDone,
  isMilestoneUnfinished,
  spreadDueDates,
} from './milestones';
import type { Milestone, SkillGap } from './schemas';
import { sortByGapSize } from './skillGaps';
import type { PlanStage } from './templateSchemas';
import { isSameName } from '@/domain/text/isSameName';

export type DraftMilestone = Omit<Milestone, 'id' | 'planId' | 'order'>;
export type DraftSkillGap = Omit<SkillGap, 'id' | 'planId'>;

/** A plan's content before the user accepts it and it becomes records. */
export interface PlanDraft {
  milestones: DraftMilestone[];
  skillGaps: DraftSkillGap[];
  networkStrategy: string[];
}

interface PlanInput {
  stages: PlanStage[];
  today: string;
  promotionDate: string | null;
  /** From the plan that this one replaces. */
  previousMilestones?: Milestone[];
  previousSkillGaps?: SkillGap[];
}

function chainMilestones(stages: PlanStage[]): DraftMilestone[] {
  return stages.flatMap(({ levelId, template }) =>
    template.milestones.map(({ id, title, completionCriterion, steps }) => ({
      templateMilestoneId: id,
      levelId,
      title,
      criterion: completionCriterion,
      skills: [...new Set(steps.map((step) => step.skill))],
      status: 'open',
      dueDate: null,
      completedOn: null,
    })),
  );
}

/** A skill in several stages keeps its earliest typical rating and its highest requirement. */
function mergeSkills(stages: PlanStage[]): DraftSkillGap[] {
  const skillGapById = new Map<string, DraftSkillGap>();
  for (const { skill, typical, required } of stages.flatMap(({ template }) => template.skills)) {
    const earlierGap = skillGapById.get(skill.id);
    skillGapById.set(skill.id, {
      templateSkillId: skill.id,
      skill: skill.name,
      current: earlierGap?.current ?? typical,
      required: Math.max(earlierGap?.required ?? required, required),
      isSelfRated: false,
    });
  }
  return [...skillGapById.values()];
}

/** Keeps self-ratings, and the skills that the user added unless a template has the same name. */
function carryOverSkills(
  skillGaps: DraftSkillGap[],
  previousSkillGaps: SkillGap[],
): DraftSkillGap[] {
  const isSameSkill = (gap: DraftSkillGap, previous: SkillGap): boolean =>
    gap.templateSkillId === previous.templateSkillId || isSameName(gap.skill, previous.skill);

  const ratedGaps = skillGaps.map((gap) => {
    const previous = previousSkillGaps.find((candidate) => isSameSkill(gap, candidate));
    return previous?.isSelfRated ? { ...gap, current: previous.current, isSelfRated: true } : gap;
  });
  const customGaps = previousSkillGaps.filter(
    (previous) =>
      previous.templateSkillId === null && !skillGaps.some((gap) => isSameSkill(gap, previous)),
  );
  return [...ratedGaps, ...customGaps];
}

/** Keeps completions, and appends the unfinished milestones that the user wrote. */
function carryOverMilestones(
  milestones: DraftMilestone[],
  previousMilestones: Milestone[],
): DraftMilestone[] {
  const doneMilestones = previousMilestones.filter(isMilestoneDone);
  const templateMilestones = milestones.map((milestone): DraftMilestone => {
    const done = doneMilestones.find(
      ({ templateMilestoneId }) => templateMilestoneId === milestone.templateMilestoneId,
    );
    return done ? { ...milestone, status: 'done', completedOn: done.completedOn } : milestone;
  });
  const customMilestones = previousMilestones.filter(
    (previous) => previous.templateMilestoneId === null && isMilestoneUnfinished(previous),
  );
  return [...templateMilestones, ...customMilestones];
}

export function generatePlan({
  stages,
  today,
  promotionDate,
  previousMilestones = [],
  previousSkillGaps = [],
}: PlanInput): PlanDraft {
  const milestones = assignStatuses(
    carryOverMilestones(chainMilestones(stages), previousMilestones),
  );
  return {
    milestones:
      promotionDate === null ? milestones : spreadDueDates(milestones, today, promotionDate),
    skillGaps: sortByGapSize(carryOverSkills(mergeSkills(stages), previousSkillGaps)),
    // Only the next promotion's contacts are actionable. Later ones arrive with the next plan.
    networkStrategy: stages[0]?.template.networkStrategy ?? [],
  };
}
