import { hasErrorCode } from '@/services/api/apiError';
import { findDecision } from '@/store/decisionStore';
import { findKit, isPurchasePending } from '@/store/kitStore';
import type { Decision, RaiseDecision, RaiseTerms } from '@/types/decision';

import {
  deliverKit,
  deliverUnfinishedPurchases,
  downloadKits,
  type PurchaseContext,
} from './kitDelivery';
import { addApprovalDeadline, addPendingDecision } from './pendingDecisions';

export type PurchaseOutcome = 'delivered' | 'pending' | 'cancelled';

export function isKitEligible(
  decision: Decision | undefined,
): decision is RaiseDecision & { terms: RaiseTerms } {
  return decision !== undefined && decision.type !== 'offer' && decision.terms !== null;
}

async function payForKit(context: PurchaseContext, decisionId: string): Promise<PurchaseOutcome> {
  const payment = await context.billing.buyKit(decisionId);
  if (payment.status === 'cancelled') return 'cancelled';

  await addPendingDecision(decisionId);
  if (payment.status === 'pending') {
    if (context.billing.store === 'app_store') await addApprovalDeadline(decisionId);
    return 'pending';
  }
  await deliverKit(context, { purchaseId: payment.purchaseId, decisionId });
  return 'delivered';
}

/** Starts a payment only if neither the store, this phone nor the server knows an earlier one. */
export async function purchaseKit(
  context: PurchaseContext,
  decisionId: string,
): Promise<PurchaseOutcome> {
  if (!isKitEligible(findDecision(decisionId))) {
    throw new Error(`decisionId=${decisionId} is not a saved raise or promotion`);
  }

  await deliverUnfinishedPurchases(context);
  if (findKit(decisionId) !== undefined) return 'delivered';
  if (isPurchasePending(decisionId)) return 'pending';

  try {
    await context.apiClient.checkPurchase(decisionId);
  } catch (error) {
    if (!hasErrorCode(error, 'decision_has_kit')) throw error;
    await downloadKits(context, decisionId);
    return 'delivered';
  }

  context.assertSignedIn();
  return payForKit(context, decisionId);
}
