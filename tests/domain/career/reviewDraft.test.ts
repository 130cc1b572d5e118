import { parseReviewDraft, serializeReviewDraft } from '@/domain/career/reviewDraft';
import { MAX_NOTE_LENGTH } from '@/domain/limits';

const emptyDraft = parseReviewDraft('');

it('stores nothing for a review without answers', () => {
  expect(serializeReviewDraft(emptyDraft)).toBe('');
});

it('restores a note that is over its limit', () => {
  const draft = { ...emptyDraft, note: 'x'.repeat(MAX_NOTE_LENGTH + 1) };

  expect(parseReviewDraft(serializeReviewDraft(draft))).toEqual(draft);
});
