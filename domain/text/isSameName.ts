import { collapseWhitespace } from './collapseWhitespace';
import { normalizeSearchText } from './normalizeSearchText';

/** Ignores case, accents and extra spaces. */
export function isSameName(left: string, right: string): boolean {
  return (
    normalizeSearchText(collapseWhitespace(left)) === normalizeSearchText(collapseWhitespace(right))
  );
}
