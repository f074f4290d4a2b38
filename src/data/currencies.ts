import type { Currency } from '@/types/place';
import { createSearchIndex } from '@/utils/searchIndex';

import { atlas } from './atlas';

/** Every currency, ordered by code. */
export const CURRENCIES: readonly Currency[] = atlas.currencies;

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new Error(`Unknown currency: code=${code}`);
  return currency;
}

/** Lists the currencies whose code, name, symbol or country matches a query, best match first. */
export const searchCurrencies = createSearchIndex(CURRENCIES, ({ code, name, symbol }) => [
  code,
  name,
  symbol,
  ...atlas.countries.filter(({ currency }) => currency === code).map((country) => country.name),
]);
