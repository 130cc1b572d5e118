import type { StorageService } from '@/services/storage/storageService';

/** A UTF-16 unit takes at most 3 bytes, so a chunk stays below Android's 2 MB row limit. */
export const MAX_CHUNK_LENGTH = 500_000;

const CHUNK_KEY_PREFIX = 'chunk/';
/** Starts the value of a chunked key, followed by one chunk key per line. It is not valid JSON. */
const MANIFEST_HEADER = '#chunks\n';

/** One account's keys, with values of any length. Calls must not overlap. */
export interface AccountStorage {
  /** A value that is missing, wholly or in part, is returned incomplete and fails to parse. */
  readValues(): Promise<Map<string, string>>;
  /** Atomic: after termination, `key` holds either the previous value or `value`. */
  writeValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
}

export function getAccountPrefix(uid: string): string {
  return `users/${uid}/`;
}

export async function listAccountKeys(storage: StorageService, uid: string): Promise<string[]> {
  const prefix = getAccountPrefix(uid);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    // Native storage would replace both halves of a divided surrogate pair.
    const dividesSurrogatePair =
      (value.codePointAt(startIndex + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const endIndex = startIndex + MAX_CHUNK_LENGTH - (dividesSurrogatePair ? 1 : 0);
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

export function createAccountStorage(storage: StorageService, uid: string): AccountStorage {
  const prefix = getAccountPrefix(uid);
  const chunkPrefix = prefix + CHUNK_KEY_PREFIX;
  const storedChunkKeys = new Set<string>();
  const manifestByKey = new Map<string, string[]>();

  /** Alternates between two generations, so the chunks of the current value stay intact. */
  async function writeChunks(key: string, value: string): Promise<string[]> {
    const generation = manifestByKey.get(key)?.includes(`${chunkPrefix}${key}/0/0`) ? 1 : 0;
    const chunkKeys: string[] = [];
    for (const [index, chunk] of splitIntoChunks(value).entries()) {
      const chunkKey = `${chunkPrefix}${key}/${generation}/${index}`;
      storedChunkKeys.add(chunkKey);
      chunkKeys.push(chunkKey);
      await storage.setItem(chunkKey, chunk);
    }
    return chunkKeys;
  }

  async function removeUnreferencedChunks(): Promise<void> {
    const referencedKeys = new Set([...manifestByKey.values()].flat());
    for (const chunkKey of storedChunkKeys) {
      if (referencedKeys.has(chunkKey)) continue;
      await storage.removeItem(chunkKey);
      storedChunkKeys.delete(chunkKey);
    }
  }

  return {
    async readValues() {
      const storageKeys = await listAccountKeys(storage, uid);
      const items = await storage.getItems(storageKeys);
      const valueByKey = new Map<string, string>();

      for (const storageKey of storageKeys) {
        const key = storageKey.slice(prefix.length);
        const value = items.get(storageKey) ?? '';
        if (storageKey.startsWith(chunkPrefix)) {
          storedChunkKeys.add(storageKey);
        } else if (value.startsWith(MANIFEST_HEADER)) {
          const chunkKeys = value.slice(MANIFEST_HEADER.length).split('\n');
          manifestByKey.set(key, chunkKeys);
          // A control character is invalid anywhere in JSON, so a missing chunk is always detected.
          valueByKey.set(
            key,
            chunkKeys.map((chunkKey) => items.get(chunkKey) ?? '\u0001').join(''),
          );
        } else {
          valueByKey.set(key, value);
        }
      }
      return valueByKey;
    },

    async writeValue(key, value) {
      if (value.length <= MAX_CHUNK_LENGTH) {
        await storage.setItem(prefix + key, value);
        manifestByKey.delete(key);
      } else {
        const chunkKeys = await writeChunks(key, value);
        await storage.setItem(prefix + key, MANIFEST_HEADER + chunkKeys.join('\n'));
        manifestByKey.set(key, chunkKeys);
      }
      await removeUnreferencedChunks();
    },

    async removeValue(key) {
      await storage.removeItem(prefix + key);
      manifestByKey.delete(key);
      await removeUnreferencedChunks();
    },
  };
}
