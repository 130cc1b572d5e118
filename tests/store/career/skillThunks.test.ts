import { selectActiveMilestone, selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { deleteSkill, saveSkill } from '@/store/career/skillThunks';
import { buildCareerPlan, buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { createTestStore } from '@/tests/support/createTestStore';

const skillGap = buildSkillGap({ skill: 'Drafting', isSelfRated: false });
const records = {
  careerPlans: [buildCareerPlan()],
  skillGaps: [skillGap],
  milestones: [buildMilestone({ skills: ['Drafting', 'Advocacy'] })],
};

describe('skill thunks', () => {
  it('renames a skill on its milestones', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(saveSkill(skillGap.id, { skill: 'Writing' }));

    expect(selectActiveMilestone(store.getState())?.skills).toEqual(['Writing', 'Advocacy']);
  });

  it('removes a deleted skill from its milestones', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(deleteSkill(skillGap));

    expect(selectActiveMilestone(store.getState())?.skills).toEqual(['Advocacy']);
  });

  it('marks a typical rating as self-rated when it is saved unchanged', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(saveSkill(skillGap.id, {}));

    expect(selectPlanSkillGaps(store.getState())).toMatchObject([{ isSelfRated: true }]);
  });
});
