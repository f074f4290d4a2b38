import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { listOfferFactors } from '@/calculations/offer';
import { DraftGuard } from '@/components/decision/DraftGuard';
import { Footnote } from '@/components/Footnote';
import { LiveFormProvider } from '@/components/form/LiveFormProvider';
import { FormScreen } from '@/components/FormScreen';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { StackHeader } from '@/components/StackHeader';
import { getPlace } from '@/data/places';
import { readOfferDraft } from '@/forms/draftValues';
import { createDependentSchema } from '@/forms/formParser';
import { createOfferSchema, createOfferValues, formatOfferValues } from '@/forms/offerForm';
import { useLiveForm } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { saveDecision, useDecision } from '@/store/decisionStore';
import { getOfferName } from '@/text/decisionSummary';
import { ESTIMATE_DISCLAIMER } from '@/text/disclaimer';
import type { OfferDecision, OfferTerms, OfferValues } from '@/types/offer';

import { BaselineNotice } from './BaselineNotice';
import { OfferChecklist } from './OfferChecklist';
import { OfferFields } from './OfferFields';
import { OfferResultSection } from './OfferResultSection';
import { OfferSummaryBar } from './OfferSummaryBar';
import { SaveOfferButton } from './SaveOfferButton';

interface OfferEditorProps {
  /** A stored offer, or a new one that is not stored yet. Only its first value is read. */
  initialDecision: OfferDecision;
  /** The place of a new offer. The default is home. */
  initialPlaceId?: string;
}

export function OfferEditor({ initialDecision, initialPlaceId }: OfferEditorProps): ReactElement {
  const locale = useNumberLocale();
  const [localDecision, setLocalDecision] = useState(initialDecision);
  const storedDecision = useDecision(localDecision.id);
  const isStored = storedDecision?.type === 'offer';
  const sourceDecision = isStored ? storedDecision : localDecision;
  const { baseline, terms } = sourceDecision;
  const { homePlaceId } = baseline;

  function formatTerms(offerTerms: OfferTerms | null): OfferValues {
    return offerTerms
      ? formatOfferValues(offerTerms, baseline, locale)
      : createOfferValues(initialPlaceId ?? homePlaceId, baseline, locale);
  }

  const schema = useMemo(
    () =>
      createDependentSchema(
        ({ placeId, currency }: OfferValues) => ({ placeId, currency }),
        (dependencies) => createOfferSchema(dependencies, homePlaceId, locale),
      ),
    [homePlaceId, locale],
  );
  const form = useLiveForm(readOfferDraft(sourceDecision, locale) ?? formatTerms(terms), schema);
  const place = getPlace(useWatch({ control: form.methods.control, name: 'placeId' }));
  const decision = { ...sourceDecision, name: getOfferName(sourceDecision, place.id) };

  function updateDecision(changes: Partial<OfferDecision>): void {
    if (isStored) void saveDecision({ ...storedDecision, ...changes });
    else setLocalDecision({ ...localDecision, ...changes });
  }

  const header = (
    <>
      <StackHeader title={terms ? decision.name : 'Offer Reader'} action={<HideAmountsButton />} />
      <OfferSummaryBar form={form} baseline={baseline} />
    </>
  );

  return (
    <LiveFormProvider form={form}>
      <FormScreen header={header}>
        <DraftGuard decision={decision} form={form} formatTerms={formatTerms} />
        <BaselineNotice
          baseline={baseline}
          onUpdate={(current) => updateDecision({ baseline: current, currency: current.currency })}
        />
        <OfferFields baseline={baseline} />
        <OfferResultSection form={form} baseline={baseline} />
        <OfferChecklist
          factors={listOfferFactors(place, getPlace(homePlaceId))}
          checkedFactors={decision.checkedFactors}
          onChange={(checkedFactors) => updateDecision({ checkedFactors })}
        />
        <SaveOfferButton decision={decision} form={form} />
        <Footnote>{ESTIMATE_DISCLAIMER}</Footnote>
      </FormScreen>
    </LiveFormProvider>
  );
}
