import { calculateIncomeOverview } from '@/calculations/incomeOverview';
import { calculateLognormalPercentile } from '@/calculations/position';
import type { Profile, ProfileIncome } from '@/types/profile';
import { roundEstimate } from '@/utils/rounding';

import { buildIncome, buildPay, buildProfile } from '../support/factories';

const MANCHESTER = { homePlaceId: 'manchester', currency: 'GBP' };
const MANCHESTER_INCOME = { pay: buildPay(38_000) };
const POINT_ASSUMPTIONS = {
  placeId: 'manchester',
  priceFactor: { min: 1, max: 1 },
  medianIncome: { min: 40_000, max: 40_000 },
};

function calculateOverview(profile: Partial<Profile> = {}, income: Partial<ProfileIncome> = {}) {
  return calculateIncomeOverview(buildProfile(profile), buildIncome(income));
}

test('an income one sigma above the median is at percentile 84.13', () => {
  expect(calculateLognormalPercentile(100 * Math.exp(0.5), 100, 0.5)).toBeCloseTo(84.1345, 4);
});

describe('$60,000 in New York with 2 adults and 1 child', () => {
  test.each([
    { figure: 'lifeHour', fractionDigits: 2, expected: 22.06 },
    { figure: 'localPercentile', fractionDigits: 1, expected: 37.4 },
    { figure: 'globalPercentile', fractionDigits: 1, expected: 83.1 },
    { figure: 'buyingPower', fractionDigits: 0, expected: 87 },
  ] as const)('$figure is $expected', ({ figure, fractionDigits, expected }) => {
    expect(calculateOverview()[figure]).toBeCloseTo(expected, fractionDigits);
  });

  test('household-adjusted Buying Power is 48', () => {
    expect(calculateOverview().household?.buyingPower).toBeCloseTo(48, 0);
  });
});

describe('household-adjusted Buying Power', () => {
  test('adds the take-home pay of other adults', () => {
    const { household } = calculateOverview({}, { otherAdultsNetIncome: 45_000 });

    expect(household?.buyingPower).toBeCloseTo(96, 0);
  });

  test('ignores the stored pay of other adults when there is one adult', () => {
    const { household } = calculateOverview({ adults: 1 }, { otherAdultsNetIncome: 45_000 });

    expect(household?.netIncome).toBe(45_000);
  });

  test('is omitted for a household of one', () => {
    expect(calculateOverview({ adults: 1, children: 0 }).household).toBeNull();
  });
});

describe('£38,000 in Manchester', () => {
  test.each([
    { figure: 'localPercentile', min: 24, max: 79 },
    { figure: 'globalPercentile', min: 79, max: 86 },
    { figure: 'buyingPower', min: 73, max: 98 },
  ] as const)('$figure is $min to $max', ({ figure, min, max }) => {
    const overview = calculateOverview(MANCHESTER, MANCHESTER_INCOME);

    expect(roundEstimate(overview[figure], 0)).toEqual({ min, max });
  });

  test('an assumption with equal ends is widened by 5% each way', () => {
    const { home } = calculateOverview({ ...MANCHESTER, homeAssumptions: POINT_ASSUMPTIONS });

    expect(home).toMatchObject({ medianIncome: { min: 38_000, max: 42_000 }, isWidened: true });
  });

  test('assumptions entered for another home do not apply', () => {
    const homeAssumptions = { ...POINT_ASSUMPTIONS, placeId: 'paris' };

    expect(calculateOverview({ ...MANCHESTER, homeAssumptions })).toEqual(
      calculateOverview(MANCHESTER),
    );
  });
});

test('local position converts income to the currency of the home place', () => {
  // Berlin's median is €53,508, and a US dollar costs €0.88497.
  const overview = calculateOverview(
    { homePlaceId: 'berlin' },
    { pay: buildPay(53_508 / 0.88497) },
  );

  expect(overview.localPercentile).toBeCloseTo(50);
});

describe('the Income Lens at the New York median', () => {
  const { incomeLens } = calculateOverview({}, { pay: buildPay(76_100) });

  test('gives the median of each of the six other profiles', () => {
    const medianMultiples = incomeLens.otherPlaces.map(
      ({ place, income }) => Number(income) / place.profile.medianIncome,
    );

    expect(medianMultiples).toEqual([1, 1, 1, 1, 1, 1]);
  });

  test.each([
    { quartile: 'lowerQuartile', expected: 25 },
    { quartile: 'upperQuartile', expected: 75 },
  ] as const)('$quartile is at percentile $expected', ({ quartile, expected }) => {
    expect(calculateLognormalPercentile(Number(incomeLens[quartile]), 76_100, 0.74)).toBeCloseTo(
      expected,
    );
  });
});
