import type { PurchaseApi } from '@/services/api/purchaseApi';
import type { Billing } from '@/services/billing';

import { reconcilePendingDecisions } from './pendingDecisions';
import { saveRecordedKit } from './saveRecordedKit';
import { classifyDeliveryError, type UnfinishedPurchase } from './unfinishedPurchase';

export interface PurchaseContext {
  apiClient: PurchaseApi;
  billing: Billing;
  /** Throws once the session has ended, so that a late response writes nothing to a cleared phone. */
  assertSignedIn: () => void;
}

/**
 * Records, saves, then finishes. Each step is idempotent, and the store lists the purchase until
 * the last one, so an interruption at any point is repaired by running all three again.
 */
export async function deliverKit(
  { apiClient, billing, assertSignedIn }: PurchaseContext,
  purchase: { purchaseId: string; decisionId: string },
): Promise<void> {
  const recordedPurchase = await apiClient.recordPurchase({ ...purchase, store: billing.store });
  assertSignedIn();
  await saveRecordedKit(recordedPurchase);
  await billing.finishPurchase(purchase.purchaseId);
}

/** Saves the account's kits, or only that of `decisionId`. Resolves to their count. */
export async function downloadKits(
  { apiClient, assertSignedIn }: PurchaseContext,
  decisionId?: string,
): Promise<number> {
  const purchases = (await apiClient.listPurchases()).filter(
    (purchase) => decisionId === undefined || purchase.decisionId === decisionId,
  );
  for (const purchase of purchases) {
    assertSignedIn();
    await saveRecordedKit(purchase);
  }
  return purchases.length;
}

/** Delivers each paid purchase that the store lists. Resolves to those that remain unfinished. */
export async function deliverUnfinishedPurchases(
  context: PurchaseContext,
): Promise<UnfinishedPurchase[]> {
  const remainingPurchases: UnfinishedPurchase[] = [];

  for (const { purchaseId, decisionId, state } of await context.billing.restore()) {
    // The server accepts only a purchase that names its decision; a redeemed code names none.
    if (decisionId === null) continue;
    const purchase = { purchaseId, decisionId };
    if (state === 'pending') {
      remainingPurchases.push({ ...purchase, status: 'unpaid', error: null });
      continue;
    }
    try {
      await deliverKit(context, purchase);
    } catch (error) {
      remainingPurchases.push({ ...purchase, status: classifyDeliveryError(error), error });
    }
  }

  context.assertSignedIn();
  await reconcilePendingDecisions(remainingPurchases);

  // The kit of a duplicate was bought on another phone, and may not be on this one yet.
  for (const { decisionId, status } of remainingPurchases) {
    if (status === 'duplicate') await downloadKits(context, decisionId);
  }
  return remainingPurchases;
}
