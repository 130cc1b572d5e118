import { z } from 'zod/v3';

import { reviewFormSchema } from './formSchemas';

// A draft keeps text that is over its limit. The next date is not restored, because it depends on
// the day on which the review is finished.
const reviewDraftSchema = reviewFormSchema.omit({ nextReviewAt: true }).extend({
  newMilestones: z.array(z.object({ title: z.string() })),
  note: z.string(),
});

type ReviewDraft = z.infer<typeof reviewDraftSchema>;

function hasAnswers(draft: ReviewDraft): boolean {
  return (
    Object.keys(draft.ratingBySkillGapId).length > 0 ||
    draft.completedMilestoneIds.length > 0 ||
    draft.newMilestones.length > 0 ||
    draft.note !== ''
  );
}

/** Returns '' for a `draft` without answers. */
export function serializeReviewDraft(draft: ReviewDraft): string {
  return hasAnswers(draft) ? JSON.stringify(draft) : '';
}

/** Returns a draft without answers when `draftText` is empty or invalid. */
export function parseReviewDraft(draftText: string): ReviewDraft {
  try {
    return reviewDraftSchema.parse(JSON.parse(draftText));
  } catch {
    return { ratingBySkillGapId: {}, completedMilestoneIds: [], newMilestones: [], note: '' };
  }
}
