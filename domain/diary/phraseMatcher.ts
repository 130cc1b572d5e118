/**
 * Matches phrase patterns against a word list.
 *
 * A pattern is a space-separated list of terms. A term lists alternative words with `|`, and the
 * term `...` skips up to MAX_GAP_WORD_COUNT words: `closed|signed ... deal` matches "closed the
 * Northwind deal". Patterns are indexed by first word, so the cost grows with the text's length
 * and not with the number of patterns.
 */

const GAP_TERM = '...';
const MAX_GAP_WORD_COUNT = 4;
const SENTENCE_END = '¶';

type Term = ReadonlySet<string> | typeof GAP_TERM;

/** Maps each first word to the remaining terms of the patterns that start with it. */
export type PhraseIndex = ReadonlyMap<string, readonly Term[][]>;

/** Word indexes of a match; `endIndex` is exclusive. */
export interface PhraseMatch {
  startIndex: number;
  endIndex: number;
}

/**
 * Lower-cases `text` and drops apostrophes and punctuation, which recognizers emit unreliably.
 * The end of a sentence stays as a word of its own, which no pattern spans.
 */
export function splitIntoWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/[.?!]\s|\n/g, SENTENCE_END);
  return normalizedText.match(/[a-z0-9à-ÿ]+|¶/g) ?? [];
}

export function createPhraseIndex(patterns: readonly string[]): PhraseIndex {
  const index = new Map<string, Term[][]>();
  for (const pattern of patterns) {
    const [firstTerm = '', ...laterTerms] = pattern.split(' ');
    const terms = laterTerms.map((term) =>
      term === GAP_TERM ? GAP_TERM : new Set(term.split('|')),
    );
    for (const firstWord of firstTerm.split('|')) {
      const termLists = index.get(firstWord) ?? [];
      termLists.push(terms);
      index.set(firstWord, termLists);
    }
  }
  return index;
}

export function findPhrases(words: readonly string[], index: PhraseIndex): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  words.forEach((word, startIndex) => {
    index.get(word)?.forEach((terms) => {
      const endIndex = matchTerms(words, startIndex + 1, terms, 0);
      if (endIndex !== null) matches.push({ startIndex, endIndex });
    });
  });
  return matches;
}

/** Returns the word index after the match of `terms` from `termIndex` on, or null. */
function matchTerms(
  words: readonly string[],
  wordIndex: number,
  terms: readonly Term[],
  termIndex: number,
): number | null {
  const term = terms[termIndex];
  if (term === undefined) return wordIndex;
  if (term !== GAP_TERM) {
    const isMatch = term.has(words[wordIndex] ?? '');
    return isMatch ? matchTerms(words, wordIndex + 1, terms, termIndex + 1) : null;
  }
  for (let skipCount = 0; skipCount <= MAX_GAP_WORD_COUNT; skipCount += 1) {
    const endIndex = matchTerms(words, wordIndex + skipCount, terms, termIndex + 1);
    if (endIndex !== null) return endIndex;
    if (words[wordIndex + skipCount] === SENTENCE_END) break;
  }
  return null;
}
