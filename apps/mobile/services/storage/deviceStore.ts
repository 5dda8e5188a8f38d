import type { KeyValueStore } from '@fourmost/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

// AsyncStorage refuses an empty list.
export const deviceStore: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) =>
    keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value) : [],
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
