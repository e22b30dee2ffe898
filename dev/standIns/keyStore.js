import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_NAME = 'dev:deviceKey';

/** A browser has no secure store. */
export const keyStore = {
  read: () => AsyncStorage.getItem(KEY_NAME),
  write: (key) => AsyncStorage.setItem(KEY_NAME, key),
  erase: () => AsyncStorage.removeItem(KEY_NAME),
};
