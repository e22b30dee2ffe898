import * as SecureStore from 'expo-secure-store';

// A stored format: every later release has to find the key under this name.
const KEY_NAME = 'sabacho.deviceKey';

export const keyStore = {
  read: () => SecureStore.getItemAsync(KEY_NAME),
  write: (key) => SecureStore.setItemAsync(KEY_NAME, key),
  erase: () => SecureStore.deleteItemAsync(KEY_NAME),
};
