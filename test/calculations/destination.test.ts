import { calculateDestinationResult } from '@/calculations/destination';
import { createHomeModel } from '@/calculations/home';
import { calculateNationalRelativePrice } from '@/calculations/placePrices';
import { getPlace } from '@/data/places';
import { roundEstimate } from '@/utils/rounding';

import { buildBaseline, buildPlaceAssumptions } from '../support/placeFactories';

describe('$60,000 in New York', () => {
  const baseline = buildBaseline();

  test('is equivalent to €46,849 in Berlin at its typical tax rate', () => {
    const assumptions = buildPlaceAssumptions({
      placeId: 'berlin',
      taxRate: 0.387,
      relativePrice: null,
    });

    expect(calculateDestinationResult(baseline, assumptions).equivalentPay).toBeCloseTo(46_849, 0);
  });

  test('has a Buying Power of 112 to 151 in Montevideo', () => {
    const { buyingPower } = calculateDestinationResult(baseline, buildPlaceAssumptions());

    expect(roundEstimate(buyingPower, 0)).toEqual({ min: 112, max: 151 });
  });

  test('has a Buying Power of 78 to 106 in Montevideo after rent', () => {
    const { buyingPowerAfterRent } = calculateDestinationResult(baseline, buildPlaceAssumptions());

    expect(roundEstimate(buyingPowerAfterRent!, 0)).toEqual({ min: 78, max: 106 });
  });

  test('gives a range for equal lowest and highest prices', () => {
    const assumptions = buildPlaceAssumptions({
      placeId: 'boston',
      taxRate: 0.25,
      relativePrice: { min: 1, max: 1 },
    });

    expect(calculateDestinationResult(baseline, assumptions).equivalentPay).toEqual({
      min: 57_000,
      max: 63_000,
    });
  });
});

describe('national averages', () => {
  const home = createHomeModel(buildBaseline());

  test('are the national price level × 0.9 to 1.2, divided by the home price level', () => {
    const place = getPlace('montevideo');

    expect(calculateNationalRelativePrice(place, home)).toEqual({
      min: expect.closeTo((place.country.priceLevel * 0.9) / 1.126, 9),
      max: expect.closeTo((place.country.priceLevel * 1.2) / 1.126, 9),
    });
  });

  test('are not offered within one country', () => {
    expect(calculateNationalRelativePrice(getPlace('boston'), home)).toBeNull();
  });
});
