import type {
  AtlasDocument,
  BuyingPowerReference,
  Country,
  Currency,
  NationalDistribution,
  PlaceProfile,
} from '@/types/place';

import {
  countryAliasRows,
  countryRows,
  currencyRows,
  medianRangeRows,
  placeRows,
  profileRows,
  referenceRows,
} from './atlasTables';

function getRow<Row>(rows: Row[], column: keyof Row & string, value: string): Row {
  const row = rows.find((candidate) => candidate[column] === value);
  if (!row) throw new Error(`No source row has ${column}=${value}`);
  return row;
}

function buildPlaceProfile(placeId: string): PlaceProfile | null {
  const row = profileRows.find(({ place_id }) => place_id === placeId);
  if (!row) return null;
  return {
    dataYear: row.data_year,
    confidence: row.confidence,
    priceLevel: row.price_level,
    medianIncome: row.median_income,
    incomeSpread: row.income_spread,
    typicalTaxRate: row.typical_tax_rate,
    basis: row.basis,
  };
}

function buildCountry(iso3: string): Country {
  const row = getRow(countryRows, 'iso3', iso3);
  const medianRange = getRow(medianRangeRows, 'country_iso3', iso3);
  if (row.income_spread === null || row.inflation_rate === null || row.inflation_year === null) {
    throw new Error(`countries.csv has an empty cell for iso3=${iso3}, which has a place`);
  }
  return {
    iso3,
    name: row.name,
    aliases: countryAliasRows.find(({ country_iso3 }) => country_iso3 === iso3)?.aliases ?? [],
    region: row.region,
    currency: row.currency,
    dataYear: row.year,
    priceLevel: row.ppp_factor / row.exchange_rate,
    incomeSpread: row.income_spread,
    medianIncomeRange: { min: medianRange.median_income_min, max: medianRange.median_income_max },
    inflation: { rate: row.inflation_rate, year: row.inflation_year },
  };
}

function buildCurrencies(): Currency[] {
  const newestCountryRows = [...countryRows].sort((first, second) => second.year - first.year);
  return currencyRows.map(({ code, name, symbol, fraction_digits }) => {
    const { exchange_rate, year } = getRow(newestCountryRows, 'currency', code);
    return {
      code,
      name,
      symbol,
      fractionDigits: fraction_digits,
      unitsPerUsd: exchange_rate,
      rateYear: year,
    };
  });
}

function buildNationalDistributions(): NationalDistribution[] {
  return countryRows.flatMap(({ population, gdp_per_capita_ppp, income_spread }) =>
    income_spread === null
      ? []
      : { population, gdpPerCapitaPpp: gdp_per_capita_ppp, incomeSpread: income_spread },
  );
}

function buildBuyingPowerReference(): BuyingPowerReference {
  const medianRow = getRow(referenceRows, 'key', 'us_median_income');
  const taxRateRow = getRow(referenceRows, 'key', 'us_typical_tax_rate');
  return { medianIncome: medianRow.value, taxRate: taxRateRow.value, dataYear: medianRow.year };
}

/** Joins the source tables. It uses no `Intl` data, so every Node version gives the same result. */
export function buildAtlas(): AtlasDocument {
  const countryCodes = new Set(placeRows.map((row) => row.country_iso3));
  return {
    places: placeRows.map(({ id, name, aliases, country_iso3 }) => ({
      id,
      name,
      aliases,
      countryIso3: country_iso3,
      profile: buildPlaceProfile(id),
    })),
    countries: [...countryCodes].sort().map(buildCountry),
    currencies: buildCurrencies(),
    nationalDistributions: buildNationalDistributions(),
    buyingPowerReference: buildBuyingPowerReference(),
  };
}
