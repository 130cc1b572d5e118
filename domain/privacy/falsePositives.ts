// Matching ignores spacing and punctuation, so ordinary text can spell a listed name.
import type { IndexedVariant } from './nameIndex';
import { isInsideWord, type TextSpan } from './textSpans';
import type { Token } from './tokenizer';
import { AMBIGUOUS_PERSONAL_NAMES, FUNCTION_WORDS } from './wordLists';

/** Consecutive `tokens` of `text` whose concatenation, `key`, equals that of `variant`. */
interface Candidate extends TextSpan {
  text: string;
  tokens: readonly Token[];
  key: string;
  variant: IndexedVariant;
}

/** Up to this length, a name often equals two ordinary words. */
const MAX_PHRASE_KEY_LENGTH = 5;
/** Up to this length, a name is often part of another name. */
const MAX_WORD_PART_KEY_LENGTH = 6;
const MAX_CONTEXT_LENGTH = 100;
const LOWER_CASE_PHRASE_PATTERN = /^\p{L}+(?:[\s'’-]+\p{Ll}+)+$/u;
const FILE_NAME_OR_ADDRESS_PATTERN = /[\d_@#]|\.\w/;
const AMOUNT_PREFIX_PATTERN = /(?:[$£€]|\d[.,])$/;

function countHardSeparators(tokens: readonly Token[]): number {
  return tokens.filter((token, index) => index > 0 && token.separator === 'hard').length;
}

function getPrecedingText({ text, start }: Candidate): string {
  return text.slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start);
}

/** "north, wind" is not Northwind, while "St. Jude" is St Jude and "Pell, Orvane" is as listed. */
function crossesPhraseBoundary({ tokens, variant }: Candidate): boolean {
  if (countHardSeparators(tokens) <= countHardSeparators(variant.tokens)) return false;
  // Three or more words of a name in their order, or an abbreviated one, are a mention.
  const hasSameWords = tokens.length === variant.tokens.length;
  const isDistinctive = tokens.length > 2 || (tokens[0]?.key.length ?? 0) <= 2;
  return !(hasSameWords && isDistinctive);
}

/** "met a" is not Meta. */
function isOrdinaryPhrase({ text, start, end, tokens, key, variant }: Candidate): boolean {
  return (
    key.length <= MAX_PHRASE_KEY_LENGTH &&
    tokens.length > variant.tokens.length &&
    // A name that is spelt out, such as "a b b", has one token per letter.
    tokens.length < key.length &&
    tokens.some((token) => FUNCTION_WORDS.has(token.key)) &&
    LOWER_CASE_PHRASE_PATTERN.test(text.slice(start, end))
  );
}

/** "I will ask" does not mention a sponsor called Will. */
function isOrdinaryWord({ text, start, end, variant }: Candidate): boolean {
  const word = text.slice(start, end);
  return (
    variant.origin === 'partialName' &&
    (AMBIGUOUS_PERSONAL_NAMES.has(word) || FUNCTION_WORDS.has(word))
  );
}

/** "PowerPoint" does not mention Power, while "PowerDraft.docx" does. */
function isPartOfOtherName(candidate: Candidate): boolean {
  const { text, start, key } = candidate;
  if (key.length > MAX_WORD_PART_KEY_LENGTH || !/^[a-z]+$/.test(key)) return false;
  if (!isInsideWord(text, candidate)) return false;

  const wordStart = getPrecedingText(candidate).split(/\s/).at(-1);
  const [wordEnd] = text.slice(start, start + MAX_CONTEXT_LENGTH).split(/\s/);
  return !FILE_NAME_OR_ADDRESS_PATTERN.test(`${wordStart}${wordEnd}`);
}

/** "£3m" and "1.3m" are not 3M. */
function isAmount(candidate: Candidate): boolean {
  return (
    /^\d+[kmb]?$/.test(candidate.key) && AMOUNT_PREFIX_PATTERN.test(getPrecedingText(candidate))
  );
}

export function isFalsePositive(candidate: Candidate): boolean {
  return (
    crossesPhraseBoundary(candidate) ||
    isOrdinaryPhrase(candidate) ||
    isOrdinaryWord(candidate) ||
    isPartOfOtherName(candidate) ||
    isAmount(candidate)
  );
}
