import { WEEKLY_HOURS_LIMITS } from '@/calculations/job';
import { getCurrency } from '@/data/currencies';
import type { NumberRange } from '@/types/estimate';

/** The limits of a typed number, in the unit that the user types. */
export interface NumberRule extends NumberRange {
  maxFractionDigits: number;
  /** Receives `min` and `max` formatted for the device locale. */
  describeLimits: (min: string, max: string) => string;
  /** Replaces the description of the limits for an empty field. */
  emptyMessage?: string;
}

export const WORKDAYS_LIMITS: NumberRange = { min: 1, max: 7 };
export const PAYMENTS_PER_YEAR_LIMITS: NumberRange = { min: 12, max: 16 };
export const ADULTS_LIMITS: NumberRange = { min: 1, max: 10 };
export const CHILDREN_LIMITS: NumberRange = { min: 0, max: 12 };

const MAX_ANNUAL_INCOME = 100_000_000;
/** Ordinary pay in a currency with at least this many units per US dollar exceeds the limit. */
const SMALL_UNIT_RATE = 300;
const SMALL_UNIT_MULTIPLIER = 10_000;

export const WEEKLY_HOURS_RULE: NumberRule = {
  ...WEEKLY_HOURS_LIMITS,
  maxFractionDigits: 2,
  describeLimits: (min, max) => `Enter ${min} to ${max} hours.`,
};

export const COMMUTE_RULE: NumberRule = {
  min: 0,
  max: 300,
  maxFractionDigits: 1,
  describeLimits: (min, max) => `Enter ${min} to ${max} minutes.`,
};

export const RELATIVE_PRICE_RULE: NumberRule = {
  min: 0.05,
  max: 20,
  maxFractionDigits: 3,
  describeLimits: (min, max) => `Enter ${min} to ${max}.`,
};

function createPercentRule(limits: NumberRange): NumberRule {
  return {
    ...limits,
    maxFractionDigits: 2,
    describeLimits: (min, max) => `Enter ${min} to ${max}%.`,
  };
}

export const TAX_RATE_RULE = createPercentRule({ min: 0, max: 70 });
export const INFLATION_RULE = createPercentRule({ min: -10, max: 300 });
export const RENT_SHARE_RULE = createPercentRule({ min: 0, max: 100 });

/** Returns the limits of a positive amount in `currency`. `max` is the annual income limit. */
export function getAmountRule(currency: string): NumberRule {
  const { fractionDigits, unitsPerUsd } = getCurrency(currency);
  return {
    min: 1 / 10 ** fractionDigits,
    max: MAX_ANNUAL_INCOME * (unitsPerUsd >= SMALL_UNIT_RATE ? SMALL_UNIT_MULTIPLIER : 1),
    maxFractionDigits: fractionDigits,
    describeLimits: (min, max) => `Enter an amount from ${min} to ${max}.`,
    emptyMessage: 'Enter an amount.',
  };
}
