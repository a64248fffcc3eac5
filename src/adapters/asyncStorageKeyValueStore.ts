import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../services/keyValueStore';

export function createAsyncStorageKeyValueStore(): KeyValueStore {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
  };
}
