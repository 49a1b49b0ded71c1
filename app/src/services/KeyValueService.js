import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// Android would store a larger value, and then fail every read that includes it.
const LARGEST_ANDROID_BYTES = 2_000_000;
const MOST_BYTES_PER_CHAR = 3;

const isUnreadable = ([, value]) =>
  Platform.OS === 'android' &&
  value.length * MOST_BYTES_PER_CHAR > LARGEST_ANDROID_BYTES &&
  new TextEncoder().encode(value).length > LARGEST_ANDROID_BYTES;

export const keyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),

  /** The last entry is stored only if all the others are. */
  async setMany(entries) {
    if (entries.some(isUnreadable)) throw new RangeError('A value is too large to store.');
    if (Platform.OS === 'android' || entries.length === 1) return AsyncStorage.multiSet(entries);
    // An iPhone has no transaction here, and carries on past an entry that it cannot write.
    await AsyncStorage.multiSet(entries.slice(0, -1));
    await AsyncStorage.multiSet(entries.slice(-1));
  },
};
