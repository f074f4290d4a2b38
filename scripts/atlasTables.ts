import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

import { REGIONS } from '@/types/place';

const DATA_DIRECTORY = path.join(__dirname, '../data');

const textCell = v.pipe(v.string(), v.nonEmpty());
const numberCell = v.pipe(v.string(), v.decimal(), v.transform(Number));
const emptyCell = v.pipe(
  v.literal(''),
  v.transform(() => null),
);
/** An empty cell means that there is no sourced value, never zero. */
const optionalNumberCell = v.union([emptyCell, numberCell]);
const listCell = v.pipe(
  v.string(),
  v.transform((text) => text.split(';').filter(Boolean)),
);

function readTable<Columns extends v.ObjectEntries>(
  fileName: string,
  columns: Columns,
): v.InferOutput<v.ObjectSchema<Columns, undefined>>[] {
  const rows = parse(readFileSync(path.join(DATA_DIRECTORY, fileName)), { columns: true });
  const result = v.safeParse(v.array(v.object(columns)), rows);
  if (!result.success) throw new Error(`Invalid ${fileName}:\n${v.summarize(result.issues)}`);
  return result.output;
}

export const countryRows = readTable('countries.csv', {
  iso3: textCell,
  name: textCell,
  region: v.picklist(REGIONS),
  currency: textCell,
  year: numberCell,
  population: numberCell,
  gdp_per_capita_ppp: numberCell,
  ppp_factor: numberCell,
  exchange_rate: numberCell,
  inflation_rate: optionalNumberCell,
  inflation_year: optionalNumberCell,
  income_spread: optionalNumberCell,
});

export const countryAliasRows = readTable('country_aliases.csv', {
  country_iso3: textCell,
  aliases: listCell,
});

export const currencyRows = readTable('currencies.csv', {
  code: textCell,
  name: textCell,
  symbol: textCell,
  fraction_digits: numberCell,
});

export const medianRangeRows = readTable('median_ranges.csv', {
  country_iso3: textCell,
  median_income_min: numberCell,
  median_income_max: numberCell,
});

export const placeRows = readTable('places.csv', {
  id: textCell,
  name: textCell,
  country_iso3: textCell,
  aliases: listCell,
});

export const profileRows = readTable('profiles.csv', {
  place_id: textCell,
  data_year: numberCell,
  confidence: v.picklist(['low', 'medium', 'high']),
  price_level: numberCell,
  median_income: numberCell,
  income_spread: numberCell,
  typical_tax_rate: optionalNumberCell,
  basis: textCell,
});

export const referenceRows = readTable('reference.csv', {
  key: textCell,
  value: numberCell,
  year: numberCell,
});
