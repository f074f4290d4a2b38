import type { TokenStorage } from '@/services/tokenStorage';

export function createMemoryTokenStorage(initialTokens: string | null = null): TokenStorage {
  let storedTokens = initialTokens;
  return {
    readTokens: () => storedTokens,
    async writeTokens(serializedTokens) {
      storedTokens = serializedTokens;
    },
    async deleteTokens() {
      storedTokens = null;
    },
  };
}
