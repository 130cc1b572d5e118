import type { ReviewFormValues } from '@/domain/career/formSchemas';
import {
  selectCurrentPlan,
  selectPlanMilestones,
  selectPlanReviews,
  selectPlanSkillGaps,
} from '@/store/career/careerSelectors';
import { completeReview, moveNextReview } from '@/store/career/reviewThunks';
import { buildCareerPlan, buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildWin } from '@/tests/support/builders/tools';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const records = {
  careerPlans: [buildCareerPlan({ lastReviewAt: '2027-01-15', nextReviewAt: '2027-04-15' })],
  milestones: [buildMilestone()],
  skillGaps: [buildSkillGap({ current: 2 })],
};

function buildAnswers(overrides: Partial<ReviewFormValues> = {}): ReviewFormValues {
  return {
    ratingBySkillGapId: {},
    completedMilestoneIds: [],
    newMilestones: [],
    note: '',
    nextReviewAt: '2027-06-09',
    ...overrides,
  };
}

describe('moveNextReview', () => {
  it('does not let repeated moves exceed 30 days in total', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(moveNextReview('2027-05-10'));
    store.dispatch(moveNextReview('2027-06-01'));

    expect(selectCurrentPlan(store.getState())?.nextReviewAt).toBe('2027-05-15');
  });
});

describe('completeReview', () => {
  it('restarts the review cycle today, also before the review is due', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(completeReview(buildAnswers({ nextReviewAt: '2027-06-20' })));

    expect(selectCurrentPlan(store.getState())).toMatchObject({
      lastReviewAt: TEST_TODAY,
      nextReviewAt: '2027-06-20',
    });
  });

  it('applies a new rating to the plan', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(completeReview(buildAnswers({ ratingBySkillGapId: { 'skill-gap-1': 3 } })));

    expect(selectPlanSkillGaps(store.getState())).toMatchObject([{ current: 3 }]);
  });

  it('completes the selected milestones', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(completeReview(buildAnswers({ completedMilestoneIds: ['milestone-1'] })));

    expect(selectPlanMilestones(store.getState())).toMatchObject([
      { status: 'done', completedOn: TEST_TODAY },
    ]);
  });

  it('adds only the new milestones that have a title', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(
      completeReview(buildAnswers({ newMilestones: [{ title: '' }, { title: 'Secondment' }] })),
    );

    expect(selectPlanMilestones(store.getState()).map(({ title }) => title)).toEqual([
      'Secure a sponsor',
      'Secondment',
    ]);
  });

  it('counts the steps and wins since the last review', async () => {
    const days = ['2027-01-14', '2027-01-15', TEST_TODAY];
    const wins = days.map((date) => buildWin({ id: date, date }));
    const coachSteps = days.map((date) =>
      buildCoachStep({ id: date, date, scheduledDay: date, state: 'done' }),
    );
    const { store } = await createTestStore({ records: { ...records, wins, coachSteps } });

    store.dispatch(completeReview(buildAnswers()));

    expect(selectPlanReviews(store.getState())).toMatchObject([{ doneStepCount: 2, winCount: 2 }]);
  });
});
