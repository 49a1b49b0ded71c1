import * as SecureStore from 'expo-secure-store';

const KEY = 'wingcall.session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session token. */
export const vault = {
  // Android rejects for good once its keystore cannot decrypt. Signing in again keeps unsent edits.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
