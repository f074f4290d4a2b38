import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/services/api/apiClient';
import type { Services } from '@/services/services';
import { createSessionStore } from '@/services/sessionStore';

import { buildSession, createMockIdentityProvider } from './account';
import { TIMESTAMP } from './factories';
import { createFakeRealtimeClient } from './fakeRealtimeClient';
import { createMockTwinApi } from './twinFactories';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createMemoryTokenStorage } from '../../dev/memoryTokenStorage';

/** Every call is a mock that succeeds, for an account without purchases. */
export function createMockApiClient(overrides: Partial<ApiClient> = {}): ApiClient {
  return {
    createSession: jest.fn(async () => buildSession()),
    deleteSession: jest.fn().mockResolvedValue(undefined),
    deleteAccount: jest.fn().mockResolvedValue({ needsManualAppleRevocation: false }),
    checkPurchase: jest.fn().mockResolvedValue(undefined),
    recordPurchase: jest.fn(async (purchase) => ({
      ...purchase,
      kitId: randomUUID(),
      roomUsed: false,
      roomId: null,
      purchasedAt: TIMESTAMP,
    })),
    listPurchases: jest.fn().mockResolvedValue([]),
    ...createMockTwinApi(),
    ...overrides,
  };
}

/** The services of a phone that is online and signed out. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    sessionStore: createSessionStore(createMemoryTokenStorage()),
    apiClient: createMockApiClient(),
    realtimeClient: createFakeRealtimeClient(),
    billing: createFakeBilling(() => 'success'),
    fileExporter: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    identityProviders: [createMockIdentityProvider()],
    networkMonitor: {
      addListener(listener) {
        listener(true);
        return jest.fn();
      },
    },
    ...overrides,
  };
}
