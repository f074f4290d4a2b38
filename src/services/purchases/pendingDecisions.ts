import { findKit, kitStore } from '@/store/kitStore';

import type { UnfinishedPurchase } from './unfinishedPurchase';

/** The App Store drops an unanswered Ask to Buy request after 24 hours. */
const APPROVAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export async function addPendingDecision(decisionId: string): Promise<void> {
  const { pendingDecisionIds } = kitStore.getState();
  await kitStore.saveState({ pendingDecisionIds: [...pendingDecisionIds, decisionId] });
}

/** The App Store neither lists a request for approval nor reports that it was declined. */
export async function addApprovalDeadline(decisionId: string): Promise<void> {
  const { approvalDeadlines } = kitStore.getState();
  const deadline = new Date(Date.now() + APPROVAL_TIMEOUT_MS).toISOString();
  await kitStore.saveState({ approvalDeadlines: { ...approvalDeadlines, [decisionId]: deadline } });
}

/** Leaves a decision pending only while a purchase can still become its kit. */
export async function reconcilePendingDecisions(purchases: UnfinishedPurchase[]): Promise<void> {
  const state = kitStore.getState();
  const openApprovals = Object.entries(state.approvalDeadlines).filter(
    ([decisionId, deadline]) =>
      Date.parse(deadline) > Date.now() &&
      !purchases.some((purchase) => purchase.decisionId === decisionId),
  );
  const openPurchases = purchases.filter(
    ({ status }) => status === 'unpaid' || status === 'delayed',
  );
  const decisionIds = new Set([
    ...openApprovals.map(([decisionId]) => decisionId),
    ...openPurchases.map(({ decisionId }) => decisionId),
  ]);
  const pendingDecisionIds = [...decisionIds].filter((id) => findKit(id) === undefined);

  if (pendingDecisionIds.length === 0 && state.pendingDecisionIds.length === 0) return;
  await kitStore.saveState({
    pendingDecisionIds,
    approvalDeadlines: Object.fromEntries(openApprovals),
  });
}
