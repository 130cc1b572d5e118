import type { StorageService } from '@/services/storage/storageService';

import { getAccountPrefix, listAccountKeys } from './accountStorage';
import { SYNC_CURSOR_KEY } from './storageFormat';

/** Removes every key of `uid`. Dispose of the account's store first, or it writes them again. */
export async function eraseLocalData(storage: StorageService, uid: string): Promise<void> {
  // Without the cursor, an interrupted erasure leads to a full pull instead of missing records.
  await storage.removeItem(getAccountPrefix(uid) + SYNC_CURSOR_KEY);
  await storage.removeItems(await listAccountKeys(storage, uid));
}
