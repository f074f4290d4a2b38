import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { Kit } from '@/types/kit';

import { saveDecisionTerms } from './decisionStore';
import { updateKit } from './kitStore';

/** Saves `terms`. For a restored kit, this also starts the period for correcting them. */
export async function saveRaiseTerms(
  decision: RaiseDecision,
  terms: RaiseTerms,
  kit: Kit | undefined,
): Promise<boolean> {
  const writes = [saveDecisionTerms(decision, terms)];
  if (kit?.figuresBoundAt === null) {
    writes.push(updateKit(kit.id, { figuresBoundAt: new Date().toISOString() }));
  }
  return (await Promise.all(writes)).every(Boolean);
}
