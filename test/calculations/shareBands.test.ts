import fc from 'fast-check';

import { getBounds } from '@/calculations/estimate';
import { calculateIncomeOverview } from '@/calculations/incomeOverview';
import { calculatePositionBands, calculateRaiseBands } from '@/calculations/shareBands';
import { PLACES } from '@/data/places';
import type { Estimate, NumberRange } from '@/types/estimate';

import { buildIncome, buildPay, buildProfile } from '../support/factories';

const profileArbitrary = fc
  .constantFrom(...PLACES)
  .map(({ id, country }) => buildProfile({ homePlaceId: id, currency: country.currency }));

const termsArbitrary = fc.record({
  taxRate: fc.integer({ min: 0, max: 70 }).map((percent) => percent / 100),
  weeklyHours: fc.integer({ min: 1, max: 95 }),
  commuteMinDaily: fc.integer({ min: 0, max: 300 }),
});

// An income is 1.4 ^ (bucket index + offset); 1.4 ^ 55 is above the limit of 100,000,000.
const bucketIndexArbitrary = fc.integer({ min: 0, max: 54 });
const offsetArbitrary = fc.integer({ min: 1, max: 999 }).map((thousandths) => thousandths / 1000);

const incomeArbitrary = fc
  .tuple(termsArbitrary, bucketIndexArbitrary, offsetArbitrary)
  .map(([terms, bucketIndex, offset]) =>
    buildIncome({ ...terms, pay: buildPay(1.4 ** (bucketIndex + offset)) }),
  );

function expectBandToContain(band: NumberRange, estimate: Estimate) {
  // The tolerance covers the floating-point error that rounding ignores.
  expect(band.min).toBeLessThanOrEqual(getBounds(estimate).min + 1e-5);
  expect(band.max).toBeGreaterThanOrEqual(getBounds(estimate).max - 1e-5);
}

describe('calculatePositionBands', () => {
  test('$60,000 in New York gives the bands of $47,435 to $66,409', () => {
    expect(calculatePositionBands(buildProfile(), buildIncome())).toMatchObject({
      globalPercentile: { min: 75, max: 90 },
      localPercentile: { min: 25, max: 45 },
      lifeHour: { min: 15, max: 25 },
    });
  });

  test('the pay period does not change the bands', () => {
    const monthlyIncome = buildIncome({ pay: buildPay(5_000, { period: 'month' }) });

    expect(calculatePositionBands(buildProfile(), monthlyIncome)).toEqual(
      calculatePositionBands(buildProfile(), buildIncome()),
    );
  });

  test('two incomes in one bucket give identical bands', () => {
    const offsetsArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary);

    fc.assert(
      fc.property(
        profileArbitrary,
        termsArbitrary,
        bucketIndexArbitrary,
        offsetsArbitrary,
        (profile, terms, bucketIndex, offsets) => {
          const [firstBands, secondBands] = offsets.map((offset) =>
            calculatePositionBands(
              profile,
              buildIncome({ ...terms, pay: buildPay(1.4 ** (bucketIndex + offset)) }),
            ),
          );

          expect(firstBands).toEqual(secondBands);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test.each(['globalPercentile', 'localPercentile', 'lifeHour'] as const)(
    'the %s band contains the true figure',
    (figureName) => {
      fc.assert(
        fc.property(profileArbitrary, incomeArbitrary, (profile, income) => {
          const band = calculatePositionBands(profile, income)[figureName];

          expectBandToContain(band, calculateIncomeOverview(profile, income)[figureName]);
        }),
        { seed: 1, numRuns: 500 },
      );
    },
  );
});

describe('calculateRaiseBands', () => {
  test.each([
    { change: 0.048, expected: { min: 0, max: 0.05 } },
    { change: -0.063, expected: { min: -0.1, max: -0.05 } },
    { change: 0, expected: { min: 0, max: 0.05 } },
    // In floating point, 57,500 / 50,000 - 1 is slightly below 0.15.
    { change: 57_500 / 50_000 - 1, expected: { min: 0.15, max: 0.2 } },
  ])('a change of $change lies in $expected', ({ change, expected }) => {
    const bands = calculateRaiseBands({
      headlineRaise: change,
      realRaise: 0,
      realLifeHourChange: 0,
    });

    expect(bands.headlineRaise).toEqual(expected);
  });
});
