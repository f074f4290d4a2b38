import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, type ApiErrorCode } from '@/services/api/apiError';
import type { RecordedPurchase } from '@/services/api/purchaseApi';
import type { SessionStore } from '@/services/sessionStore';
import { randomUUID } from 'expo-crypto';

import { createFakeTwinApi } from './fakeTwinApi';

export const FAKE_API_STATUSES = ['200', '401', '403', '429', '503', 'offline'] as const;
export type FakeApiStatus = (typeof FAKE_API_STATUSES)[number];

const ERROR_CODE_BY_STATUS: Record<Exclude<FakeApiStatus, '200'>, ApiErrorCode> = {
  401: 'unauthorized',
  403: 'purchase_claimed',
  429: 'limit',
  503: 'database_unavailable',
  offline: 'offline',
};

/** Canned responses for one account. It applies none of the server's rules. */
function createCannedApiClient(): ApiClient {
  const userId = randomUUID();
  const purchases: RecordedPurchase[] = [];

  return {
    ...createFakeTwinApi(),
    createSession: async ({ provider }) => ({
      userId,
      provider,
      sessionToken: 'fake-session-token',
      expiresAt: Number.MAX_SAFE_INTEGER,
      refreshToken: randomUUID(),
    }),
    deleteSession: async () => undefined,
    deleteAccount: async () => ({ needsManualAppleRevocation: false }),
    checkPurchase: async () => undefined,
    async recordPurchase(request) {
      const purchase = {
        ...request,
        kitId: randomUUID(),
        roomUsed: false,
        roomId: null,
        purchasedAt: new Date().toISOString(),
      };
      purchases.push(purchase);
      return purchase;
    },
    listPurchases: async () => purchases,
  };
}

/** Every call fails while `getStatus` returns anything but 200. */
export function createFakeApiClient(
  sessionStore: SessionStore,
  getStatus: () => FakeApiStatus,
): ApiClient {
  async function rejectWithForcedStatus(): Promise<void> {
    const status = getStatus();
    if (status === '200') return;
    if (status === '401') await sessionStore.clearSession({ isRevoked: true });
    throw new ApiError(ERROR_CODE_BY_STATUS[status]);
  }

  const cannedClient = createCannedApiClient();
  const wrappedCalls = Object.entries(cannedClient).map(([name, call]) => [
    name,
    (...callArguments: unknown[]) => rejectWithForcedStatus().then(() => call(...callArguments)),
  ]);
  return Object.fromEntries(wrappedCalls);
}
