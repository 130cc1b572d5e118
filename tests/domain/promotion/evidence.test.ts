import { buildSkillIdMap, groupEvidence } from '@/domain/promotion/evidence';
import { buildSkillGap } from '@/tests/support/builders/career';
import { buildWin } from '@/tests/support/builders/tools';

const PLAN_SKILLS = [
  buildSkillGap({ id: 'drafting', skill: 'Drafting' }),
  buildSkillGap({ id: 'advocacy', skill: 'Advocacy' }),
];
const EARLIER_SKILL = buildSkillGap({
  id: 'earlier-drafting',
  planId: 'earlier-plan',
  skill: 'drafting',
});

function countEvidence(skillGapIds: string[]) {
  const skillIdMap = buildSkillIdMap([EARLIER_SKILL, ...PLAN_SKILLS], PLAN_SKILLS);
  const { skills, untaggedWins } = groupEvidence(
    [buildWin({ skillGapIds })],
    PLAN_SKILLS,
    skillIdMap,
  );
  const [drafting, advocacy] = skills.map(({ wins }) => wins.length);
  return { drafting, advocacy, untagged: untaggedWins.length };
}

it('counts a win for each of its skills', () => {
  expect(countEvidence(['drafting', 'advocacy'])).toEqual({
    drafting: 1,
    advocacy: 1,
    untagged: 0,
  });
});

it('counts a tag from an earlier plan for the skill of the same name', () => {
  expect(countEvidence(['earlier-drafting'])).toEqual({ drafting: 1, advocacy: 0, untagged: 0 });
});

it('counts a win once when two of its tags name one skill', () => {
  expect(countEvidence(['earlier-drafting', 'drafting']).drafting).toBe(1);
});

it('treats a win whose skill was deleted as untagged', () => {
  expect(countEvidence(['deleted-skill'])).toEqual({ drafting: 0, advocacy: 0, untagged: 1 });
});
