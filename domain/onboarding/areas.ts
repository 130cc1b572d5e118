import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { isSameName } from '@/domain/text/isSameName';

/** Adds `typedText` to `areas` once, in the spelling of `knownAreas` if it is one of them. */
export function addArea(
  areas: string[],
  typedText: string,
  knownAreas: readonly string[],
): string[] {
  const area =
    [...areas, ...knownAreas].find((candidate) => isSameName(candidate, typedText)) ??
    collapseWhitespace(typedText);

  return area === '' || areas.includes(area) ? areas : [...areas, area];
}
