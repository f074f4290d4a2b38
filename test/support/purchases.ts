import { ApiError, type ApiErrorCode } from '@/services/api/apiError';
import type { RecordedPurchase } from '@/services/api/purchaseApi';
import { createPurchaseManager } from '@/services/purchases/purchaseManager';
import type { Services } from '@/services/services';
import { saveDecision } from '@/store/decisionStore';
import { loadStoredData } from '@/store/localData';
import { profileStore } from '@/store/profileStore';
import type { Decision } from '@/types/decision';

import { createSignedInSessionStore } from './account';
import { createTestServices } from './createTestServices';
import { buildProfile, buildRaiseDecision, TIMESTAMP } from './factories';
import { createFakeBilling, type FakePurchaseOutcome } from '../../dev/fakeBilling';

export const DECISION = buildRaiseDecision();

export function buildRecordedPurchase(decisionId = DECISION.id): RecordedPurchase {
  return {
    kitId: `kit-of-${decisionId}`,
    decisionId,
    store: 'google_play',
    purchaseId: `purchase-of-${decisionId}`,
    roomUsed: false,
    roomId: null,
    purchasedAt: TIMESTAMP,
  };
}

/** The services of a signed-in phone. `billing.buyKit` is a spy, so tests can count payments. */
export function createBuyerServices(outcome: FakePurchaseOutcome = 'success') {
  const billing = createFakeBilling(() => outcome);
  jest.spyOn(billing, 'buyKit');
  return { ...createTestServices({ sessionStore: createSignedInSessionStore() }), billing };
}

/** Makes the mock `apiCall` reject. Returns a function that ends the failure. */
export function failApiCall(
  apiCall: (...args: never[]) => Promise<unknown>,
  errorCode: ApiErrorCode,
) {
  const mock = jest.mocked(apiCall);
  const implementation = mock.getMockImplementation();
  mock.mockRejectedValue(new ApiError(errorCode));
  return () => mock.mockImplementation(implementation);
}

/** Discards everything in memory, as a restart of the app does. */
export async function restartPurchaseManager(services: Services) {
  await loadStoredData();
  return createPurchaseManager(services);
}

export async function startPurchaseManager(services: Services, decisions: Decision[] = [DECISION]) {
  const purchaseManager = await restartPurchaseManager(services);
  await profileStore.saveState({ profile: buildProfile() });
  for (const decision of decisions) await saveDecision(decision);
  return purchaseManager;
}
