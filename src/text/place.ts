import { getTypicalTaxRate } from '@/data/countries';
import type { Estimate } from '@/types/estimate';
import type { ExchangeRate, Place } from '@/types/place';
import type { Formatter } from '@/utils/formatter';

import { formatCount } from './count';

export const PRICE_FRACTION_DIGITS = 2;
const EXCHANGE_RATE_SIGNIFICANT_DIGITS = 4;

export const PLACE_SEARCH_LABEL = 'Search a place or country';
export const NO_PLACE_FOUND_HINT = 'Try its country, or the nearest large city.';

export const WIDENED_RANGE_NOTE =
  'You entered the same lowest and highest value, so the range is widened by 5% each way.';

/** Returns "Tokyo, Japan", or only the name of a city-state. */
export function describePlace({ name, country }: Place): string {
  return name === country.name ? name : `${name}, ${country.name}`;
}

export function describeMatchCount(matchCount: number): string {
  return `${formatCount(matchCount, 'place')} found`;
}

export function describeCoverage(place: Place): string {
  return place.profile ? 'profile' : 'assumptions only';
}

/** Returns text such as "1 EUR = 1.13 USD (2025 average)". */
export function describeExchangeRate(
  { baseCurrency, quoteCurrency, rate, year }: ExchangeRate,
  formatter: Formatter,
): string {
  const integerDigitCount = Math.floor(Math.log10(rate)) + 1;
  const fractionDigits = Math.max(EXCHANGE_RATE_SIGNIFICANT_DIGITS - integerDigitCount, 0);
  const rateText = formatter.formatNumber(rate, fractionDigits);
  return `1 ${baseCurrency} = ${rateText} ${quoteCurrency} (${year} average)`;
}

export function describeRelativePrice(relativePrice: Estimate, formatter: Formatter): string {
  return `${formatter.formatNumber(relativePrice, PRICE_FRACTION_DIGITS)}×`;
}

/** Returns the hint for a tax rate field: the typical rate in `place`, or that there is none. */
export function describeTypicalTaxRate(place: Place, formatter: Formatter): string {
  const taxRate = getTypicalTaxRate(place.country);
  return taxRate === null
    ? `No typical rate is built in for ${place.name}. Count income tax and social contributions.`
    : `${formatter.formatPercent(taxRate)} is the national rate for a single person on average pay.`;
}

/** Returns why a comparison of `place` with `homePlace` has low confidence, or null. */
export function describeLowConfidence(place: Place, homePlace: Place): string | null {
  if (!place.profile) {
    return `There is no verified data for ${place.name}, so its ranges rest on assumptions. Real prices and taxes may be quite different.`;
  }
  if (!homePlace.profile) {
    return `There is no verified data for ${homePlace.name}, your home, so every comparison with it is a range.`;
  }
  const roughPlace = [place, homePlace].find(({ profile }) => profile?.confidence === 'low');
  return roughPlace
    ? `The ${roughPlace.name} profile is modelled from averages. Real pay and prices may be quite different.`
    : null;
}
