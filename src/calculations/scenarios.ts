import Big from 'big.js';

import type { Scenario, ScenarioId } from '@/types/kitAnalysis';
import type { RaiseInput } from '@/types/raise';

import { calculateNewNetIncome, calculateRaiseResult } from './raise';
import {
  calculateRealThresholdIncome,
  calculateThresholdIncome,
  isLifeHourHeld,
} from './threshold';

export const BALANCED_FACTOR = 1.03;
export const AMBITIOUS_FACTOR = 1.05;
const SIGNIFICANT_DIGITS = 3;

function roundIncomeUp(income: Big.BigSource): number {
  return Big(income).prec(SIGNIFICANT_DIGITS, Big.roundUp).toNumber();
}

function createScenario(input: RaiseInput, income: number): Scenario {
  const scenarioInput = { ...input, newJob: { ...input.newJob, grossIncome: income } };
  return {
    income,
    result: calculateRaiseResult(scenarioInput),
    extraNetIncome: calculateNewNetIncome(scenarioInput) - calculateNewNetIncome(input),
  };
}

/** Each income except the offer is rounded up before the next one is derived from it. */
export function calculateScenarios(input: RaiseInput): Record<ScenarioId, Scenario> {
  const cautiousIncome = isLifeHourHeld(input)
    ? input.newJob.grossIncome
    : roundIncomeUp(calculateThresholdIncome(input));
  const balancedIncome = Math.max(
    roundIncomeUp(Big(cautiousIncome).times(BALANCED_FACTOR)),
    roundIncomeUp(calculateRealThresholdIncome(input)),
  );
  const ambitiousIncome = roundIncomeUp(Big(balancedIncome).times(AMBITIOUS_FACTOR));

  return {
    cautious: createScenario(input, cautiousIncome),
    balanced: createScenario(input, balancedIncome),
    ambitious: createScenario(input, ambitiousIncome),
  };
}
