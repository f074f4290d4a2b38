import type { Baseline } from './baseline';
import type { DecisionBase } from './decision';
import type { Estimate, NumberRange } from './estimate';
import type { JobValues, RangeValues } from './formValues';
import type { JobTerms } from './job';
import type { ExchangeRate } from './place';

export const OFFER_FACTORS = [
  'team',
  'growth',
  'stability',
  'flexibility',
  'benefits',
  'rent',
  'movingCosts',
  'visa',
] as const;
export type OfferFactor = (typeof OFFER_FACTORS)[number];

export interface OfferTerms {
  job: JobTerms;
  taxRate: number;
  /** The currency of the offered pay. */
  currency: string;
  placeId: string;
  /** Multiples of the baseline's home prices. Null for the home place and for a profiled place. */
  assumedRelativePrice: NumberRange | null;
  /** Replaces the price factor of an unprofiled home. Null unless the offer's place is profiled. */
  homePriceFactor: NumberRange | null;
}

/** The text of the Offer Reader's form. `taxRate` is a percentage. */
export interface OfferValues {
  placeId: string;
  currency: string;
  job: JobValues;
  taxRate: string;
  assumedRelativePrice: RangeValues;
  homePriceFactor: RangeValues;
}

export interface OfferDecision extends DecisionBase {
  type: 'offer';
  baseline: Baseline;
  /** Null for a draft. */
  terms: OfferTerms | null;
  draftValues?: OfferValues;
  checkedFactors: OfferFactor[];
}

/** Amounts are annual, unrounded and in the baseline's currency. Relative changes are fractions. */
export interface OfferResult {
  /** Null when the offer is in the baseline's currency. */
  exchangeRate: ExchangeRate | null;
  /** The prices of the offer's place as a multiple of home prices. */
  relativePrice: Estimate;
  grossIncome: number;
  netIncome: number;
  /** `netIncome` divided by `relativePrice`. */
  adjustedNetIncome: Estimate;
  currentNetIncome: number;
  moneyChange: Estimate;
  relativeMoneyChange: Estimate;
  annualHoursChange: number;
  lifeHourBefore: number;
  lifeHourAfter: Estimate;
  lifeHourChange: Estimate;
}
