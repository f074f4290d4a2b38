import { type AccountApi, createAccountApi } from './accountApi';
import type { Authenticator } from './authenticator';
import { createPurchaseApi, type PurchaseApi } from './purchaseApi';
import { createTwinApi, type TwinApi } from './twinApi';

/** Every call to the server's HTTP API. A failed call rejects with an ApiError. */
export interface ApiClient extends AccountApi, PurchaseApi, TwinApi {}

export function createApiClient(baseUrl: string, { sendRequest }: Authenticator): ApiClient {
  return {
    ...createAccountApi(baseUrl, sendRequest),
    ...createPurchaseApi(sendRequest),
    ...createTwinApi(sendRequest),
  };
}
