import fc from 'fast-check';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { calculateRealThresholdIncome, calculateThresholdIncome } from '@/calculations/threshold';
import type { RaiseInput } from '@/types/raise';

import { buildAnnualJob, buildPay, buildRaiseTerms } from '../support/factories';
import { raiseTermsArbitrary, SAMPLE_TERMS } from '../support/kitFactories';

const TOLERANCE = 1e-13;

function calculateResultAt(input: RaiseInput, grossIncome: number) {
  return calculateRaiseResult({ ...input, newJob: { ...input.newJob, grossIncome } });
}

test.each([
  ['sameTime', 50_000],
  ['moreHours', 55_883],
  ['higherMarginalTax', 57_353],
  ['returnToOffice', 66_280],
  ['shorterWeek', 40_000],
] as const)('the threshold of %s is %d', (name, expected) => {
  expect(calculateThresholdIncome(createRaiseInput(SAMPLE_TERMS[name]))).toBe(expected);
});

test('the threshold after inflation is 50000 × 2280 / 2040 × 1.05, rounded up', () => {
  expect(calculateRealThresholdIncome(createRaiseInput(SAMPLE_TERMS.moreHours))).toBe(58_677);
});

test('floating-point error does not round 50000 × 1.1 up to 55001', () => {
  const terms = buildRaiseTerms({ newJob: buildAnnualJob(52_000), inflation: 0.1 });

  expect(calculateRealThresholdIncome(createRaiseInput(terms))).toBe(55_000);
});

test('with unchanged time, the threshold equals a whole current income', () => {
  const property = fc.property(
    raiseTermsArbitrary,
    fc.integer({ min: 1, max: 1e12 }),
    (terms, income) => {
      const currentJob = { ...terms.newJob, pay: buildPay(income) };

      expect(calculateThresholdIncome(createRaiseInput({ ...terms, currentJob }))).toBe(income);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  { key: 'lifeHourChange', calculateIncome: calculateThresholdIncome },
  { key: 'realLifeHourChange', calculateIncome: calculateRealThresholdIncome },
] as const)('$key turns negative one unit below its threshold', ({ key, calculateIncome }) => {
  const property = fc.property(raiseTermsArbitrary.map(createRaiseInput), (input) => {
    const income = calculateIncome(input);

    expect(calculateResultAt(input, income)[key]).toBeGreaterThan(-TOLERANCE);
    expect(calculateResultAt(input, income - 1)[key]).toBeLessThan(0);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
