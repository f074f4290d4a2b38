import type { Confidence, Estimate } from './estimate';
import type { Job } from './job';
import type { ExchangeRate, Place, ProfiledPlace } from './place';
import type { HomeAssumptions } from './profile';

/** A lognormal model of gross annual pay, in the currency of its place. */
export interface IncomeDistribution {
  medianIncome: Estimate;
  incomeSpread: number;
}

/** The prices and pay of the home place: single values with a profile, ranges without one. */
export interface HomeModel extends IncomeDistribution {
  place: Place;
  /** Consumer prices as a multiple of US prices. */
  priceLevel: Estimate;
  dataYear: number;
  confidence: Confidence;
  /** The assumptions in use, as entered. Null for a profiled home. */
  assumptions: HomeAssumptions | null;
  /** True when an assumed range had equal ends and was widened. */
  isWidened: boolean;
}

export interface IncomeQuartiles {
  lowerQuartile: Estimate;
  upperQuartile: Estimate;
}

/** The modelled earner at the user's local position. Quartiles are in the home place's currency. */
export interface IncomeLens extends IncomeQuartiles {
  medianMultiple: Estimate;
  /** Gross annual pay at the same position in each other profiled place, in its own currency. */
  otherPlaces: { place: ProfiledPlace; income: Estimate }[];
}

export interface HouseholdBuyingPower {
  /** The take-home pay of all adults, in the profile's currency. */
  netIncome: number;
  netIncomeUsd: number;
  equivalenceScale: number;
  buyingPower: Estimate;
}

/** Every My View figure with its intermediate values. Amounts are annual and unrounded. */
export interface IncomeOverview {
  /** The currency of `job`, `netIncome` and `lifeHour`. */
  currency: string;
  home: HomeModel;
  job: Job;
  netIncome: number;
  lifeHour: number;

  /** Gross income in the home place's currency. */
  localIncome: number;
  /** Null when `currency` is the home place's currency. */
  localExchangeRate: ExchangeRate | null;
  /** From 0 to 100. */
  localPercentile: Estimate;

  grossIncomeUsd: number;
  /** Null when `currency` is USD. */
  usdExchangeRate: ExchangeRate | null;
  /** `grossIncomeUsd` divided by the home price level. */
  pppIncome: Estimate;
  /** From 0 to 100. */
  globalPercentile: Estimate;

  netIncomeUsd: number;
  buyingPower: Estimate;
  /** Null for a household of one. */
  household: HouseholdBuyingPower | null;
  incomeLens: IncomeLens;
}
