import * as v from 'valibot';

import type { Kit } from '@/types/kit';

import { timestampSchema } from './commonSchemas';
import { createPersistedStore } from './createPersistedStore';

interface KitState {
  kits: Kit[];
  /** Decisions whose store purchase has not yet become a kit. */
  pendingDecisionIds: string[];
  /** When each request for approval that the store does not list expires, by decision ID. */
  approvalDeadlines: Record<string, string>;
}

const kitSchema = v.object({
  id: v.string(),
  decisionId: v.string(),
  purchaseId: v.string(),
  figuresBoundAt: v.nullable(timestampSchema),
  plan: v.nullable(v.string()),
  notes: v.record(v.string(), v.string()),
  roomUsed: v.boolean(),
  roomId: v.nullable(v.string()),
});

export const kitStore = createPersistedStore<KitState>({
  name: 'kits',
  schema: v.object({
    kits: v.array(kitSchema),
    pendingDecisionIds: v.array(v.string()),
    approvalDeadlines: v.optional(v.record(v.string(), timestampSchema), {}),
  }),
  initialState: { kits: [], pendingDecisionIds: [], approvalDeadlines: {} },
});

export function findKit(
  decisionId: string | undefined,
  state = kitStore.getState(),
): Kit | undefined {
  return state.kits.find((kit) => kit.decisionId === decisionId);
}

export function isPurchasePending(
  decisionId: string | undefined,
  state = kitStore.getState(),
): boolean {
  return state.pendingDecisionIds.some((id) => id === decisionId);
}

export function useKit(decisionId: string | undefined): Kit | undefined {
  return kitStore.useStore((state) => findKit(decisionId, state));
}

export function useIsPurchasePending(decisionId: string | undefined): boolean {
  return kitStore.useStore((state) => isPurchasePending(decisionId, state));
}

/** Stores the one kit of `kit.decisionId`, whose purchase is then no longer pending. */
export function saveKit(kit: Kit): Promise<boolean> {
  const { kits, pendingDecisionIds } = kitStore.getState();
  return kitStore.saveState({
    kits: [...kits.filter(({ decisionId }) => decisionId !== kit.decisionId), kit],
    pendingDecisionIds: pendingDecisionIds.filter((decisionId) => decisionId !== kit.decisionId),
  });
}

export function updateKit(
  kitId: string,
  changes: Partial<Pick<Kit, 'figuresBoundAt' | 'plan' | 'notes' | 'roomUsed' | 'roomId'>>,
): Promise<boolean> {
  const { kits } = kitStore.getState();
  return kitStore.saveState({
    kits: kits.map((kit) => (kit.id === kitId ? { ...kit, ...changes } : kit)),
  });
}
