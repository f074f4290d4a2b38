import { hasErrorCode } from '@/services/api/apiError';

/** A store transaction that is still open after an attempt to deliver its kit. */
export interface UnfinishedPurchase {
  purchaseId: string;
  decisionId: string;
  /**
   * - `unpaid`: the store awaits the payment.
   * - `delayed`: paid, and a later attempt can deliver it.
   * - `duplicate`: paid for a decision that already has a kit.
   * - `refused`: the store does not confirm it, or another account owns it.
   */
  status: 'unpaid' | 'delayed' | 'duplicate' | 'refused';
  error: unknown;
}

export function classifyDeliveryError(error: unknown): UnfinishedPurchase['status'] {
  if (hasErrorCode(error, 'duplicate_purchase')) return 'duplicate';
  return hasErrorCode(error, 'purchase_refused', 'purchase_claimed') ? 'refused' : 'delayed';
}
