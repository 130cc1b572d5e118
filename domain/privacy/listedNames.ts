import { titleSchema } from '@/domain/records/fieldSchemas';

import type { ListedName } from './schemas';
import { getNameKey } from './tokenizer';

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** Collapses the whitespace that pasting and dictation leave in a name. */
export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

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
  if (!titleSchema.safeParse(normalizeName(name)).success) return 'tooLong';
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

const searchTextCache = new WeakMap<ListedName, string>();

function getSearchText(entry: ListedName & { codeName: string }): string {
  const searchText =
    searchTextCache.get(entry) ??
    [entry.name, ...entry.aliases, ...entry.formerNames].map(getNameKey).join(' ');
  searchTextCache.set(entry, searchText);
  return searchText;
}

/** Matches part of any of an entry's names, or its whole code name. */
export function searchEntries<Entry extends ListedName & { codeName: string }>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const queryKey = getNameKey(query);
  return entries.filter(
    (entry) =>
      getSearchText(entry).includes(queryKey) ||
      entry.codeName.replace('-', '').toLowerCase() === queryKey,
  );
}
