import fc from 'fast-check';

import { createKitContext } from '@/text/kit/kitContext';
import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import { createFormatter } from '@/utils/formatter';

import {
  buildAnnualJob,
  buildJobTerms,
  buildPay,
  buildRaiseDecision,
  buildRaiseTerms,
} from './factories';

export const SAMPLE_TERMS = {
  sameTime: buildRaiseTerms({ newJob: buildAnnualJob(55_000) }),
  moreHours: buildRaiseTerms(),
  higherMarginalTax: buildRaiseTerms({ marginalTaxRate: 0.4 }),
  returnToOffice: buildRaiseTerms({
    currentJob: buildAnnualJob(60_000, { commuteMinDaily: 90, remoteDaysWeek: 3 }),
    newJob: buildAnnualJob(63_000, { commuteMinDaily: 90 }),
    taxRate: 0.35,
    inflation: 0.02,
  }),
  shorterWeek: buildRaiseTerms({
    newJob: buildAnnualJob(45_000, { weeklyHours: 32, workdaysWeek: 4 }),
    inflation: 0,
  }),
  payCut: buildRaiseTerms({ newJob: buildAnnualJob(45_000) }),
  payFreeze: buildRaiseTerms({ newJob: buildAnnualJob(50_000) }),
  monthly: buildRaiseTerms({
    currentJob: buildJobTerms({ pay: buildPay(4_000, { period: 'month', paymentsPerYear: 13 }) }),
    newJob: buildJobTerms({
      pay: buildPay(4_200, { period: 'month', paymentsPerYear: 13 }),
      weeklyHours: 44,
    }),
  }),
  hourly: buildRaiseTerms({
    currentJob: buildJobTerms({ pay: buildPay(25, { period: 'hour' }) }),
    newJob: buildJobTerms({ pay: buildPay(26, { period: 'hour' }), commuteMinDaily: 90 }),
  }),
  /** Valid in Indonesian rupiah. Every schedule field changes, which gives the longest text. */
  twelveDigits: buildRaiseTerms({
    currentJob: buildJobTerms({
      pay: buildPay(38_888_888_888, { period: 'month', paymentsPerYear: 13 }),
      weeklyHours: 38.75,
      workdaysWeek: 4,
      remoteDaysWeek: 2,
    }),
    newJob: buildJobTerms({
      pay: buildPay(48_888_888_888, { period: 'month', paymentsPerYear: 13 }),
      weeklyHours: 44.25,
      commuteMinDaily: 120,
    }),
    marginalTaxRate: 0.355,
    inflation: 0.285,
  }),
};

export function buildKitContext(terms: RaiseTerms, overrides: Partial<RaiseDecision> = {}) {
  return createKitContext(buildRaiseDecision(overrides), terms, createFormatter('en-US'));
}

function generateDecimal(min: number, max: number, scale: number) {
  return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

const jobArbitrary = fc.record({
  pay: fc.oneof(
    fc.integer({ min: 20_000, max: 120_000 }).map((amount) => buildPay(amount)),
    fc.integer({ min: 1, max: 100_000_000 }).map((amount) => buildPay(amount)),
    generateDecimal(1_500, 9_000, 100).map((amount) => buildPay(amount, { period: 'month' })),
    generateDecimal(10, 60, 100).map((amount) => buildPay(amount, { period: 'hour' })),
  ),
  weeklyHours: generateDecimal(1, 70, 10),
  commuteMinDaily: fc.integer({ min: 0, max: 300 }),
  workdaysWeek: fc.integer({ min: 4, max: 7 }),
  remoteDaysWeek: fc.integer({ min: 0, max: 4 }),
});

export const raiseTermsArbitrary: fc.Arbitrary<RaiseTerms> = fc.record({
  currentJob: jobArbitrary,
  newJob: jobArbitrary,
  taxRate: generateDecimal(0, 0.7, 1000),
  marginalTaxRate: fc.option(generateDecimal(0, 0.7, 1000)),
  inflation: fc.oneof(generateDecimal(-0.1, 0.1, 1000), generateDecimal(0, 3, 100)),
});
