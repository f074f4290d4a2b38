import type { ReactElement } from 'react';

import { isPointRange } from '@/calculations/estimate';
import { calculateOfferResult } from '@/calculations/offer';
import { AppText } from '@/components/AppText';
import { DialIcon } from '@/components/artwork/DialIcon';
import { ModelBadge } from '@/components/Badge';
import { EmphasizedText } from '@/components/EmphasizedText';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { MetricRow } from '@/components/MetricRow';
import { LowConfidenceBanner } from '@/components/place/LowConfidenceBanner';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { getPlace } from '@/data/places';
import { describeNextStep } from '@/forms/nextStep';
import { useImmediateAnnouncement } from '@/hooks/useAnnouncement';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveForm } from '@/hooks/useLiveForm';
import {
  describeOfferConversion,
  describeOfferHeadline,
  listOfferAssumptions,
  OFFER_FIELD_NAMES,
  summarizeOffer,
} from '@/text/offer';
import { describeExchangeRate, describeLowConfidence, WIDENED_RANGE_NOTE } from '@/text/place';
import { RAISE_OMISSIONS } from '@/text/raiseAssumptions';
import type { Baseline } from '@/types/baseline';
import type { OfferTerms, OfferValues } from '@/types/offer';

import { MoneyTimeCards } from './MoneyTimeCards';
import { OfferLifeHourCard } from './OfferLifeHourCard';

const TITLE = 'Money and time';

function OfferReading({
  terms,
  baseline,
}: {
  terms: OfferTerms;
  baseline: Baseline;
}): ReactElement {
  const formatter = useFormatter();
  const result = calculateOfferResult(terms, baseline);
  useImmediateAnnouncement(summarizeOffer(result, baseline.currency, formatter));
  const conversion = describeOfferConversion(terms, baseline, result, formatter);
  const assumedRange = terms.assumedRelativePrice ?? terms.homePriceFactor;
  const warning =
    terms.placeId === baseline.homePlaceId
      ? null
      : describeLowConfidence(getPlace(terms.placeId), getPlace(baseline.homePlaceId));

  return (
    <>
      <Section title={TITLE} accessory={<ModelBadge />}>
        <AppText role="heading" variant="heading">
          {describeOfferHeadline(result)}
        </AppText>
        <MoneyTimeCards result={result} currency={baseline.currency} />
        {conversion !== null && <EmphasizedText>{conversion}</EmphasizedText>}
        <OfferLifeHourCard result={result} currency={baseline.currency} />
        {assumedRange && isPointRange(assumedRange) && (
          <Footnote align="left">{WIDENED_RANGE_NOTE}</Footnote>
        )}
        {warning !== null && <LowConfidenceBanner message={warning} />}
      </Section>
      <Section title="Assumptions">
        <RowGroup>
          {listOfferAssumptions(terms, baseline, result, formatter).map((assumption) => (
            <MetricRow key={assumption.label} {...assumption} />
          ))}
        </RowGroup>
        <Footnote align="left">
          {result.exchangeRate && `${describeExchangeRate(result.exchangeRate, formatter)}. `}
          {RAISE_OMISSIONS}
        </Footnote>
      </Section>
    </>
  );
}

interface OfferResultSectionProps {
  form: LiveForm<OfferValues, OfferTerms>;
  baseline: Baseline;
}

export function OfferResultSection({ form, baseline }: OfferResultSectionProps): ReactElement {
  const { output: terms, errors } = useDebouncedResult(form);
  if (terms) return <OfferReading terms={terms} baseline={baseline} />;

  const nextStep = describeNextStep(errors, form.methods.getValues(), OFFER_FIELD_NAMES);
  return (
    <Section title={TITLE} accessory={<ModelBadge />}>
      <EmptyState
        illustration={<DialIcon isOutline size={64} />}
        title="No result yet"
        message={`${nextStep} to read this offer in money and time.`}
      />
    </Section>
  );
}
