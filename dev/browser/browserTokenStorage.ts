import type { TokenStorage } from '@/services/tokenStorage';

const SESSION_STORAGE_KEY = 'wagedial/session';

/** Uses sessionStorage, so that two tabs can sign in as two members. */
export const browserTokenStorage: TokenStorage = {
  readTokens: () => sessionStorage.getItem(SESSION_STORAGE_KEY),
  writeTokens: async (serializedTokens) =>
    sessionStorage.setItem(SESSION_STORAGE_KEY, serializedTokens),
  deleteTokens: async () => sessionStorage.removeItem(SESSION_STORAGE_KEY),
};
