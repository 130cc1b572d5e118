import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from './storageService';

// AsyncStorage rejects an empty `keys` array, so both batch methods return early for one.
export function createAsyncStorageService(): StorageService {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),

    async getItems(keys) {
      const valueByKey = new Map<string, string>();
      if (keys.length === 0) return valueByKey;

      for (const [key, value] of await AsyncStorage.multiGet(keys)) {
        if (typeof value === 'string') valueByKey.set(key, value);
      }
      return valueByKey;
    },

    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
