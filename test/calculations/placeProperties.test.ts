import fc from 'fast-check';

import { convertCurrency } from '@/calculations/currency';
import { calculateDestinationResult } from '@/calculations/destination';
import { divideEstimates, getBounds, isRange } from '@/calculations/estimate';
import { calculateIncomeOverview } from '@/calculations/incomeOverview';
import { calculateOfferResult } from '@/calculations/offer';
import { calculateGlobalPercentile } from '@/calculations/position';
import { CURRENCIES } from '@/data/currencies';
import { PLACES, PROFILED_PLACES } from '@/data/places';
import type { Estimate } from '@/types/estimate';
import type { Place } from '@/types/place';

import { buildIncome, buildJobTerms, buildPay, buildProfile } from '../support/factories';
import { buildBaseline, buildOfferTerms, buildPlaceAssumptions } from '../support/placeFactories';

/** Equal ends are the assumption most likely to collapse a range to a single value. */
const POINT_PRICE = { min: 1, max: 1 };

const PLACE_PAIRS = PLACES.flatMap((home) =>
  PLACES.filter((place) => place !== home).map((destination) => ({ home, destination })),
);

const incomeArbitrary = fc.integer({ min: 1, max: 100_000_000 });
const currencyArbitrary = fc.constantFrom(...CURRENCIES.map(({ code }) => code));

function isFiniteAndOrdered(estimate: Estimate) {
  const { min, max } = getBounds(estimate);
  return Number.isFinite(min) && Number.isFinite(max) && min <= max;
}

function hasWidth(estimate: Estimate) {
  return isRange(estimate) && estimate.min < estimate.max;
}

/** Returns every figure that depends on both places. */
function calculatePairFigures({ home, destination }: { home: Place; destination: Place }) {
  const baseline = buildBaseline({ homePlaceId: home.id, currency: home.country.currency });
  const placeId = destination.id;
  const { equivalentPay, buyingPowerChange } = calculateDestinationResult(
    baseline,
    buildPlaceAssumptions({ placeId, homePlaceId: home.id, relativePrice: POINT_PRICE }),
  );
  const { moneyChange, lifeHourAfter, lifeHourChange } = calculateOfferResult(
    buildOfferTerms({
      placeId,
      currency: destination.country.currency,
      assumedRelativePrice: POINT_PRICE,
    }),
    baseline,
  );
  return [equivalentPay, buyingPowerChange, moneyChange, lifeHourAfter, lifeHourChange];
}

/** Returns every figure that depends on the home place alone. */
function calculateHomeFigures(home: Place, amount: number, currency: string) {
  const { localPercentile, globalPercentile, buyingPower, household, incomeLens } =
    calculateIncomeOverview(
      buildProfile({ homePlaceId: home.id, currency }),
      buildIncome({ pay: buildPay(amount) }),
    );
  const { otherPlaces, ...lensFigures } = incomeLens;
  return [
    localPercentile,
    globalPercentile,
    buyingPower,
    household!.buyingPower,
    ...Object.values(lensFigures),
    ...otherPlaces.map(({ income }) => income),
  ];
}

describe('every pair of home and destination', () => {
  test('gives finite, ordered results', () => {
    const failingPair = PLACE_PAIRS.find(
      (pair) => !calculatePairFigures(pair).every(isFiniteAndOrdered),
    );

    expect(failingPair).toBeUndefined();
  });

  test('gives only ranges when either place has no profile', () => {
    const pairs = PLACE_PAIRS.filter(
      ({ home, destination }) => !home.profile || !destination.profile,
    );

    expect(pairs.find((pair) => !calculatePairFigures(pair).every(hasWidth))).toBeUndefined();
  });

  test('gives only single values when both places have a profile', () => {
    const pairs = PLACE_PAIRS.filter(
      ({ home, destination }) => home.profile && destination.profile,
    );

    expect(pairs.find((pair) => calculatePairFigures(pair).some(isRange))).toBeUndefined();
  });
});

test('every unprofiled home gives only ranges', () => {
  const homes = PLACES.filter(({ profile }) => !profile);

  expect(
    homes.find((home) => !calculateHomeFigures(home, 10_000, 'USD').every(hasWidth)),
  ).toBeUndefined();
});

test('any income in any currency and home gives finite, ordered results', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PLACES),
      incomeArbitrary,
      currencyArbitrary,
      (home, amount, currency) =>
        calculateHomeFigures(home, amount, currency).every(isFiniteAndOrdered),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('an offer of the equivalent pay changes nothing in money', () => {
  const placeArbitrary = fc.constantFrom(...PROFILED_PLACES);
  fc.assert(
    fc.property(placeArbitrary, placeArbitrary, currencyArbitrary, (home, place, currency) => {
      const baseline = buildBaseline({ homePlaceId: home.id, currency });
      const assumptions = buildPlaceAssumptions({ placeId: place.id, homePlaceId: home.id });
      const { equivalentPay } = calculateDestinationResult(baseline, assumptions);
      const terms = buildOfferTerms({
        job: buildJobTerms({ pay: buildPay(Number(equivalentPay)) }),
        taxRate: assumptions.taxRate,
        placeId: place.id,
        currency: place.country.currency,
      });

      expect(calculateOfferResult(terms, baseline).moneyChange).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('global position never falls when income doubles', () => {
  fc.assert(
    fc.property(
      incomeArbitrary,
      (income) => calculateGlobalPercentile(2 * income) >= calculateGlobalPercentile(income),
    ),
    { seed: 1 },
  );
});

test('converting to another currency and back returns the amount', () => {
  fc.assert(
    fc.property(incomeArbitrary, currencyArbitrary, currencyArbitrary, (amount, first, second) => {
      expect(convertCurrency(convertCurrency(amount, first, second), second, first)).toBeCloseTo(
        amount,
      );
    }),
    { seed: 1 },
  );
});

test('the quotient of two ranges contains the quotient of any values inside them', () => {
  const valueInRangeArbitrary = fc
    .tuple(incomeArbitrary, incomeArbitrary, incomeArbitrary)
    .map((values) => ({ value: values[0], min: Math.min(...values), max: Math.max(...values) }));
  fc.assert(
    fc.property(valueInRangeArbitrary, valueInRangeArbitrary, (dividend, divisor) => {
      const { min, max } = getBounds(divideEstimates(dividend, divisor));
      const quotient = dividend.value / divisor.value;
      return min <= quotient && quotient <= max;
    }),
    { seed: 1 },
  );
});
