import {
  selectActiveMilestone,
  selectCurrentPlan,
  selectPastPlans,
  selectPlanMilestones,
} from '@/store/career/careerSelectors';
import { acceptPlanDraft, setPromotionDate } from '@/store/career/planThunks';
import { selectProfile } from '@/store/profile/profileSelectors';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildCareerPlan, buildMilestone } from '@/tests/support/builders/career';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const PARTNER_GOAL = {
  currentLevel: 'law-senior-associate',
  targetLevel: 'law-partner',
  promotionDate: null,
};
const records = {
  careerPlans: [buildCareerPlan()],
  milestones: [buildMilestone({ dueDate: '2027-04-01' })],
};

describe('acceptPlanDraft', () => {
  it('activates the first milestone of the template', async () => {
    const { store } = await createTestStore();

    store.dispatch(acceptPlanDraft(PARTNER_GOAL));

    expect(selectActiveMilestone(store.getState())?.templateMilestoneId).toBe('law-state-ambition');
  });

  it('schedules the first review in three months', async () => {
    const { store } = await createTestStore();

    store.dispatch(acceptPlanDraft(PARTNER_GOAL));

    expect(selectCurrentPlan(store.getState())?.nextReviewAt).toBe('2027-06-09');
  });

  it('creates one plan when dispatched twice', async () => {
    const { store } = await createTestStore();

    store.dispatch(acceptPlanDraft(PARTNER_GOAL));
    store.dispatch(acceptPlanDraft(PARTNER_GOAL));

    expect(selectRecords(store.getState(), 'careerPlans')).toHaveLength(1);
  });

  it("updates the profile's levels", async () => {
    const { store } = await createTestStore();

    store.dispatch(acceptPlanDraft(PARTNER_GOAL));

    expect(selectProfile(store.getState()).currentLevel).toBe('law-senior-associate');
  });

  it('archives the previous plan with its milestones', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(acceptPlanDraft(PARTNER_GOAL));

    expect(selectPastPlans(store.getState())).toMatchObject([
      { id: 'plan-1', archivedOn: TEST_TODAY },
    ]);
    expect(selectPlanMilestones(store.getState(), 'plan-1')).toEqual(records.milestones);
  });

  it("keeps only the user's own milestones at the top level", async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(
      acceptPlanDraft({
        currentLevel: 'law-equity-partner',
        targetLevel: 'law-equity-partner',
        promotionDate: null,
      }),
    );

    expect(selectPlanMilestones(store.getState())).toMatchObject([{ templateMilestoneId: null }]);
  });
});

describe('selectCurrentPlan', () => {
  it('returns the newer plan when two devices each accepted one', async () => {
    const careerPlans = [
      buildCareerPlan({ id: 'newer' }),
      buildCareerPlan({ id: 'older', createdAt: '2027-03-01T09:00:00.000Z' }),
    ];
    const { store } = await createTestStore({ records: { careerPlans } });

    expect(selectCurrentPlan(store.getState())?.id).toBe('newer');
  });
});

describe('setPromotionDate', () => {
  it('replaces the due dates', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(setPromotionDate('2028-05-01'));

    expect(selectActiveMilestone(store.getState())?.dueDate).toBe('2028-05-01');
  });

  it('keeps the due dates when the promotion date is cleared', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(setPromotionDate(null));

    expect(selectActiveMilestone(store.getState())?.dueDate).toBe('2027-04-01');
  });
});
