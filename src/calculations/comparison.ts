import type { Baseline } from '@/types/baseline';
import type { ComparedJob, DecisionChanges } from '@/types/comparison';
import type { Decision, RaiseDecision, RaiseTerms } from '@/types/decision';
import type { OfferResult } from '@/types/offer';
import type { RaiseResult } from '@/types/raise';

import { convertCurrency, getExchangeRate } from './currency';
import { calculateLifeHour, calculateNetIncome, createJob } from './job';
import { calculateOfferResult, calculateRebasedOfferResult } from './offer';
import { calculateNewNetIncome, calculateRaiseResult, createRaiseInput } from './raise';

export type CompleteDecision = Decision & { terms: object };

export function isCompleteDecision(decision: Decision): decision is CompleteDecision {
  return decision.terms !== null;
}

function getRaiseChanges(result: RaiseResult): DecisionChanges {
  const { realRaise, lifeHourChange, realLifeHourChange, annualHoursChange } = result;
  return { moneyChange: realRaise, lifeHourChange, realLifeHourChange, annualHoursChange };
}

function getOfferChanges(result: OfferResult): DecisionChanges {
  const { relativeMoneyChange: moneyChange, lifeHourChange, annualHoursChange } = result;
  return { moneyChange, lifeHourChange, realLifeHourChange: null, annualHoursChange };
}

/** Measures `decision` against its own stored copy of today's job. */
export function calculateSavedChanges(decision: CompleteDecision): DecisionChanges {
  return decision.type === 'offer'
    ? getOfferChanges(calculateOfferResult(decision.terms, decision.baseline))
    : getRaiseChanges(calculateRaiseResult(createRaiseInput(decision.terms)));
}

export function measureBaseline(baseline: Baseline): ComparedJob {
  const job = createJob(baseline.job, baseline.taxRate);
  const netIncome = calculateNetIncome(job);
  return {
    grossIncome: job.grossIncome,
    netIncome,
    adjustedNetIncome: netIncome,
    lifeHour: calculateLifeHour(job),
    schedule: job,
    exchangeRate: null,
    changes: null,
  };
}

/** The job and the tax rate of `baseline` replace the stored ones, so both sides are taxed alike. */
function measureRaise(terms: RaiseTerms, currency: string, baseline: Baseline): ComparedJob {
  const { pay } = terms.newJob;
  const amount = convertCurrency(pay.amount, currency, baseline.currency);
  const input = createRaiseInput({
    ...terms,
    currentJob: baseline.job,
    taxRate: baseline.taxRate,
    newJob: { ...terms.newJob, pay: { ...pay, amount } },
  });
  const result = calculateRaiseResult(input);
  const netIncome = calculateNewNetIncome(input);
  return {
    grossIncome: input.newJob.grossIncome,
    netIncome,
    adjustedNetIncome: netIncome,
    lifeHour: result.lifeHourAfter,
    schedule: terms.newJob,
    exchangeRate: getExchangeRate(currency, baseline.currency),
    changes: getRaiseChanges(result),
  };
}

/** Converts the currency only. The prices and the tax rate of `baseline` do not apply to `terms`. */
function convertRaise(terms: RaiseTerms, currency: string, baseline: Baseline): ComparedJob {
  const input = createRaiseInput(terms);
  return {
    grossIncome: convertCurrency(input.newJob.grossIncome, currency, baseline.currency),
    netIncome: convertCurrency(calculateNewNetIncome(input), currency, baseline.currency),
    adjustedNetIncome: null,
    lifeHour: null,
    schedule: terms.newJob,
    exchangeRate: getExchangeRate(currency, baseline.currency),
    changes: null,
  };
}

export function isFromAnotherHome({ homePlaceId }: RaiseDecision, baseline: Baseline): boolean {
  return homePlaceId !== baseline.homePlaceId;
}

/** Measures `decision` against `baseline`, whatever today's job was when it was saved. */
export function measureDecision(decision: CompleteDecision, baseline: Baseline): ComparedJob {
  if (decision.type !== 'offer') {
    return isFromAnotherHome(decision, baseline)
      ? convertRaise(decision.terms, decision.currency, baseline)
      : measureRaise(decision.terms, decision.currency, baseline);
  }
  const result = calculateRebasedOfferResult(decision.terms, decision.baseline, baseline);
  return {
    grossIncome: result.grossIncome,
    netIncome: result.netIncome,
    adjustedNetIncome: result.adjustedNetIncome,
    lifeHour: result.lifeHourAfter,
    schedule: decision.terms.job,
    exchangeRate: result.exchangeRate,
    changes: getOfferChanges(result),
  };
}
