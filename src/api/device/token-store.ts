import * as SecureStore from 'expo-secure-store';

/** Encrypted storage for the serialized tokens of the signed-in account. */
export type TokenStore = {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
};

const STORAGE_KEY = 'promyk.session';

// iOS may rotate tokens while the phone is locked, and a backup must not copy them to another one.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
