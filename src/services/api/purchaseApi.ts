import type { ApiSchemas, SendRequest } from './sendRequest';

export type RecordedPurchase = ApiSchemas['PurchaseResponse'];

export interface PurchaseApi {
  /** Rejects if any account already holds a kit for `decisionId`. */
  checkPurchase: (decisionId: string) => Promise<void>;
  /** Idempotent: a repeated call resolves to the same kit. */
  recordPurchase: (purchase: ApiSchemas['PurchaseRequest']) => Promise<RecordedPurchase>;
  listPurchases: () => Promise<RecordedPurchase[]>;
}

export function createPurchaseApi(sendRequest: SendRequest): PurchaseApi {
  return {
    checkPurchase: (decisionId) =>
      sendRequest((client) => client.POST('/purchases/check', { body: { decisionId } })),
    recordPurchase: (body) => sendRequest((client) => client.POST('/purchases', { body })),
    async listPurchases() {
      const { purchases } = await sendRequest((client) => client.GET('/purchases'));
      return purchases;
    },
  };
}
