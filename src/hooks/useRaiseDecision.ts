import { useState } from 'react';

import { createDecisionBase, useDecision } from '@/store/decisionStore';
import { useProfile } from '@/store/profileStore';
import type { RaiseDecision } from '@/types/decision';

import { useNumberLocale } from './useNumberLocale';

/** Returns the stored raise with `decisionId`, or a new one that is stored when first saved. */
export function useRaiseDecision(decisionId: string | undefined): RaiseDecision {
  const { currency, homePlaceId } = useProfile();
  const { languageTag } = useNumberLocale();
  const [newDecision] = useState((): RaiseDecision => {
    const date = new Date().toLocaleDateString(languageTag, { month: 'short', day: 'numeric' });
    const decisionBase = createDecisionBase(`Pay review, ${date}`, currency);
    return { ...decisionBase, type: 'raise', homePlaceId, terms: null };
  });
  const requestedDecision = useDecision(decisionId);
  const storedNewDecision = useDecision(newDecision.id);
  const decision = requestedDecision ?? storedNewDecision;
  if (decision === undefined || decision.type === 'offer') return newDecision;

  // The decision of a restored kit follows the profile until it holds an amount.
  const hasFigures = decision.terms !== null || decision.draftValues !== undefined;
  return hasFigures ? decision : { ...decision, currency, homePlaceId };
}
