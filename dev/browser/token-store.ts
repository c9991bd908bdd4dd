import type { TokenStore } from '@/api/device/token-store';

const SESSION_STORAGE_KEY = 'dev.session';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(SESSION_STORAGE_KEY),
  write: async (value) => localStorage.setItem(SESSION_STORAGE_KEY, value),
  clear: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};
