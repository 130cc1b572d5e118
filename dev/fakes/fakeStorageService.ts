import type { StorageService } from '@/services/storage/storageService';

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Android accepts a larger value, but its cursor window cannot read it back. */
const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;
const DEFAULT_CAPACITY_BYTES = 200 * BYTES_PER_MEGABYTE;

export interface StorageFaults {
  isReadFailing: boolean;
  /** `setItem` rejects, while removals succeed. */
  isDiskFull: boolean;
  /** The number of writes and removals that still succeed. Models termination between two of them. */
  remainingWriteCount: number;
}

export interface FakeStorageService extends StorageService {
  /** Assign to a property to inject the fault. */
  faults: StorageFaults;
  clearFaults(): void;
  /** Returns a copy of the contents, regardless of faults. */
  getSnapshot(): Record<string, string>;
}

interface FakeStorageOptions {
  items?: Record<string, string>;
  capacityBytes?: number;
}

const NO_FAULTS: StorageFaults = {
  isReadFailing: false,
  isDiskFull: false,
  remainingWriteCount: Infinity,
};

/** In-memory storage with the limits of AsyncStorage on Android. */
export function createFakeStorageService({
  items = {},
  capacityBytes = DEFAULT_CAPACITY_BYTES,
}: FakeStorageOptions = {}): FakeStorageService {
  const rows = new Map<string, { value: string; byteCount: number }>();
  const faults = { ...NO_FAULTS };
  let usedByteCount = 0;

  function assertReadable(): void {
    if (faults.isReadFailing) throw new Error('Storage read failed: isReadFailing is set');
  }

  function consumeWrite(): void {
    if (faults.remainingWriteCount <= 0)
      throw new Error('Storage write failed: remainingWriteCount is 0');
    faults.remainingWriteCount -= 1;
  }

  function readRow(key: string): string | null {
    assertReadable();
    const row = rows.get(key);
    if (row && row.byteCount > MAX_READABLE_VALUE_BYTES) {
      throw new RangeError(
        `Row ${key} of ${row.byteCount} bytes exceeds ${MAX_READABLE_VALUE_BYTES}`,
      );
    }
    return row?.value ?? null;
  }

  function writeRow(key: string, value: string): void {
    const bytes = new TextEncoder().encode(value);
    const nextByteCount = usedByteCount - (rows.get(key)?.byteCount ?? 0) + bytes.length;
    if (faults.isDiskFull || nextByteCount > capacityBytes) {
      throw new Error(`Storage write of ${key} failed: database or disk is full`);
    }
    // The UTF-8 round trip replaces an unpaired surrogate, as native storage does.
    rows.set(key, { value: new TextDecoder().decode(bytes), byteCount: bytes.length });
    usedByteCount = nextByteCount;
  }

  async function removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      consumeWrite();
      usedByteCount -= rows.get(key)?.byteCount ?? 0;
      rows.delete(key);
    }
  }

  for (const [key, value] of Object.entries(items)) writeRow(key, value);

  return {
    faults,
    clearFaults: () => void Object.assign(faults, NO_FAULTS),
    getSnapshot: () => Object.fromEntries([...rows].map(([key, row]) => [key, row.value])),
    getItem: async (key) => readRow(key),
    removeItem: (key) => removeItems([key]),
    removeItems,

    async getAllKeys() {
      assertReadable();
      return [...rows.keys()];
    },

    async getItems(keys) {
      const valueByKey = new Map<string, string>();
      for (const key of keys) {
        const value = readRow(key);
        if (value !== null) valueByKey.set(key, value);
      }
      return valueByKey;
    },

    async setItem(key, value) {
      consumeWrite();
      writeRow(key, value);
    },
  };
}
