import { isFalsePositive } from './falsePositives';
import { getNameIndex, type IndexedVariant, type NameIndex } from './nameIndex';
import type { ProtectedName } from './protectedName';
import { keepLongestSpans, type TextSpan } from './textSpans';
import { tokenizeText, type Token } from './tokenizer';
import { FUNCTION_WORDS } from './wordLists';

export interface NameMatch extends TextSpan {
  protectedName: ProtectedName;
}

const LEADING_PUNCTUATION_PATTERN = /[.¡¿$*#@'‘"“„«([（]+$/;
const TRAILING_PUNCTUATION_PATTERN = /^[.!?$*#'’"“”»)\]）]+/;

/** Extends a match over the name's own opening punctuation, as in "[24]7" or ".NET". */
function getMatchStart(text: string, tokenStart: number, variant: IndexedVariant): number {
  const prefix = variant.source.slice(0, variant.tokens[0]?.start);
  const punctuation = LEADING_PUNCTUATION_PATTERN.exec(prefix)?.[0] ?? '';
  const start = tokenStart - punctuation.length;
  // Punctuation that directly follows a word can belong to the previous match.
  const followsWord = /\S/.test(text.charAt(start - 1));
  return text.endsWith(punctuation, tokenStart) && !followsWord ? start : tokenStart;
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
    const candidate = { text, start, end: token.end, tokens: matchedTokens, key, variant };
    if (addsFunctionWord || isFalsePositive(candidate)) continue;

    matches.push({
      start: getMatchStart(text, start, variant),
      end: getMatchEnd(text, token.end, variant),
      protectedName: variant.protectedName,
    });
  }
  return matches;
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
  return keepLongestSpans(matches, text.length);
}
