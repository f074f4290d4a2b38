import type { Estimate } from './estimate';
import type { WorkSchedule } from './job';
import type { ExchangeRate } from './place';

/** The changes from a baseline job. Relative changes are fractions. */
export interface DecisionChanges {
  /** The Real Raise of a raise, or the relative money change of an offer. */
  moneyChange: Estimate;
  lifeHourChange: Estimate;
  /** Null for an offer, which has no inflation. */
  realLifeHourChange: number | null;
  annualHoursChange: number;
}

/** One job in a comparison. Amounts are annual and in the currency of the baseline. */
export interface ComparedJob {
  grossIncome: number;
  netIncome: number;
  /** `netIncome` at home prices. Null for a raise from another home, which holds no prices. */
  adjustedNetIncome: Estimate | null;
  /** Null when `adjustedNetIncome` is null. */
  lifeHour: Estimate | null;
  schedule: WorkSchedule;
  /** Null when no amount was converted. */
  exchangeRate: ExchangeRate | null;
  /** Null for the baseline job itself, and when `adjustedNetIncome` is null. */
  changes: DecisionChanges | null;
}
