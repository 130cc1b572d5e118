import { findNameMatches } from './nameMatcher';
import type { ProtectedName } from './protectedName';
import { CAPITALIZED_COMMON_WORDS } from './wordLists';

const MAX_CANDIDATE_COUNT = 8;
// The first word of a sentence is capitalised whether or not it is a name.
const SENTENCE_START_PATTERN = /(?:^|[.!?]\s|\n)\s*\S+/g;
const CAPITALIZED_PHRASE_PATTERN =
  /(?<!\p{L})\p{Lu}[\p{L}\p{M}\d]+(?:(?: & | |-)\p{Lu}[\p{L}\p{M}\d]+)*/gu;

/** Capitalised phrases that are not on the list. They are suggestions, and only the user adds one. */
export function findNameCandidates(
  text: string,
  protectedNames: readonly ProtectedName[],
): string[] {
  const phrases = text.replace(SENTENCE_START_PATTERN, '.').match(CAPITALIZED_PHRASE_PATTERN) ?? [];
  return [...new Set(phrases)]
    .filter((phrase) => !CAPITALIZED_COMMON_WORDS.has(phrase.toLowerCase()))
    .filter((phrase) => findNameMatches(phrase, protectedNames).length === 0)
    .slice(0, MAX_CANDIDATE_COUNT);
}
