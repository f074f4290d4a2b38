import {
  calculateOfferResult,
  calculateRebasedOfferResult,
  listOfferFactors,
} from '@/calculations/offer';
import { getPlace } from '@/data/places';

import { buildJobTerms } from '../support/factories';
import { buildBaseline, buildOfferTerms } from '../support/placeFactories';

const NEW_YORK_BASELINE = buildBaseline();
const MONTEVIDEO_TERMS = buildOfferTerms({
  placeId: 'montevideo',
  currency: 'USD',
  taxRate: 0.4,
  assumedRelativePrice: { min: 0.6, max: 0.8 },
});

describe('calculateOfferResult', () => {
  test('€70,000 in Berlin is $22,238 more than $60,000 in New York', () => {
    expect(calculateOfferResult(buildOfferTerms(), NEW_YORK_BASELINE).moneyChange).toBeCloseTo(
      22_238,
      0,
    );
  });

  test('an assumed price range gives a money range', () => {
    // 42,000 ÷ 0.8 − 45,000 and 42,000 ÷ 0.6 − 45,000.
    expect(calculateOfferResult(MONTEVIDEO_TERMS, NEW_YORK_BASELINE).moneyChange).toEqual({
      min: 7_500,
      max: 25_000,
    });
  });

  test('Life-Hour uses the price-adjusted pay', () => {
    expect(calculateOfferResult(MONTEVIDEO_TERMS, NEW_YORK_BASELINE).lifeHourAfter).toEqual({
      min: 52_500 / 2_040,
      max: 70_000 / 2_040,
    });
  });

  test('an offer in an unprofiled home is exact', () => {
    const baseline = buildBaseline({ homePlaceId: 'paris', currency: 'EUR' });
    const terms = buildOfferTerms({ placeId: 'paris', taxRate: 0.25 });

    expect(calculateOfferResult(terms, baseline).moneyChange).toBe(7_500);
  });

  test('the price factor of the offer replaces that of an unprofiled home', () => {
    const terms = buildOfferTerms({ homePriceFactor: { min: 1, max: 2 } });

    const { relativePrice } = calculateOfferResult(terms, buildBaseline({ homePlaceId: 'boston' }));

    expect(relativePrice).toEqual({ min: 0.406, max: 0.812 });
  });

  test('time counts work, commute and remote days', () => {
    const job = buildJobTerms({ weeklyHours: 42, commuteMinDaily: 70, remoteDaysWeek: 2 });

    // 2,016 + 168 − 2,040.
    expect(
      calculateOfferResult(buildOfferTerms({ job }), NEW_YORK_BASELINE).annualHoursChange,
    ).toBe(144);
  });
});

describe('calculateRebasedOfferResult', () => {
  test('equals the saved result for an unchanged baseline', () => {
    expect(
      calculateRebasedOfferResult(MONTEVIDEO_TERMS, NEW_YORK_BASELINE, buildBaseline()),
    ).toEqual(calculateOfferResult(MONTEVIDEO_TERMS, NEW_YORK_BASELINE));
  });

  test('converts an assumed price to the new home', () => {
    const baseline = buildBaseline({ homePlaceId: 'berlin' });

    const { relativePrice } = calculateRebasedOfferResult(
      MONTEVIDEO_TERMS,
      NEW_YORK_BASELINE,
      baseline,
    );

    expect(relativePrice).toEqual({
      min: expect.closeTo((0.6 * 1.126) / 0.812, 9),
      max: expect.closeTo((0.8 * 1.126) / 0.812, 9),
    });
  });

  test('is exact once the place of the offer is home', () => {
    const baseline = buildBaseline({ homePlaceId: 'montevideo' });

    expect(
      calculateRebasedOfferResult(MONTEVIDEO_TERMS, NEW_YORK_BASELINE, baseline).moneyChange,
    ).toBe(-3_000);
  });

  test('prices an offer in an unprofiled former home from the saved home assumptions', () => {
    const terms = buildOfferTerms({ placeId: 'boston' });
    const savedBaseline = buildBaseline({ homePlaceId: 'boston' });

    const { relativePrice } = calculateRebasedOfferResult(terms, savedBaseline, NEW_YORK_BASELINE);

    expect(relativePrice).toEqual({ min: 0.9 / 1.126, max: 1.2 / 1.126 });
  });

  test('reports amounts in the new currency', () => {
    const baseline = buildBaseline({ currency: 'EUR' });

    expect(
      calculateRebasedOfferResult(buildOfferTerms(), NEW_YORK_BASELINE, baseline).grossIncome,
    ).toBe(70_000);
  });
});

test.each([
  { placeId: 'new-york', extraFactors: [] },
  { placeId: 'boston', extraFactors: ['rent', 'movingCosts'] },
  { placeId: 'berlin', extraFactors: ['rent', 'movingCosts', 'visa'] },
])(
  'from New York, an offer in $placeId adds the factors $extraFactors',
  ({ placeId, extraFactors }) => {
    const commonFactors = ['team', 'growth', 'stability', 'flexibility', 'benefits'];

    expect(listOfferFactors(getPlace(placeId), getPlace('new-york'))).toEqual([
      ...commonFactors,
      ...extraFactors,
    ]);
  },
);
