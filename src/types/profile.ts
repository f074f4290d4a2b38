import type { NumberRange } from './estimate';
import type { JobTerms } from './job';

export interface Household {
  adults: number;
  children: number;
}

export interface ProfileIncome extends JobTerms {
  taxRate: number;
  /** Annual take-home pay of the other adults, or null when it was not entered. */
  otherAdultsNetIncome: number | null;
}

/** The ranges that stand in for the profile of an unprofiled home. They apply only to `placeId`. */
export interface HomeAssumptions {
  placeId: string;
  /** Multiples of the national price level. */
  priceFactor: NumberRange;
  /** Median gross annual pay, in the currency of the place. */
  medianIncome: NumberRange;
}

export interface HomeSetup extends Household {
  homePlaceId: string;
  currency: string;
}

export interface Profile extends HomeSetup {
  id: string;
  /** Null until the income form is first saved. */
  income: ProfileIncome | null;
  homeAssumptions: HomeAssumptions | null;
  updatedAt: string;
}
