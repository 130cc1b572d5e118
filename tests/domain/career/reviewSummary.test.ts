import { type ReviewSource, summarizeReviewPeriod } from '@/domain/career/reviewSummary';
import { buildBurnoutScore } from '@/tests/support/builders/burnout';
import { buildMilestone, buildPlanReview } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const EMPTY_SOURCE: ReviewSource = {
  firstDay: '2027-01-15',
  lastDay: TEST_TODAY,
  steps: [],
  wins: [],
  burnoutScores: [],
  milestones: [],
  reviews: [],
};

describe('summarizeReviewPeriod', () => {
  it('averages only the days that have a score', () => {
    const burnoutScores = [40, null, 61].map((score) =>
      buildBurnoutScore({ date: TEST_TODAY, score }),
    );

    expect(summarizeReviewPeriod({ ...EMPTY_SOURCE, burnoutScores }).meanBurnoutScore).toBe(51);
  });

  it('has no average for a period without scores', () => {
    expect(summarizeReviewPeriod(EMPTY_SOURCE).meanBurnoutScore).toBeNull();
  });

  it('counts a step that was proposed before the period and done within it', () => {
    const steps = [
      buildCoachStep({ date: '2027-01-12', scheduledDay: '2027-01-18', state: 'done' }),
    ];

    expect(summarizeReviewPeriod({ ...EMPTY_SOURCE, steps }).doneStepCount).toBe(1);
  });

  it('lists a milestone that was completed within the period', () => {
    const milestones = [buildMilestone({ status: 'done', completedOn: '2027-02-01' })];

    expect(summarizeReviewPeriod({ ...EMPTY_SOURCE, milestones }).completedMilestones).toEqual(
      milestones,
    );
  });

  it('omits a milestone that the last review closed', () => {
    const milestones = [
      buildMilestone({ title: 'Secondment', status: 'done', completedOn: '2027-01-15' }),
    ];
    const reviews = [buildPlanReview({ completedMilestoneTitles: ['Secondment'] })];

    const summary = summarizeReviewPeriod({ ...EMPTY_SOURCE, milestones, reviews });

    expect(summary.completedMilestones).toEqual([]);
  });
});
