import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { Decision, DecisionBase, DecisionTerms, DecisionValues } from '@/types/decision';

import { createPersistedStore } from './createPersistedStore';
import { offerDecisionSchema } from './offerDecisionSchema';
import { raiseDecisionSchema } from './raiseDecisionSchema';

/** `decisions` is ordered from newest to oldest. */
export const decisionStore = createPersistedStore<{ decisions: Decision[] }>({
  name: 'decisions',
  schema: v.object({
    decisions: v.array(v.variant('type', [raiseDecisionSchema, offerDecisionSchema])),
  }),
  initialState: { decisions: [] },
});

/** Returns the common fields of a new decision, without storing it. */
export function createDecisionBase(
  name: string,
  currency: string,
): Omit<DecisionBase, 'draftValues'> {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), name, currency, isArchived: false, createdAt, updatedAt: createdAt };
}

export function findDecision(
  decisionId: string | undefined,
  state = decisionStore.getState(),
): Decision | undefined {
  return state.decisions.find(({ id }) => id === decisionId);
}

export function useDecision(decisionId: string | undefined): Decision | undefined {
  return decisionStore.useStore((state) => findDecision(decisionId, state));
}

/** Replaces the decision with the same ID, or adds it at the start of the list. */
export function saveDecision(decision: Decision): Promise<boolean> {
  const { decisions } = decisionStore.getState();
  const isStored = decisions.some(({ id }) => id === decision.id);
  return decisionStore.saveState({
    decisions: isStored
      ? decisions.map((stored) => (stored.id === decision.id ? decision : stored))
      : [decision, ...decisions],
  });
}

export function omitDraft<Edited extends Decision>(decision: Edited): Edited {
  return { ...decision, draftValues: undefined, draftDecimalSeparator: undefined };
}

/** Saves `decision` with `terms`, which replace any draft. */
export function saveDecisionTerms<Edited extends Decision>(
  decision: Edited,
  terms: DecisionTerms<Edited>,
): Promise<boolean> {
  const updatedAt = new Date().toISOString();
  const savedDecision: Edited = { ...omitDraft(decision), terms, updatedAt };
  return saveDecision(savedDecision);
}

/** Saves `decision` with `draftValues`, and leaves its terms unchanged. */
export function saveDecisionDraft<Edited extends Decision>(
  decision: Edited,
  draftValues: DecisionValues<Edited>,
  draftDecimalSeparator: string,
): Promise<boolean> {
  const savedDecision: Edited = { ...decision, draftValues, draftDecimalSeparator };
  return saveDecision(savedDecision);
}
