import { normalizeNumerals } from '@/domain/text/normalizeNumerals';

const EXTENSION_MARKER = /extension|ext|x/i;
/** The national prefix in "+44 (0)20 …", which is not dialled after a country code. */
const BRACKETED_TRUNK_PREFIX = /(\+\s*\d{1,3}\s*)\(0\)/;
const SEPARATORS = /[\s().,/\u2010-\u2015-]/g;
const DIAL_STRING = /^\+?\d{3,17}(,\d+)?$/;

/** Returns the `tel:` URL of a number as people write it, or null when `text` is not one. */
export function buildPhoneUrl(text: string): string | null {
  const dialString = normalizeNumerals(text)
    .replace(BRACKETED_TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '')
    .replace(EXTENSION_MARKER, ',');
  return DIAL_STRING.test(dialString) ? `tel:${dialString}` : null;
}
