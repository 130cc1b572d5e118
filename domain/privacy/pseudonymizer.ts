import { findCodeNameMatches } from './codeNameMatcher';
import { findNameMatches, type NameMatch } from './nameMatcher';
import type { ProtectedName } from './protectedName';
import { isCasedLetter } from './textSpans';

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

function replaceMatches(
  text: string,
  matches: readonly NameMatch[],
  replacementField: 'name' | 'codeName',
): string {
  if (matches.length === 0) return text;

  const segments: string[] = [];
  let offset = 0;
  for (const { start, end, protectedName } of matches) {
    segments.push(text.slice(offset, start), protectedName[replacementField]);
    offset = end;
  }
  return joinSegments([...segments, text.slice(offset)]);
}

/** Replaces every mention of a listed name with its code name. docs/privacy.md has the rules. */
export function pseudonymizeText(text: string, clients: readonly ProtectedName[]): string {
  return replaceMatches(text, findNameMatches(text, clients), 'codeName');
}

/** Replaces each whole code name with the listed name. Unknown code names are left unchanged. */
export function restoreClientNames(text: string, clients: readonly ProtectedName[]): string {
  return replaceMatches(text, findCodeNameMatches(text, clients), 'name');
}

/** The entries that `pseudonymizeText` would replace, once each, in order of first mention. */
export function findListedNames(text: string, clients: readonly ProtectedName[]): ProtectedName[] {
  return [...new Set(findNameMatches(text, clients).map((match) => match.protectedName))];
}
