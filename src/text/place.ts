import type { ExchangeRate, Place } from '@/types/place';
import type { Formatter } from '@/utils/formatter';

const EXCHANGE_RATE_SIGNIFICANT_DIGITS = 4;

export const NO_PLACE_FOUND_HINT = 'Try its country, or the nearest large city.';

export const WIDENED_RANGE_NOTE =
  'You entered the same lowest and highest value, so the range is widened by 5% each way.';

/** Returns "Tokyo, Japan", or only the name of a city-state. */
export function describePlace({ name, country }: Place): string {
  return name === country.name ? name : `${name}, ${country.name}`;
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

export function describePlaceCount(placeCount: number): string {
  return placeCount === 1 ? '1 place' : `${placeCount} places`;
}
