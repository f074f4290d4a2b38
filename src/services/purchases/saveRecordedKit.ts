import type { RecordedPurchase } from '@/services/api/purchaseApi';
import {
  createDecisionBase,
  decisionStore,
  findDecision,
  saveDecision,
} from '@/store/decisionStore';
import { findKit, saveKit } from '@/store/kitStore';
import { profileStore } from '@/store/profileStore';
import type { RaiseDecision } from '@/types/decision';

const RESTORED_DECISION_NAME = 'Restored kit';

function findUnusedName(): string {
  const usedNames = new Set(decisionStore.getState().decisions.map(({ name }) => name));
  let name = RESTORED_DECISION_NAME;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${RESTORED_DECISION_NAME} ${suffix}`;
  return name;
}

/** The server holds neither the name nor the figures of a decision, so the user enters them again. */
function createRestoredDecision(decisionId: string): RaiseDecision {
  const { profile } = profileStore.getState();
  if (profile === null) throw new Error('Cannot restore a decision while profile is null');
  const { currency, homePlaceId } = profile;
  const decisionBase = createDecisionBase(findUnusedName(), currency);
  return { ...decisionBase, id: decisionId, type: 'raise', homePlaceId, terms: null };
}

/** Resolves once the kit and its decision are on disk. An existing kit keeps its plan and notes. */
export async function saveRecordedKit(purchase: RecordedPurchase): Promise<void> {
  const { kitId, decisionId, purchaseId, roomUsed, roomId } = purchase;
  const decision = findDecision(decisionId) ?? createRestoredDecision(decisionId);
  const localFields = findKit(decisionId) ?? { figuresBoundAt: null, plan: null, notes: {} };
  // A kit can outlive an erased decision, whose figures must then be editable again.
  const figuresBoundAt =
    decision.terms === null ? null : (localFields.figuresBoundAt ?? new Date().toISOString());

  const writeResults = await Promise.all([
    saveDecision(decision),
    saveKit({
      ...localFields,
      id: kitId,
      decisionId,
      purchaseId,
      roomUsed,
      roomId,
      figuresBoundAt,
    }),
  ]);
  if (writeResults.includes(false)) throw new Error(`Could not write kitId=${kitId} to storage`);
}
