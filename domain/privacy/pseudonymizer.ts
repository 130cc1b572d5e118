import { findNameMatches } from './nameMatcher';
import type { ProtectedName } from './protectedName';
import { FUNCTION_WORDS } from './wordLists';

const CASED_LETTER_PATTERN = /[\p{Lu}\p{Ll}]/u;
// Models also write the hyphen as U+2010 to U+2013 or as a minus sign.
const CODE_NAME_PATTERN = /(client|person)([-\u2010-\u2013\u2212])([a-z]{1,4})(?![a-z])/gi;
const EN_DASH = '\u2013';

function isCasedLetter(character: string | undefined): boolean {
  return character !== undefined && character !== ' ' && CASED_LETTER_PATTERN.test(character);
}

/** Joins with a space where letters would touch: "Client-A" plus "B" must not read "Client-AB". */
function joinSegments(segments: readonly string[]): string {
  return segments
    .filter((segment) => segment !== '')
    .map((segment, index, nonEmptySegments) =>
      isCasedLetter(segment[0]) && isCasedLetter(nonEmptySegments[index - 1]?.at(-1))
        ? ` ${segment}`
        : segment,
    )
    .join('');
}

/** Replaces every mention of a listed name with its code name. docs/privacy.md has the rules. */
export function pseudonymizeText(text: string, clients: readonly ProtectedName[]): string {
  const segments: string[] = [];
  let offset = 0;
  for (const match of findNameMatches(text, clients)) {
    segments.push(text.slice(offset, match.start), match.protectedName.codeName);
    offset = match.end;
  }
  return joinSegments([...segments, text.slice(offset)]);
}

/** "client-by-client" and "the client–a bank–agreed" contain no code name. */
function isOrdinaryWording(dash: string, letters: string): boolean {
  return FUNCTION_WORDS.has(letters) && (letters.length > 1 || dash === EN_DASH);
}

/** Replaces each whole code name with the listed name. Unknown code names are left unchanged. */
export function restoreClientNames(text: string, clients: readonly ProtectedName[]): string {
  if (text.search(CODE_NAME_PATTERN) === -1) return text;

  const nameByCodeName = new Map(
    clients.map((client) => [client.codeName.toLowerCase(), client.name]),
  );
  return text.replace(
    CODE_NAME_PATTERN,
    (matchedText: string, prefix: string, dash: string, letters: string, offset: number) => {
      const isInsideWord =
        isCasedLetter(text[offset - 1]) || isCasedLetter(text[offset + matchedText.length]);
      if (isInsideWord || isOrdinaryWording(dash, letters)) return matchedText;
      return nameByCodeName.get(`${prefix}-${letters}`.toLowerCase()) ?? matchedText;
    },
  );
}

/** The entries that `pseudonymizeText` would replace, once each, in order of first mention. */
export function findListedNames(text: string, clients: readonly ProtectedName[]): ProtectedName[] {
  return [...new Set(findNameMatches(text, clients).map((match) => match.protectedName))];
}
