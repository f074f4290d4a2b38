import type { ApiSchemas } from './api/sendRequest';
import type { StorePurchase } from '../../modules/store-billing';

type PaymentResult =
  { status: 'purchased'; purchaseId: string } | { status: 'pending' } | { status: 'cancelled' };

/** The phone's app store. Each call rejects when the store fails. */
export interface Billing {
  store: ApiSchemas['Store'];
  isAvailable: () => Promise<boolean>;
  /** Resolves to the localized price, or to null where the store does not sell the kit. */
  getKitPrice: () => Promise<string | null>;
  /** Shows the payment sheet, and attaches `decisionId` to the transaction. */
  buyKit: (decisionId: string) => Promise<PaymentResult>;
  /** Resolves to the unfinished purchases. Only the server knows the finished ones. */
  restore: () => Promise<StorePurchase[]>;
  finishPurchase: (purchaseId: string) => Promise<void>;
  /** Reports a change outside `buyKit`, such as an approval. Returns the function that stops it. */
  addPurchaseListener: (listener: () => void) => () => void;
}
