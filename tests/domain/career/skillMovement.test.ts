import {
  buildSkillRatings,
  combineSkillRatings,
  listChangedRatings,
} from '@/domain/career/skillMovement';
import { buildPlanReview, buildSkillGap } from '@/tests/support/builders/career';

function buildReviewWithRating(previous: number, current: number) {
  return buildPlanReview({
    skillRatings: [{ skillGapId: 'skill-gap-1', skill: 'Drafting', previous, current }],
  });
}

describe('skill movement', () => {
  it('counts a rating that was edited between reviews', () => {
    const ratings = buildSkillRatings(
      [buildSkillGap({ current: 3 })],
      {},
      buildReviewWithRating(1, 2),
    );

    expect(ratings).toMatchObject([{ previous: 2, current: 3 }]);
  });

  it('combines reviews into the first and the latest rating', () => {
    const ratings = combineSkillRatings([buildReviewWithRating(1, 2), buildReviewWithRating(2, 4)]);

    expect(ratings).toMatchObject([{ previous: 1, current: 4 }]);
  });

  it('omits an unchanged rating', () => {
    expect(listChangedRatings(buildReviewWithRating(3, 3).skillRatings)).toEqual([]);
  });
});
