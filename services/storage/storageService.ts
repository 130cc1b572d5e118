/** Key-value storage on the device. Any call can reject, and only a single `setItem` is atomic. */
export interface StorageService {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Reads `keys` in one native call. The result omits the keys that have no value. */
  getItems(keys: readonly string[]): Promise<Map<string, string>>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}
