import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { getBounds } from '@/calculations/estimate';
import { calculateNationalRelativePrice } from '@/calculations/placePrices';
import { Button } from '@/components/Button';
import { RangeField } from '@/components/form/RangeField';
import { formatRangeInput } from '@/forms/fieldText';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { PRICE_FRACTION_DIGITS } from '@/text/place';
import type { NumberRange } from '@/types/estimate';
import type { RangeValues } from '@/types/formValues';
import type { HomeModel } from '@/types/incomeOverview';
import type { Place } from '@/types/place';
import { roundEstimate } from '@/utils/rounding';

export const PRICE_FIELD_LABELS = {
  minLabel: 'Lowest price level',
  maxLabel: 'Highest price level',
};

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
      <RangeField
        {...PRICE_FIELD_LABELS}
        name={name}
        unit="× home"
        hint={`1 is the same as in ${home.place.name}; 2 is twice as expensive.`}
      />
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
