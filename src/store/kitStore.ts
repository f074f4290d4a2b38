import * as v from 'valibot';

import type { Kit } from '@/types/kit';

import { timestampSchema } from './commonSchemas';
import { createPersistedStore } from './createPersistedStore';

interface KitState {
  kits: Kit[];
  /** Decisions whose store purchase has not yet become a kit. */
  pendingDecisionIds: string[];
}

const kitSchema = v.object({
  id: v.string(),
  decisionId: v.string(),
  purchaseId: v.string(),
  figuresBoundAt: v.nullable(timestampSchema),
  plan: v.nullable(v.string()),
  notes: v.record(v.string(), v.string()),
  roomUsed: v.boolean(),
});

export const kitStore = createPersistedStore<KitState>({
  name: 'kits',
  schema: v.object({ kits: v.array(kitSchema), pendingDecisionIds: v.array(v.string()) }),
  initialState: { kits: [], pendingDecisionIds: [] },
});

export function useKit(decisionId: string | undefined): Kit | undefined {
  return kitStore.useStore((state) => state.kits.find((kit) => kit.decisionId === decisionId));
}

export function useIsPurchasePending(decisionId: string | undefined): boolean {
  return kitStore.useStore((state) => state.pendingDecisionIds.some((id) => id === decisionId));
}

export function updateKit(
  kitId: string,
  changes: Partial<Pick<Kit, 'figuresBoundAt' | 'plan' | 'notes' | 'roomUsed'>>,
): Promise<boolean> {
  const { kits } = kitStore.getState();
  return kitStore.saveState({
    kits: kits.map((kit) => (kit.id === kitId ? { ...kit, ...changes } : kit)),
  });
}
