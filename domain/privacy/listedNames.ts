import { titleSchema } from '@/domain/records/fieldSchemas';
import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

import type { Client, ListedName } from './schemas';
import { getNameKey } from './tokenizer';

const SUFFIXES_AFTER_COMMA = new Set(['inc', 'ltd', 'llc', 'llp', 'lp', 'plc', 'na', 'sa', 'jr']);

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** Ignores case, accents, spacing and punctuation. */
export function findEntryByName<Entry extends ListedName>(
  entries: readonly Entry[],
  name: string,
): Entry | undefined {
  const key = getNameKey(name);
  return entries.find((entry) => getNameKey(entry.name) === key);
}

export function getNameError(name: string, otherEntries: readonly ListedName[]): NameError | null {
  // A name without letters or digits could never be matched.
  if (getNameKey(name) === '') return 'empty';
  if (!titleSchema.safeParse(collapseWhitespace(name)).success) return 'tooLong';
  return findEntryByName(otherEntries, name) ? 'duplicate' : null;
}

/** The value of `formerNames` after `entry` is renamed to `newName`. */
export function getFormerNames(
  entry: Pick<ListedName, 'name' | 'formerNames'>,
  newName: string,
): string[] {
  const newSpelling = newName.toLowerCase();
  return [...new Set([...entry.formerNames, entry.name])].filter(
    (name) => name.toLowerCase() !== newSpelling,
  );
}

/** Splits a typed list. A legal suffix after a comma, as in "Veldora, Inc.", is not a new name. */
export function parseAliases(text: string): string[] {
  const aliases: string[] = [];
  for (const part of text.split(/[,;\n，、]/).map(collapseWhitespace)) {
    const key = getNameKey(part);
    if (key === '') continue;
    const isSuffix = aliases.length > 0 && SUFFIXES_AFTER_COMMA.has(key);
    aliases.push(isSuffix ? `${aliases.pop()}, ${part}` : part);
  }
  return [...new Set(aliases)];
}

export function searchClients(clients: readonly Client[], query: string): readonly Client[] {
  const searchText = normalizeSearchText(collapseWhitespace(query));
  if (searchText === '') return clients;

  return clients.filter(
    ({ name, codeName, aliases, formerNames }) =>
      codeName.toLowerCase() === searchText ||
      normalizeSearchText([name, ...aliases, ...formerNames].join('|')).includes(searchText),
  );
}
