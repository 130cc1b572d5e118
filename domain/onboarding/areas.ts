import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

/** Adds `typedText` to `areas` once, in the spelling of `knownAreas` if it is one of them. */
export function addArea(
  areas: string[],
  typedText: string,
  knownAreas: readonly string[],
): string[] {
  const typedArea = typedText.trim().replace(/\s+/g, ' ');
  const area =
    [...areas, ...knownAreas].find(
      (candidate) => normalizeSearchText(candidate) === normalizeSearchText(typedArea),
    ) ?? typedArea;

  return area === '' || areas.includes(area) ? areas : [...areas, area];
}

export function toggleArea(areas: string[], area: string): string[] {
  return areas.includes(area) ? areas.filter((selected) => selected !== area) : [...areas, area];
}
