import * as SecureStore from 'expo-secure-store';

export interface Secrets {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/** The default keychain class cannot be read while the phone is locked, as when a job ends. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Synchronous, so that the first frame already knows who is signed in. */
export const secrets: Secrets = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, value) => SecureStore.setItem(key, value, options),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, options),
};
