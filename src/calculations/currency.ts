import { getCurrency } from '@/data/currencies';
import type { ExchangeRate } from '@/types/place';

/** Converts at the bundled annual average rates. Equal currencies return `amount` exactly. */
export function convertCurrency(amount: number, fromCurrency: string, toCurrency: string): number {
  return amount * (getCurrency(toCurrency).unitsPerUsd / getCurrency(fromCurrency).unitsPerUsd);
}

/**
 * Returns the rate that `convertCurrency` applies, quoted so that it is at least 1, or null when
 * the currencies are equal.
 */
export function getExchangeRate(
  firstCurrency: string,
  secondCurrency: string,
): ExchangeRate | null {
  if (firstCurrency === secondCurrency) return null;
  const first = getCurrency(firstCurrency);
  const second = getCurrency(secondCurrency);
  const [base, quote] = first.unitsPerUsd <= second.unitsPerUsd ? [first, second] : [second, first];
  return {
    baseCurrency: base.code,
    quoteCurrency: quote.code,
    rate: convertCurrency(1, base.code, quote.code),
    year: Math.min(base.rateYear, quote.rateYear),
  };
}
