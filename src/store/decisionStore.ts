import * as v from 'valibot';

import type { Decision } from '@/types/decision';

import { decisionBaseSchema, jobTermsSchema, taxRateSchema } from './commonSchemas';
import { createPersistedStore } from './createPersistedStore';

const raiseDecisionSchema = v.object({
  ...decisionBaseSchema.entries,
  type: v.picklist(['raise', 'promotion']),
  terms: v.nullable(
    v.object({
      currentJob: jobTermsSchema,
      newJob: jobTermsSchema,
      taxRate: taxRateSchema,
      marginalTaxRate: v.nullable(taxRateSchema),
      inflation: v.pipe(v.number(), v.finite(), v.gtValue(-1)),
    }),
  ),
});

/** `decisions` is ordered from newest to oldest. */
export const decisionStore = createPersistedStore<{ decisions: Decision[] }>({
  name: 'decisions',
  schema: v.object({ decisions: v.array(raiseDecisionSchema) }),
  initialState: { decisions: [] },
});

export function useDecision(decisionId: string | undefined): Decision | undefined {
  return decisionStore.useStore((state) => state.decisions.find(({ id }) => id === decisionId));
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
