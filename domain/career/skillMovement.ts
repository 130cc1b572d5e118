import type { PlanReview, SkillGap } from './schemas';

export type SkillRating = PlanReview['skillRatings'][number];

/** The last review is the baseline, so that a rating edited between reviews counts as movement. */
export function buildSkillRatings(
  skillGaps: SkillGap[],
  ratingBySkillGapId: Record<string, number>,
  lastReview: PlanReview | undefined,
): SkillRating[] {
  return skillGaps.map(({ id, skill, current }) => ({
    skillGapId: id,
    skill,
    previous:
      lastReview?.skillRatings.find(({ skillGapId }) => skillGapId === id)?.current ?? current,
    current: ratingBySkillGapId[id] ?? current,
  }));
}

/** Each skill's first and latest rating. `reviews` must be ordered oldest first. */
export function combineSkillRatings(reviews: PlanReview[]): SkillRating[] {
  const ratingById = new Map<string, SkillRating>();
  for (const rating of reviews.flatMap((review) => review.skillRatings)) {
    const { previous } = ratingById.get(rating.skillGapId) ?? rating;
    ratingById.set(rating.skillGapId, { ...rating, previous });
  }
  return [...ratingById.values()];
}

/** Largest rise first. */
export function listChangedRatings(ratings: SkillRating[]): SkillRating[] {
  const calculateChange = ({ previous, current }: SkillRating): number => current - previous;
  return ratings
    .filter((rating) => calculateChange(rating) !== 0)
    .sort((left, right) => calculateChange(right) - calculateChange(left));
}
