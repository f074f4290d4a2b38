import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/tokenStorage';

const STORAGE_KEY = 'wagedial.session';

/** Keeps the tokens from moving to another phone through a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItem(STORAGE_KEY, OPTIONS),
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(STORAGE_KEY, serializedTokens, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
