import type { StorageService } from '@/services/storage/storageService';

const ACTIVE_UID_KEY = 'session/uid';

// The stored uid only lets launch skip the wait for Firebase Auth, which stays the authority.
// A storage failure therefore delays the next launch and nothing more.

export function readActiveUid(storage: StorageService): Promise<string | null> {
  return storage.getItem(ACTIVE_UID_KEY).catch(() => null);
}

export function writeActiveUid(storage: StorageService, uid: string | null): Promise<void> {
  const write =
    uid === null ? storage.removeItem(ACTIVE_UID_KEY) : storage.setItem(ACTIVE_UID_KEY, uid);
  return write.catch(() => undefined);
}

/** Lists the accounts that have data on this device. */
export async function listStoredUids(storage: StorageService): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap((key) => /^users\/([^/]+)\//.exec(key)?.[1] ?? []))];
}
