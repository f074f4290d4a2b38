import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { getBounds } from '@/calculations/estimate';
import { calculateNationalRelativePrice } from '@/calculations/placePrices';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { NumberField } from '@/components/form/NumberField';
import { formatRangeInput } from '@/forms/fieldText';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { PRICE_FRACTION_DIGITS } from '@/text/place';
import type { NumberRange } from '@/types/estimate';
import type { RangeValues } from '@/types/formValues';
import type { HomeModel } from '@/types/incomeOverview';
import type { Place } from '@/types/place';
import { roundEstimate } from '@/utils/rounding';

export function PriceRangeFields({ name, unit }: { name: string; unit: string }): ReactElement {
  return (
    <Columns>
      <NumberField name={`${name}.min`} label="Lowest price level" unit={unit} />
      <NumberField name={`${name}.max`} label="Highest price level" unit={unit} />
    </Columns>
  );
}

interface RelativePriceFieldsProps {
  /** The key of the RangeValues in the surrounding form. */
  name: string;
  place: Place;
  home: HomeModel;
}

/** The prices of `place` as multiples of home prices, which national averages can fill. */
export function RelativePriceFields({ name, place, home }: RelativePriceFieldsProps): ReactElement {
  const locale = useNumberLocale();
  const { setValue } = useFormContext<Record<string, RangeValues>>();
  const nationalPrice = calculateNationalRelativePrice(place, home);

  function fillFields(price: NumberRange): void {
    const roundedPrice = getBounds(roundEstimate(price, PRICE_FRACTION_DIGITS));
    setValue(name, formatRangeInput(roundedPrice, locale));
  }

  return (
    <>
      <PriceRangeFields name={name} unit="× home" />
      {nationalPrice && (
        <Button
          variant="secondary"
          icon={WandSparkles}
          label="Start from national averages"
          haptic="selection"
          onPress={() => fillFields(nationalPrice)}
        />
      )}
    </>
  );
}
