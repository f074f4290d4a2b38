import { ApiError } from '@/services/api/apiError';
import type { Services } from '@/services/services';
import { kitStore } from '@/store/kitStore';

import { deliverUnfinishedPurchases, downloadKits, type PurchaseContext } from './kitDelivery';
import { purchaseKit, type PurchaseOutcome } from './purchaseKit';
import type { UnfinishedPurchase } from './unfinishedPurchase';

export interface DeliveryResult {
  deliveredCount: number;
  unfinishedPurchases: UnfinishedPurchase[];
}

/** Runs purchase operations one at a time. Each rejects as `unauthorized` while signed out. */
export interface PurchaseManager {
  /** A call for a decision whose purchase is in progress joins that purchase. */
  buyKit: (decisionId: string) => Promise<PurchaseOutcome>;
  /** Delivers the store's unfinished purchases, and counts the kits that are new to this phone. */
  recoverPurchases: () => Promise<DeliveryResult>;
  /** Also downloads the account's recorded kits, and counts all of them. */
  restorePurchases: () => Promise<DeliveryResult>;
}

async function recoverKits(context: PurchaseContext): Promise<DeliveryResult> {
  const initialKitCount = kitStore.getState().kits.length;
  const unfinishedPurchases = await deliverUnfinishedPurchases(context);
  return { unfinishedPurchases, deliveredCount: kitStore.getState().kits.length - initialKitCount };
}

async function restoreKits(context: PurchaseContext): Promise<DeliveryResult> {
  const downloadedCount = await downloadKits(context);
  try {
    const { deliveredCount, unfinishedPurchases } = await recoverKits(context);
    return { deliveredCount: downloadedCount + deliveredCount, unfinishedPurchases };
  } catch (error) {
    // The account's kits count as restored even on a phone whose store is absent or failing.
    if (downloadedCount === 0) throw error;
    return { deliveredCount: downloadedCount, unfinishedPurchases: [] };
  }
}

export function createPurchaseManager({
  apiClient,
  billing,
  sessionStore,
}: Services): PurchaseManager {
  const activePurchaseByDecisionId = new Map<string, Promise<PurchaseOutcome>>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(
    operation: (context: PurchaseContext) => Promise<Result>,
  ): Promise<Result> {
    const session = sessionStore.getSession();

    function assertSignedIn(): void {
      if (session === null || !sessionStore.isCurrentSession(session)) {
        throw new ApiError('unauthorized');
      }
    }

    const result = lastOperation.then(() => {
      assertSignedIn();
      return operation({ apiClient, billing, assertSignedIn });
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    buyKit(decisionId) {
      const purchase =
        activePurchaseByDecisionId.get(decisionId) ??
        runExclusively((context) => purchaseKit(context, decisionId)).finally(() =>
          activePurchaseByDecisionId.delete(decisionId),
        );
      activePurchaseByDecisionId.set(decisionId, purchase);
      return purchase;
    },
    recoverPurchases: () => runExclusively(recoverKits),
    restorePurchases: () => runExclusively(restoreKits),
  };
}
