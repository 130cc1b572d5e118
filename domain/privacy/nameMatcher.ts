import { getNameIndex, type IndexedVariant, type NameIndex } from './nameIndex';
import type { ProtectedName } from './protectedName';
import { tokenizeText, type Token } from './tokenizer';
import { AMBIGUOUS_PERSONAL_NAMES, FUNCTION_WORDS } from './wordLists';

export interface NameMatch {
  start: number;
  end: number;
  protectedName: ProtectedName;
}

/** Up to this length, a name often equals two ordinary words: Meta and "met a". */
const MAX_SHORT_KEY_LENGTH = 5;
const TRAILING_PUNCTUATION_PATTERN = /^[.!?$*#'’"”)\]）]+/;

function countHardSeparators(tokens: readonly Token[]): number {
  return tokens.filter((token, index) => index > 0 && token.separator === 'hard').length;
}

/** "north, wind" is not Northwind, while "St. Jude" is St Jude and "Pell, Orvane" is as listed. */
function crossesPhraseBoundary(tokens: readonly Token[], variant: IndexedVariant): boolean {
  if (countHardSeparators(tokens) <= countHardSeparators(variant.tokens)) return false;
  // Three or more words of a name in their order, or an abbreviated one, are no coincidence.
  const hasSameWords = tokens.length === variant.tokens.length;
  const isDistinctive = tokens.length > 2 || (tokens[0]?.key.length ?? 0) <= 2;
  return !(hasSameWords && isDistinctive);
}

function isOrdinaryPhrase(tokens: readonly Token[], variant: IndexedVariant, key: string): boolean {
  return (
    key.length <= MAX_SHORT_KEY_LENGTH &&
    tokens.length > variant.tokens.length &&
    // A name that is spelt out, such as "A B B", has one token per letter.
    tokens.length < key.length &&
    tokens.some((token, index) => index > 0 && token.separator !== 'none') &&
    tokens.some((token) => FUNCTION_WORDS.has(token.key))
  );
}

/** "I will ask" does not mention a sponsor called Will. */
function isOrdinaryWord(matchedText: string, variant: IndexedVariant): boolean {
  return (
    variant.origin === 'partialName' &&
    (AMBIGUOUS_PERSONAL_NAMES.has(matchedText) || FUNCTION_WORDS.has(matchedText))
  );
}

/** Extends a match over the name's own closing punctuation, as in "S.A." or "(UK)". */
function getMatchEnd(text: string, tokenEnd: number, variant: IndexedVariant): number {
  const remainder = variant.source.slice(variant.tokens.at(-1)?.end);
  const punctuation = TRAILING_PUNCTUATION_PATTERN.exec(remainder)?.[0] ?? '';
  return text.startsWith(punctuation, tokenEnd) ? tokenEnd + punctuation.length : tokenEnd;
}

/** Every listed name that starts at `tokens[firstIndex]`, shortest first. */
function findMatchesAt(
  text: string,
  tokens: readonly Token[],
  firstIndex: number,
  { variantByKey, keyPrefixes }: NameIndex,
): NameMatch[] {
  const matches: NameMatch[] = [];
  const start = tokens[firstIndex]?.start ?? 0;
  let key = '';
  let digraphKey = '';

  for (let index = firstIndex; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (!token) break;
    key += token.key;
    digraphKey += token.digraphKey;
    if (!keyPrefixes.has(key) && !keyPrefixes.has(digraphKey)) break;

    const variant = variantByKey.get(digraphKey) ?? variantByKey.get(key);
    if (!variant) continue;

    const matchedTokens = tokens.slice(firstIndex, index + 1);
    // In "Veldora as a client", "as" is not the suffix of Veldora AS.
    const addsFunctionWord =
      matches.at(-1)?.protectedName === variant.protectedName &&
      FUNCTION_WORDS.has(text.slice(matches.at(-1)?.end, token.end).trim());
    const isCoincidence =
      addsFunctionWord ||
      crossesPhraseBoundary(matchedTokens, variant) ||
      isOrdinaryPhrase(matchedTokens, variant, key) ||
      isOrdinaryWord(text.slice(start, token.end), variant);
    if (isCoincidence) continue;

    const end = getMatchEnd(text, token.end, variant);
    matches.push({ start, end, protectedName: variant.protectedName });
  }
  return matches;
}

function keepLongestMatches(matches: NameMatch[], textLength: number): NameMatch[] {
  const isOffsetTaken = new Uint8Array(textLength);
  const keptMatches: NameMatch[] = [];
  matches.sort((first, second) => second.end - second.start - (first.end - first.start));

  for (const match of matches) {
    // Every kept match is at least as long, so an overlap covers one of this match's ends.
    if (isOffsetTaken[match.start] || isOffsetTaken[match.end - 1]) continue;
    isOffsetTaken.fill(1, match.start, match.end);
    keptMatches.push(match);
  }
  return keptMatches.sort((first, second) => first.start - second.start);
}

/** The mentions of listed names, in text order. Of two that overlap, the longer is kept. */
export function findNameMatches(
  text: string,
  protectedNames: readonly ProtectedName[],
): NameMatch[] {
  if (protectedNames.length === 0 || text === '') return [];

  const nameIndex = getNameIndex(protectedNames);
  const tokens = tokenizeText(text);
  const matches: NameMatch[] = [];
  tokens.forEach((token, index) => {
    if (nameIndex.keyPrefixes.has(token.key) || nameIndex.keyPrefixes.has(token.digraphKey)) {
      matches.push(...findMatchesAt(text, tokens, index, nameIndex));
    }
  });
  return keepLongestMatches(matches, text.length);
}
