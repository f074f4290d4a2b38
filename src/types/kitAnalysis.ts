import type { RaiseResult } from './raise';

export const SCENARIO_IDS = ['cautious', 'balanced', 'ambitious'] as const;
export type ScenarioId = (typeof SCENARIO_IDS)[number];

export interface Scenario {
  /** Gross annual income. */
  income: number;
  /** The raise result with `income` in place of the offered income. */
  result: RaiseResult;
  /** Annual net income above that of the offer. */
  extraNetIncome: number;
}

/** Schedule changes at which the offered income holds Life-Hour. Each applies on its own. */
export interface TimeAlternatives {
  maxWeeklyHours: number | null;
  minRemoteDays: number | null;
}

export type OfferPosition = 'below' | 'equal' | 'above';

/** The properties of a decision that select its evidence questions and its first plan. */
export interface DecisionFacts {
  isPromotion: boolean;
  isPayCut: boolean;
  hasMoreHours: boolean;
  hasFewerHours: boolean;
  hasLongerCommute: boolean;
  hasFewerRemoteDays: boolean;
  isBelowInflation: boolean;
  isAboveThreshold: boolean;
}

/** Every figure of a kit. Incomes are gross and annual. */
export interface KitAnalysis {
  currentIncome: number;
  offeredIncome: number;
  offerResult: RaiseResult;
  thresholdIncome: number;
  /** The threshold after inflation. */
  realThresholdIncome: number;
  /** The position of `offeredIncome` relative to `thresholdIncome`. */
  offerPosition: OfferPosition;
  facts: DecisionFacts;
  timeAlternatives: TimeAlternatives;
  scenarios: Record<ScenarioId, Scenario>;
}
