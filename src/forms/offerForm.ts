import * as v from 'valibot';

import { createHomeModel } from '@/calculations/home';
import { needsPriceAssumption } from '@/calculations/placePrices';
import { getPlace } from '@/data/places';
import type { Baseline } from '@/types/baseline';
import type { NumberLocale } from '@/types/numberLocale';
import type { OfferTerms, OfferValues } from '@/types/offer';

import { formatPercentInput, formatRangeInput } from './fieldText';
import { createJobSchema, DEFAULT_JOB_VALUES, formatJobValues } from './jobForm';
import { TAX_RATE_RULE } from './limits';
import { createPercentSchema } from './numberSchemas';
import { createPriceRangeSchema, getPlaceAssumptionValues } from './placeAssumptionsForm';

type PlaceValues = Omit<OfferValues, 'job'>;

/** Returns true when the home's prices are the only assumed ones in the comparison. */
export function needsHomePriceFactor(placeId: string, homePlaceId: string): boolean {
  return getPlace(placeId).profile !== null && getPlace(homePlaceId).profile === null;
}

export function createOfferSchema(
  { placeId, currency }: Pick<OfferValues, 'placeId' | 'currency'>,
  homePlaceId: string,
  locale: NumberLocale,
): v.GenericSchema<OfferValues, OfferTerms> {
  const isPriceAssumed = needsPriceAssumption(getPlace(placeId), homePlaceId);
  return v.object({
    placeId: v.string(),
    currency: v.string(),
    job: createJobSchema({ locale, currency }),
    taxRate: createPercentSchema(TAX_RATE_RULE, locale),
    assumedRelativePrice: createPriceRangeSchema(isPriceAssumed, locale),
    homePriceFactor: createPriceRangeSchema(needsHomePriceFactor(placeId, homePlaceId), locale),
  });
}

/** Returns the defaults that follow from the offer's place, including stored assumptions. */
function getPlaceValues(placeId: string, baseline: Baseline, locale: NumberLocale): PlaceValues {
  const place = getPlace(placeId);
  const home = createHomeModel(baseline);
  const isHome = placeId === home.place.id;
  const { taxRate, relativePrice } = getPlaceAssumptionValues(place, home.place.id, locale);
  return {
    placeId,
    currency: isHome ? baseline.currency : place.country.currency,
    taxRate: isHome ? formatPercentInput(baseline.taxRate, locale) : taxRate,
    assumedRelativePrice: relativePrice,
    homePriceFactor: formatRangeInput(home.assumptions?.priceFactor ?? null, locale),
  };
}

/** Returns a new offer without pay, on today's schedule. */
export function createOfferValues(
  placeId: string,
  baseline: Baseline,
  locale: NumberLocale,
): OfferValues {
  const job = formatJobValues(baseline.job, { locale, currency: baseline.currency });
  // Today's pay period is not copied: a yearly figure read as monthly would overstate the offer.
  return {
    ...getPlaceValues(placeId, baseline, locale),
    job: { ...job, pay: DEFAULT_JOB_VALUES.pay },
  };
}

/**
 * Moves the offer to `placeId`. A currency that the user chose is kept, and so is a typed tax rate
 * within one country.
 */
export function changeOfferPlace(
  values: OfferValues,
  placeId: string,
  baseline: Baseline,
  locale: NumberLocale,
): OfferValues {
  if (placeId === values.placeId) return values;
  const previousDefaults = getPlaceValues(values.placeId, baseline, locale);
  const defaults = getPlaceValues(placeId, baseline, locale);
  const isSameCountry = getPlace(placeId).country === getPlace(values.placeId).country;
  const keepsTaxRate =
    isSameCountry && (values.taxRate !== previousDefaults.taxRate || defaults.taxRate === '');
  return {
    ...values,
    placeId,
    currency: values.currency === previousDefaults.currency ? defaults.currency : values.currency,
    taxRate: keepsTaxRate ? values.taxRate : defaults.taxRate,
    assumedRelativePrice: defaults.assumedRelativePrice,
  };
}

export function formatOfferValues(
  terms: OfferTerms,
  baseline: Baseline,
  locale: NumberLocale,
): OfferValues {
  const { placeId, currency } = terms;
  const homePriceFactor =
    terms.homePriceFactor ?? createHomeModel(baseline).assumptions?.priceFactor ?? null;
  return {
    placeId,
    currency,
    job: formatJobValues(terms.job, { locale, currency }),
    taxRate: formatPercentInput(terms.taxRate, locale),
    assumedRelativePrice: formatRangeInput(terms.assumedRelativePrice, locale),
    homePriceFactor: formatRangeInput(homePriceFactor, locale),
  };
}
