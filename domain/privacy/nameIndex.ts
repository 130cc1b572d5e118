import { listNameVariants, type NameVariant } from './nameVariants';
import type { ProtectedName } from './protectedName';
import { tokenizeText } from './tokenizer';

export interface IndexedVariant extends NameVariant {
  protectedName: ProtectedName;
  /** When two entries share a spelling, the lower value in VARIANT_PRIORITY takes it. */
  origin: keyof typeof VARIANT_PRIORITY;
}

export interface NameIndex {
  /** Keyed by the concatenated token keys, so that spaces and hyphens make no difference. */
  variantByKey: Map<string, IndexedVariant>;
  /** Every prefix of every key. A scan stops at the first token that leaves this set. */
  keyPrefixes: Set<string>;
}

const VARIANT_PRIORITY = { name: 0, alias: 1, derived: 2, partialName: 3 } as const;

function addKey(index: NameIndex, key: string, variant: IndexedVariant): void {
  const existing = index.variantByKey.get(key);
  if (existing && VARIANT_PRIORITY[existing.origin] <= VARIANT_PRIORITY[variant.origin]) return;

  index.variantByKey.set(key, variant);
  for (let length = key.length; length > 0; length -= 1) {
    const prefix = key.slice(0, length);
    if (index.keyPrefixes.has(prefix)) break;
    index.keyPrefixes.add(prefix);
  }
}

function addVariant(index: NameIndex, variant: IndexedVariant): void {
  let key = '';
  let digraphKey = '';
  for (const token of variant.tokens) {
    key += token.key;
    digraphKey += token.digraphKey;
  }
  addKey(index, key, variant);
  if (digraphKey !== key) addKey(index, digraphKey, variant);
}

function addSpelling(
  index: NameIndex,
  protectedName: ProtectedName,
  spelling: string,
  origin: 'name' | 'alias',
): void {
  listNameVariants(spelling).forEach(({ source, tokens }, variantIndex) => {
    addVariant(index, {
      source,
      tokens,
      protectedName,
      origin: variantIndex === 0 ? origin : 'derived',
    });
  });
}

function buildNameIndex(protectedNames: readonly ProtectedName[]): NameIndex {
  const index: NameIndex = { variantByKey: new Map(), keyPrefixes: new Set() };
  for (const protectedName of protectedNames) {
    addSpelling(index, protectedName, protectedName.name, 'name');
    protectedName.aliases?.forEach((alias) => addSpelling(index, protectedName, alias, 'alias'));
    protectedName.partialNames?.forEach((source) => {
      const tokens = tokenizeText(source);
      addVariant(index, { source, tokens, protectedName, origin: 'partialName' });
    });
  }
  return index;
}

const indexCache = new WeakMap<
  readonly ProtectedName[],
  { index: NameIndex; indexedNames: readonly ProtectedName[] }
>();

/** Builds the index once per list, because a request pseudonymises many short fields. */
export function getNameIndex(protectedNames: readonly ProtectedName[]): NameIndex {
  const cached = indexCache.get(protectedNames);
  // A stale index would leak a name, so a list that was changed in place is indexed again.
  const isCurrent =
    cached?.indexedNames.length === protectedNames.length &&
    cached.indexedNames.every((entry, entryIndex) => entry === protectedNames[entryIndex]);
  if (isCurrent) return cached.index;

  const index = buildNameIndex(protectedNames);
  indexCache.set(protectedNames, { index, indexedNames: [...protectedNames] });
  return index;
}
