import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from './storageService';

export function createAsyncStorageService(): StorageService {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),

    async getItems(keys) {
      const valueByKey = new Map<string, string>();
      for (const [key, value] of await AsyncStorage.multiGet(keys)) {
        if (typeof value === 'string') valueByKey.set(key, value);
      }
      return valueByKey;
    },
  };
}
