import fc from 'fast-check';

import { createRaiseInput } from '@/calculations/raise';
import { calculateScenarios } from '@/calculations/scenarios';
import type { RaiseTerms } from '@/types/decision';

import { buildAnnualJob, buildRaiseTerms } from '../support/factories';
import { raiseTermsArbitrary, SAMPLE_TERMS } from '../support/kitFactories';

const TOLERANCE = 1e-13;
const scenariosArbitrary = raiseTermsArbitrary.map(createRaiseInput).map(calculateScenarios);

function calculateIncomes(terms: RaiseTerms) {
  return Object.values(calculateScenarios(createRaiseInput(terms))).map(({ income }) => income);
}

test('an offer above the threshold is the cautious scenario', () => {
  expect(calculateIncomes(SAMPLE_TERMS.sameTime)).toEqual([55_000, 56_700, 59_600]);
});

test('below the threshold, the scenarios start from the rounded threshold', () => {
  expect(calculateIncomes(SAMPLE_TERMS.moreHours)).toEqual([55_900, 58_700, 61_700]);
});

test('the offer is not rounded', () => {
  const [cautiousIncome] = calculateIncomes(buildRaiseTerms({ newJob: buildAnnualJob(55_123) }));

  expect(cautiousIncome).toBe(55_123);
});

test('a product with three significant digits is not rounded up again', () => {
  const terms = buildRaiseTerms({ newJob: buildAnnualJob(70_000) });

  expect(calculateIncomes(terms)).toEqual([70_000, 72_100, 75_800]);
});

test('extra take-home pay is taxed at the marginal rate: (57400 − 55000) × 0.6', () => {
  const { cautious } = calculateScenarios(createRaiseInput(SAMPLE_TERMS.higherMarginalTax));

  expect(cautious.extraNetIncome).toBeCloseTo(1_440);
});

test('the scenarios rise strictly and never pay less than the offer', () => {
  const property = fc.property(scenariosArbitrary, ({ cautious, balanced, ambitious }) => {
    expect(cautious.extraNetIncome).toBeGreaterThanOrEqual(0);
    expect(balanced.income).toBeGreaterThan(cautious.income);
    expect(ambitious.income).toBeGreaterThan(balanced.income);
  });
  fc.assert(property, { seed: 1 });
});

test('the cautious scenario holds Life-Hour, and the balanced one does after inflation', () => {
  const property = fc.property(scenariosArbitrary, ({ cautious, balanced }) => {
    expect(cautious.result.lifeHourChange).toBeGreaterThan(-TOLERANCE);
    expect(balanced.result.realLifeHourChange).toBeGreaterThan(-TOLERANCE);
  });
  fc.assert(property, { seed: 1 });
});
