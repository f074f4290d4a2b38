import type { Decision, DecisionBase, DecisionStatus, RaiseDecision } from '@/types/decision';

import { createDecisionBase, decisionStore, omitDraft, saveDecision } from './decisionStore';
import { findKit, isPurchasePending, useIsPurchasePending, useKit } from './kitStore';

/** Returns the status that `decision` has while it is not archived. */
export function useActiveStatus(decision: Decision): Exclude<DecisionStatus, 'archived'> {
  const kit = useKit(decision.id);
  const isPurchasePending = useIsPurchasePending(decision.id);
  if (kit) return 'kitPurchased';
  if (isPurchasePending) return 'purchasePending';
  return decision.terms === null ? 'draft' : 'saved';
}

function updateDecision(
  decisionId: string,
  changes: Partial<Pick<DecisionBase, 'name' | 'isArchived'>>,
): Promise<boolean> {
  const updatedAt = new Date().toISOString();
  const { decisions } = decisionStore.getState();
  return decisionStore.saveState({
    decisions: decisions.map((decision) =>
      decision.id === decisionId ? { ...decision, ...changes, updatedAt } : decision,
    ),
  });
}

export function renameDecision(decisionId: string, name: string): Promise<boolean> {
  return updateDecision(decisionId, { name });
}

export function setDecisionArchived(decisionId: string, isArchived: boolean): Promise<boolean> {
  return updateDecision(decisionId, { isArchived });
}

export function toggleRaiseType(decision: RaiseDecision): Promise<boolean> {
  return saveDecision({ ...decision, type: decision.type === 'raise' ? 'promotion' : 'raise' });
}

/** The copy has a new ID, so a kit stays with the original, as do unsaved edits. */
export function duplicateDecision(decision: Decision, name: string): Promise<boolean> {
  const copy = { ...decision, ...createDecisionBase(name, decision.currency) };
  return saveDecision(copy.terms === null ? copy : omitDraft(copy));
}

/** Resolves to false, and keeps the decision, when it has a kit or a pending purchase. */
export async function deleteDecision(decisionId: string): Promise<boolean> {
  if (findKit(decisionId) || isPurchasePending(decisionId)) return false;
  const { decisions } = decisionStore.getState();
  return decisionStore.saveState({ decisions: decisions.filter(({ id }) => id !== decisionId) });
}
