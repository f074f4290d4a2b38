import { atlas } from '@/data/atlas';
import { getCountry, getDefaultInflation, getTypicalTaxRate } from '@/data/countries';
import { CURRENCIES, getCurrency, isCurrencyCode } from '@/data/currencies';
import { getPlace, isPlaceId, PLACES, PROFILED_PLACES } from '@/data/places';

import { countryRows } from '../../scripts/atlasTables';
import { buildAtlas } from '../../scripts/buildAtlas';

describe('the bundled atlas', () => {
  test('equals the output of npm run generate:atlas', () => {
    expect(atlas).toEqual(buildAtlas());
  });

  test('has 120 places with distinct IDs', () => {
    expect(PLACES).toHaveLength(120);
    expect(new Set(PLACES.map(({ id }) => id)).size).toBe(120);
  });

  test('has seven profiles', () => {
    const expectedIds = ['berlin', 'london', 'mumbai', 'new-york', 'sydney', 'tokyo', 'toronto'];

    expect(PROFILED_PLACES.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('has one exchange rate for all countries that share a currency', () => {
    const inconsistentRows = countryRows.filter(
      (row) => getCurrency(row.currency).unitsPerUsd !== row.exchange_rate,
    );

    expect(inconsistentRows).toEqual([]);
  });

  test('has a distinct symbol for each currency', () => {
    expect(new Set(CURRENCIES.map(({ symbol }) => symbol)).size).toBe(CURRENCIES.length);
  });

  test.each(PROFILED_PLACES)(
    'has a national pay range that contains the median of $name',
    ({ country, profile }) => {
      expect(profile.medianIncome).toBeGreaterThanOrEqual(country.medianIncomeRange.min);
      expect(profile.medianIncome).toBeLessThanOrEqual(country.medianIncomeRange.max);
    },
  );
});

describe('unknown identifiers', () => {
  test.each(['atlantis', 'constructor', ''])('"%s" is not a place ID', (placeId) => {
    expect(isPlaceId(placeId)).toBe(false);
  });

  test.each(['XXX', 'usd'])('"%s" is not a currency code', (code) => {
    expect(isCurrencyCode(code)).toBe(false);
  });

  test('getPlace names the unknown ID', () => {
    expect(() => getPlace('atlantis')).toThrow('placeId=atlantis');
  });
});

test.each([
  { iso3: 'GBR', reason: 'the rate of its profile', expected: 0.231 },
  { iso3: 'IND', reason: 'null when its profile has none', expected: null },
  { iso3: 'SGP', reason: 'null without a profile', expected: null },
])('the typical tax rate of $iso3 is $reason', ({ iso3, expected }) => {
  expect(getTypicalTaxRate(getCountry(iso3))).toBe(expected);
});

test.each([
  { iso3: 'DEU', reason: 'its latest figure', expected: { rate: 0.0217, year: 2025 } },
  { iso3: 'LKA', reason: 'null when negative', expected: null },
  { iso3: 'ARG', reason: 'null above 100%', expected: null },
])('the default inflation of $iso3 is $reason', ({ iso3, expected }) => {
  expect(getDefaultInflation(getCountry(iso3))).toEqual(expected);
});
