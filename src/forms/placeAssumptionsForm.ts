import * as v from 'valibot';

import { getTypicalTaxRate } from '@/data/countries';
import { findPlaceAssumptions } from '@/store/assumptionStore';
import type { NumberRange } from '@/types/estimate';
import type { RangeValues } from '@/types/formValues';
import type { NumberLocale } from '@/types/numberLocale';
import type { Place } from '@/types/place';
import type { PlaceAssumptions } from '@/types/placeAssumptions';

import { formatPercentInput, formatRangeInput } from './fieldText';
import { RELATIVE_PRICE_RULE, RENT_SHARE_RULE, TAX_RATE_RULE } from './limits';
import {
  allowBlank,
  createNumberSchema,
  createPercentSchema,
  createRangeSchema,
} from './numberSchemas';

/** `taxRate` and `rentShare` are percentages. */
export interface PlaceAssumptionValues {
  relativePrice: RangeValues;
  taxRate: string;
  rentShare: string;
}

/** Converts two price fields to a range, or to null when the form does not show them. */
export function createPriceRangeSchema(
  isShown: boolean,
  locale: NumberLocale,
): v.GenericSchema<RangeValues, NumberRange | null> {
  if (isShown) return createRangeSchema(createNumberSchema(RELATIVE_PRICE_RULE, locale));
  return v.pipe(
    v.object({ min: v.string(), max: v.string() }),
    v.transform(() => null),
  );
}

export function createPlaceAssumptionsSchema(
  place: Place,
  homePlaceId: string,
  locale: NumberLocale,
): v.GenericSchema<PlaceAssumptionValues, PlaceAssumptions> {
  return v.pipe(
    v.object({
      relativePrice: createPriceRangeSchema(place.profile === null, locale),
      taxRate: createPercentSchema(TAX_RATE_RULE, locale),
      rentShare: allowBlank(createPercentSchema(RENT_SHARE_RULE, locale)),
    }),
    v.transform((output) => ({ ...output, placeId: place.id, homePlaceId })),
  );
}

/**
 * Returns the stored assumptions about `place` as text. Without any, only the tax rate can have a
 * value: the country's typical rate.
 */
export function getPlaceAssumptionValues(
  place: Place,
  homePlaceId: string,
  locale: NumberLocale,
): PlaceAssumptionValues {
  const stored = findPlaceAssumptions(place.id, homePlaceId);
  return {
    relativePrice: formatRangeInput(stored?.relativePrice ?? null, locale),
    taxRate: formatPercentInput(stored?.taxRate ?? getTypicalTaxRate(place.country), locale),
    rentShare: formatPercentInput(stored?.rentShare ?? null, locale),
  };
}
