import { getNameKey } from './tokenizer';
import { PERSONAL_TITLES } from './wordLists';

const QUALIFIER_PATTERN = /\([^)]*\)/g;
const INITIALS_PATTERN = /^(?:[\p{Lu}\p{Ll}](?:\.-?|$))+$/u;

function isNameWord(word: string): boolean {
  const key = getNameKey(word);
  return key !== '' && !PERSONAL_TITLES.has(key) && !INITIALS_PATTERN.test(word);
}

/**
 * The parts by which colleagues mention a person: each word, each half of a hyphenated word, the
 * surname with its particles, and the name without middle names. Titles and initials are left out.
 */
export function listPartialNames(fullName: string): string[] {
  const words = fullName
    .replace(QUALIFIER_PATTERN, ' ')
    .split(/[\s,]+/)
    .filter(isNameWord);
  const partialNames = [
    ...words,
    ...words.flatMap((word) => word.split(/[\p{Pd}.]/u).filter(isNameWord)),
  ];
  if (words.length > 1) {
    partialNames.push(words.join(' '), words.slice(1).join(' '), `${words[0]} ${words.at(-1)}`);
  }
  return [...new Set(partialNames)];
}
