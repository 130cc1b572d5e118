import { compareStrings } from '@/domain/text/compareStrings';

export type CodeNamePrefix = 'Client' | 'Person';

export interface CodeNameAssignment {
  id: string;
  codeName: string;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Bijective base 26, as in spreadsheet columns: 0 is A, 25 is Z and 26 is AA. */
function formatLetters(index: number): string {
  const leadingLetters =
    index < ALPHABET.length ? '' : formatLetters(Math.floor(index / ALPHABET.length) - 1);
  return leadingLetters + ALPHABET.charAt(index % ALPHABET.length);
}

export function getNextCodeName(
  prefix: CodeNamePrefix,
  usedCodeNames: ReadonlySet<string>,
): string {
  for (let index = 0; ; index += 1) {
    const codeName = `${prefix}-${formatLetters(index)}`;
    if (!usedCodeNames.has(codeName)) return codeName;
  }
}

/**
 * Two offline devices can assign the same code name. The smallest id keeps it and the others take
 * the next free ones, so every device computes the same result. Returns only the changes.
 */
export function reassignDuplicateCodeNames(
  prefix: CodeNamePrefix,
  assignments: readonly CodeNameAssignment[],
): CodeNameAssignment[] {
  const usedCodeNames = new Set(assignments.map(({ codeName }) => codeName));
  if (usedCodeNames.size === assignments.length) return [];

  const keptCodeNames = new Set<string>();
  const reassignments: CodeNameAssignment[] = [];
  const sortedAssignments = [...assignments].sort((first, second) =>
    compareStrings(first.id, second.id),
  );
  for (const { id, codeName } of sortedAssignments) {
    if (keptCodeNames.has(codeName)) {
      const freeCodeName = getNextCodeName(prefix, usedCodeNames);
      usedCodeNames.add(freeCodeName);
      reassignments.push({ id, codeName: freeCodeName });
    } else {
      keptCodeNames.add(codeName);
    }
  }
  return reassignments;
}
