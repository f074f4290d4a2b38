import { type ReactElement, useMemo } from 'react';

import { createBaseline } from '@/calculations/baseline';
import { DialIcon } from '@/components/artwork/DialIcon';
import { IncomePrompt } from '@/components/IncomePrompt';
import { OfferEditor } from '@/components/offer/OfferEditor';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { createDecisionBase, useDecision } from '@/store/decisionStore';
import { useProfile } from '@/store/profileStore';
import type { ScreenProps } from '@/types/navigation';
import type { OfferDecision } from '@/types/offer';
import type { Profile } from '@/types/profile';

/** Returns null before an income is entered, because an offer is measured against one. */
function createOfferDecision(profile: Profile): OfferDecision | null {
  const baseline = createBaseline(profile);
  if (baseline === null) return null;
  const decisionBase = createDecisionBase('Offer', baseline.currency);
  return { ...decisionBase, type: 'offer', baseline, terms: null, checkedFactors: [] };
}

export function OfferReaderScreen({ route }: ScreenProps<'OfferReader'>): ReactElement {
  const profile = useProfile();
  const storedDecision = useDecision(route.params?.decisionId);
  const newDecision = useMemo(() => createOfferDecision(profile), [profile]);
  const decision = storedDecision?.type === 'offer' ? storedDecision : newDecision;
  if (decision)
    return <OfferEditor initialDecision={decision} initialPlaceId={route.params?.placeId} />;

  return (
    <Screen header={<StackHeader title="Offer Reader" />}>
      <IncomePrompt
        illustration={<DialIcon size={72} />}
        title="First, what do you earn today?"
        message="An offer is read against your own pay and hours. They stay on this phone."
      />
    </Screen>
  );
}
