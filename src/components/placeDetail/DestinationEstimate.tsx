import { type ReactElement, type ReactNode, useMemo } from 'react';

import { calculateDestinationResult, calculateHomeBuyingPower } from '@/calculations/destination';
import { isPointRange } from '@/calculations/estimate';
import { Columns } from '@/components/Columns';
import { Footnote } from '@/components/Footnote';
import { LiveFormProvider } from '@/components/form/LiveFormProvider';
import { NumberField } from '@/components/form/NumberField';
import { RelativePriceFields } from '@/components/place/RelativePriceFields';
import { Section } from '@/components/Section';
import {
  createPlaceAssumptionsSchema,
  getPlaceAssumptionValues,
} from '@/forms/placeAssumptionsForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useLiveForm, useParsedValues } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { summarizeDestination } from '@/text/destination';
import { describeTypicalTaxRate, WIDENED_RANGE_NOTE } from '@/text/place';
import type { Baseline } from '@/types/baseline';
import type { HomeModel } from '@/types/incomeOverview';
import type { Place } from '@/types/place';
import type { PlaceAssumptions } from '@/types/placeAssumptions';

import { AssumptionsAutosave } from './AssumptionsAutosave';
import { AssumedBuyingPower, ProfiledBuyingPower } from './DestinationBuyingPower';
import { EquivalentPayCard } from './EquivalentPayCard';

interface DestinationProps {
  place: Place;
  home: HomeModel;
}

function AssumptionFields({ place, home }: DestinationProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Section title="Your assumptions" accessory={<Footnote>Saved as you type</Footnote>}>
      <RelativePriceFields name="relativePrice" place={place} home={home} />
      <Columns>
        <NumberField name="taxRate" label="Tax rate" unit="%" />
        <NumberField name="rentShare" label="Rent share" unit="%" placeholder="Optional" />
      </Columns>
      <Footnote align="left">{`${describeTypicalTaxRate(place, formatter)} Rent is a share of take-home pay.`}</Footnote>
    </Section>
  );
}

interface ResultCardsProps extends DestinationProps {
  baseline: Baseline;
  form: ParseResultStore<PlaceAssumptions>;
  taxRateField: ReactNode;
}

function ResultCards({
  place,
  home,
  baseline,
  form,
  taxRateField,
}: ResultCardsProps): ReactElement {
  const formatter = useFormatter();
  const assumptions = useParsedValues(form);
  const result = assumptions && calculateDestinationResult(baseline, assumptions);
  const cardProps = { place, result, homeBuyingPower: calculateHomeBuyingPower(baseline) };
  useAnnouncement(result && summarizeDestination(result, place, formatter));

  return (
    <>
      {place.profile ? (
        <ProfiledBuyingPower {...cardProps} homePlace={home.place} />
      ) : (
        <AssumedBuyingPower {...cardProps} />
      )}
      {assumptions?.relativePrice && isPointRange(assumptions.relativePrice) && (
        <Footnote align="left">{WIDENED_RANGE_NOTE}</Footnote>
      )}
      <EquivalentPayCard
        equivalentPay={result?.equivalentPay ?? null}
        currency={place.country.currency}
        job={baseline.job}
      >
        {taxRateField}
      </EquivalentPayCard>
    </>
  );
}

/** The assumptions about a destination and, once there is an income, their results. */
export function DestinationEstimate({
  place,
  home,
  baseline,
}: DestinationProps & { baseline: Baseline | null }): ReactElement {
  const locale = useNumberLocale();
  const formatter = useFormatter();
  const homePlaceId = home.place.id;
  const schema = useMemo(
    () => createPlaceAssumptionsSchema(place, homePlaceId, locale),
    [place, homePlaceId, locale],
  );
  const form = useLiveForm(getPlaceAssumptionValues(place, homePlaceId, locale), schema);

  return (
    <LiveFormProvider form={form}>
      {!place.profile && <AssumptionFields place={place} home={home} />}
      {baseline && (
        <ResultCards
          place={place}
          home={home}
          baseline={baseline}
          form={form}
          taxRateField={
            place.profile && (
              <NumberField
                name="taxRate"
                label="Tax rate"
                unit="%"
                hint={describeTypicalTaxRate(place, formatter)}
              />
            )
          }
        />
      )}
      <AssumptionsAutosave form={form} placeId={place.id} homePlaceId={homePlaceId} />
    </LiveFormProvider>
  );
}
