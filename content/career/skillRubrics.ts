import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import type { SkillRubric } from '@/domain/career/templateSchemas';

/** The ratings that a rubric describes. */
export const RUBRIC_LEVELS = [1, 3, 5] as const;

const SKILL_DEFINITIONS = [...Object.values(LAW_SKILLS), ...Object.values(CONSULTING_SKILLS)];

const GENERIC_RUBRIC: SkillRubric = {
  level1: 'You have had little chance to do this, or you need close guidance.',
  level3: 'You do this reliably on your own, and can give recent examples.',
  level5: 'Senior people point to you as the example, and you teach it to others.',
};

/** A skill that the user added has no `templateSkillId`, and gets the generic rubric. */
export function getSkillRubric(templateSkillId: string | null): SkillRubric {
  return SKILL_DEFINITIONS.find(({ id }) => id === templateSkillId)?.rubric ?? GENERIC_RUBRIC;
}
