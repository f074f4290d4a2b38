import type { Confidence, NumberRange } from './estimate';

export const REGIONS = [
  'Africa',
  'Asia',
  'Europe',
  'Latin America',
  'Middle East',
  'North America',
  'Oceania',
] as const;
export type Region = (typeof REGIONS)[number];

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  /** Unique among the bundled currencies; the code itself where no unique symbol exists. */
  symbol: string;
  fractionDigits: number;
  /** The annual average exchange rate of `rateYear`. */
  unitsPerUsd: number;
  rateYear: number;
}

/** One unit of `baseCurrency` costs `rate` units of `quoteCurrency`, on average over `year`. */
export interface ExchangeRate {
  baseCurrency: string;
  quoteCurrency: string;
  rate: number;
  year: number;
}

/** A year's consumer price inflation. `rate` is a fraction. */
export interface Inflation {
  rate: number;
  year: number;
}

export interface Country {
  iso3: string;
  name: string;
  aliases: string[];
  region: Region;
  currency: string;
  dataYear: number;
  /** Consumer prices as a multiple of US prices. */
  priceLevel: number;
  /** The lognormal sigma implied by the Gini index. */
  incomeSpread: number;
  /** The starting assumption for median gross annual pay, in `currency`. */
  medianIncomeRange: NumberRange;
  inflation: Inflation;
}

export interface PlaceProfile {
  dataYear: number;
  confidence: Confidence;
  /** Consumer prices as a multiple of US prices. */
  priceLevel: number;
  /** Gross annual pay, in the country's currency. */
  medianIncome: number;
  /** The lognormal sigma of pay. */
  incomeSpread: number;
  typicalTaxRate: number | null;
  /** One sentence for users that names the origin of the figures. */
  basis: string;
}

export interface Place {
  id: string;
  name: string;
  aliases: string[];
  country: Country;
  profile: PlaceProfile | null;
}

export interface ProfiledPlace extends Place {
  profile: PlaceProfile;
}

/** One country's component of the global income distribution. */
export interface NationalDistribution {
  population: number;
  /** In international dollars. It stands in for the median income. */
  gdpPerCapitaPpp: number;
  incomeSpread: number;
}

/** The US figures that define a Buying Power of 100. */
export interface BuyingPowerReference {
  medianIncome: number;
  taxRate: number;
  dataYear: number;
}

/** The content of atlas.generated.json. */
export interface AtlasDocument {
  places: (Omit<Place, 'country'> & { countryIso3: string })[];
  countries: Country[];
  currencies: Currency[];
  nationalDistributions: NationalDistribution[];
  buyingPowerReference: BuyingPowerReference;
}
