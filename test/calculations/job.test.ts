import {
  calculateAnnualPay,
  calculateLifeHour,
  calculatePeriodPay,
  calculateWorkdayHours,
} from '@/calculations/job';

import { buildJob, buildJobTerms, buildPay } from '../support/factories';

describe.each([
  ['60,000 a year', buildPay(60_000, { paymentsPerYear: 13 }), 60_000],
  [
    '4,000 a month in 13 payments',
    buildPay(4000, { period: 'month', paymentsPerYear: 13 }),
    52_000,
  ],
  ['16.10 an hour for 40 hours', buildPay(16.1, { period: 'hour' }), 33_488],
])('%s', (_, pay, annualPay) => {
  test(`is exactly ${annualPay} a year`, () => {
    expect(calculateAnnualPay(pay, 40)).toBe(annualPay);
  });

  test('converts back to the typed amount', () => {
    expect(calculatePeriodPay(annualPay, buildJobTerms({ pay }))).toBe(pay.amount);
  });
});

test('Life-Hour is 45,000 ÷ (1,920 + 120)', () => {
  expect(calculateLifeHour(buildJob())).toBeCloseTo(22.06, 2);
});

test('remote days have no commute: 45,000 ÷ (1,920 + 96)', () => {
  expect(calculateLifeHour(buildJob({ commuteMinDaily: 60, remoteDaysWeek: 3 }))).toBeCloseTo(
    22.32,
    2,
  );
});

test('the workday of a fully remote job has no commute', () => {
  expect(calculateWorkdayHours(buildJob({ remoteDaysWeek: 5 }))).toEqual({ work: 8, commute: 0 });
});
