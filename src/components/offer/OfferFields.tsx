import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { createHomeModel } from '@/calculations/home';
import { needsPriceAssumption } from '@/calculations/placePrices';
import { Columns } from '@/components/Columns';
import { DisclosureRow } from '@/components/DisclosureRow';
import { PayField } from '@/components/form/PayField';
import { RangeField } from '@/components/form/RangeField';
import { DayFields, HoursFields } from '@/components/form/ScheduleFields';
import { TaxRateField } from '@/components/form/TaxRateField';
import { PickerButton } from '@/components/PickerField';
import { CurrencyPicker } from '@/components/place/CurrencyPicker';
import { PlacePicker } from '@/components/place/PlacePicker';
import { PRICE_FIELD_LABELS, RelativePriceFields } from '@/components/place/RelativePriceFields';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { getPlace } from '@/data/places';
import { changeOfferPlace, needsHomePriceFactor } from '@/forms/offerForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFieldError } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { formatCount } from '@/text/count';
import { describeTypicalTaxRate } from '@/text/place';
import type { Baseline } from '@/types/baseline';
import type { OfferValues } from '@/types/offer';

interface OfferFieldsProps {
  baseline: Baseline;
}

function PlaceFields({ baseline }: OfferFieldsProps): ReactElement {
  const locale = useNumberLocale();
  const { getValues, setValue, reset } = useFormContext<OfferValues>();
  const [placeId, currency] = useWatch<OfferValues, ['placeId', 'currency']>({
    name: ['placeId', 'currency'],
  });

  return (
    <Columns weights={[5, 3]}>
      <PlacePicker
        label="Place"
        value={placeId}
        onChange={(newPlaceId) =>
          reset(changeOfferPlace(getValues(), newPlaceId, baseline, locale))
        }
        renderTrigger={(openPicker) => (
          <PickerButton label="Place" valueLabel={getPlace(placeId).name} onPress={openPicker} />
        )}
      />
      <CurrencyPicker
        label="Currency"
        value={currency}
        onChange={(code) => setValue('currency', code)}
        renderTrigger={(openPicker) => (
          <PickerButton label="Currency" valueLabel={currency} onPress={openPicker} />
        )}
      />
    </Columns>
  );
}

/** The fields that usually equal today's: the days, and `taxRateField` for an offer at home. */
function CollapsedFields({ taxRateField }: { taxRateField: ReactElement | null }): ReactElement {
  const [isOpened, setIsOpened] = useState(false);
  const { control } = useFormContext<OfferValues>();
  const [workdays, remoteDays, taxRate] = useWatch({
    control,
    name: ['job.workdaysWeek', 'job.remoteDaysWeek', 'taxRate'],
  });
  const isTaxRateInvalid = useFieldError('taxRate') !== undefined;
  const days = `${formatCount(workdays, 'workday')}, ${remoteDays} remote`;
  if (taxRateField && isTaxRateInvalid && !isOpened) setIsOpened(true);

  return (
    <>
      <RowCard>
        <DisclosureRow
          icon={SlidersHorizontal}
          label={taxRateField ? 'Days and tax' : 'Days'}
          caption={taxRateField && !isTaxRateInvalid ? `${days} · ${taxRate}% tax` : days}
          isExpanded={isOpened}
          onToggle={() => setIsOpened(!isOpened)}
        />
      </RowCard>
      {isOpened && <DayFields name="job" />}
      {isOpened && taxRateField}
    </>
  );
}

/** Every input of an offer. Price fields appear only where a place has no profile. */
export const OfferFields = memo(function OfferFields({ baseline }: OfferFieldsProps): ReactElement {
  const formatter = useFormatter();
  const [placeId, currency] = useWatch<OfferValues, ['placeId', 'currency']>({
    name: ['placeId', 'currency'],
  });
  const place = getPlace(placeId);
  const home = createHomeModel(baseline);
  const isHome = placeId === home.place.id;
  const taxRateHint = isHome
    ? 'Starts at your tax rate today. Higher pay usually means a higher rate.'
    : describeTypicalTaxRate(place, formatter);
  // The keys reset each field's touched state, so that a new place shows no premature error.
  const taxRateField = (
    <TaxRateField key={placeId} jobName="job" currency={currency} hint={taxRateHint} />
  );

  return (
    <>
      <Section title="The offer">
        <PlaceFields baseline={baseline} />
        <PayField name="job" label="Pay before tax" currency={currency} />
        <HoursFields name="job" />
        <CollapsedFields taxRateField={isHome ? taxRateField : null} />
      </Section>
      {!isHome && (
        <Section key={placeId} title={`Living in ${place.name}`}>
          {taxRateField}
          {needsPriceAssumption(place, home.place.id) && (
            <RelativePriceFields name="assumedRelativePrice" place={place} home={home} />
          )}
        </Section>
      )}
      {needsHomePriceFactor(placeId, home.place.id) && (
        <Section title={`Prices at home in ${home.place.name}`}>
          <RangeField
            {...PRICE_FIELD_LABELS}
            name="homePriceFactor"
            unit="×"
            hint="1 is your country’s average. A narrower range gives a narrower result."
          />
        </Section>
      )}
    </>
  );
});
