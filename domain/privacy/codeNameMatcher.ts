import type { NameMatch } from './nameMatcher';
import type { ProtectedName } from './protectedName';
import { isInsideWord, keepLongestSpans, type TextSpan } from './textSpans';
import { FUNCTION_WORDS } from './wordLists';

// Models also write the hyphen as U+2010 to U+2013 or as a minus sign.
const HYPHEN_PATTERN = /[-\u2010-\u2013\u2212]/g;
const EN_DASH = '\u2013';

/** Preserves offsets: "İ" is the only character whose lower case is longer. */
function normalizeCodeNameText(text: string): string {
  return text.replaceAll('İ', 'I').toLowerCase().replace(HYPHEN_PATTERN, '-');
}

function endsInsideNumber(text: string, { end }: TextSpan): boolean {
  return /^\d\d$/.test(text.slice(end - 1, end + 1));
}

/** "client-by-client" and "the client–a bank–agreed" contain no code name. */
function isOrdinaryWording(text: string, { start, end }: TextSpan): boolean {
  const matchedText = text.slice(start, end);
  const lastWord = matchedText.split(HYPHEN_PATTERN).at(-1) ?? '';
  return FUNCTION_WORDS.has(lastWord) && (lastWord.length > 1 || matchedText.includes(EN_DASH));
}

function findOccurrences(normalizedText: string, protectedName: ProtectedName): NameMatch[] {
  const codeName = normalizeCodeNameText(protectedName.codeName);
  const matches: NameMatch[] = [];
  let start = codeName === '' ? -1 : normalizedText.indexOf(codeName);
  while (start !== -1) {
    const end = start + codeName.length;
    matches.push({ start, end, protectedName });
    start = normalizedText.indexOf(codeName, end);
  }
  return matches;
}

/** The whole code names in `text`, in text order. Only case and the kind of hyphen may differ. */
export function findCodeNameMatches(
  text: string,
  protectedNames: readonly ProtectedName[],
): NameMatch[] {
  const normalizedText = normalizeCodeNameText(text);
  const matches = protectedNames
    .flatMap((protectedName) => findOccurrences(normalizedText, protectedName))
    .filter(
      (match) =>
        !isInsideWord(text, match) &&
        !endsInsideNumber(text, match) &&
        !isOrdinaryWording(text, match),
    );
  return keepLongestSpans(matches, text.length);
}
