import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './token-store';

jest.mock('expo-secure-store', () => {
  const values = new Map();

  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

beforeEach(() => secureTokenStore.write('tokens'));

test('reads the written value', async () => {
  expect(await secureTokenStore.read()).toBe('tokens');
});

test('reads null after clearing', async () => {
  await secureTokenStore.clear();

  expect(await secureTokenStore.read()).toBeNull();
});

test('keeps the value out of backups', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('promyk.session', 'tokens', {
    keychainAccessible: 'this-device-only',
  });
});
