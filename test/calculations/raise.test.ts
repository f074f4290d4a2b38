import fc from 'fast-check';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import type { RaiseTerms } from '@/types/decision';

import { buildJobTerms, buildPay, buildRaiseTerms } from '../support/factories';

function calculateResult(overrides: Partial<RaiseTerms> = {}) {
  return calculateRaiseResult(createRaiseInput(buildRaiseTerms(overrides)));
}

test('a 10% raise at 5% inflation is a Real Raise of 4.8%', () => {
  expect(calculateResult({ newJob: buildJobTerms({ pay: buildPay(55_000) }) })).toMatchObject({
    headlineRaise: expect.closeTo(0.1, 3),
    realRaise: expect.closeTo(0.048, 3),
    annualHoursChange: 0,
  });
});

test('five more hours a week lower Life-Hour despite a 10% raise', () => {
  expect(calculateResult()).toMatchObject({
    lifeHourBefore: expect.closeTo(18.38, 2),
    lifeHourAfter: expect.closeTo(18.09, 2),
    realLifeHourChange: expect.closeTo(-0.063, 3),
    annualHoursChange: 240,
  });
});

test('a 40% tax on the extra pay lowers the Real Raise to 2.9%', () => {
  expect(calculateResult({ marginalTaxRate: 0.4 }).realRaise).toBeCloseTo(0.029, 3);
});

test('a return to the office reverses a 5% raise', () => {
  const result = calculateResult({
    currentJob: buildJobTerms({ commuteMinDaily: 90, remoteDaysWeek: 3 }),
    newJob: buildJobTerms({ pay: buildPay(63_000), commuteMinDaily: 90 }),
    taxRate: 0.35,
    inflation: 0.02,
  });

  expect(result).toMatchObject({
    realRaise: expect.closeTo(0.029, 3),
    lifeHourBefore: expect.closeTo(18.9, 2),
    lifeHourAfter: expect.closeTo(17.96, 2),
  });
});

test('a four-day week for 10% less pay raises Life-Hour by 12.5%', () => {
  const newJob = buildJobTerms({ pay: buildPay(45_000), weeklyHours: 32, workdaysWeek: 4 });

  expect(calculateResult({ newJob, inflation: 0 })).toMatchObject({
    realRaise: expect.closeTo(-0.1, 6),
    realLifeHourChange: expect.closeTo(0.125, 6),
  });
});

test('the tax on extra pay does not apply to a pay cut', () => {
  const newJob = buildJobTerms({ pay: buildPay(45_000) });

  expect(calculateResult({ newJob, marginalTaxRate: 0.6 }).netIncomeAfter).toBe(33_750);
});

test('a single tax rate cancels out of the percentages', () => {
  const { realRaise, realLifeHourChange } = calculateResult();

  fc.assert(
    fc.property(fc.double({ min: 0, max: 0.7, noNaN: true }), (taxRate) => {
      expect(calculateResult({ taxRate })).toMatchObject({
        realRaise: expect.closeTo(realRaise, 10),
        realLifeHourChange: expect.closeTo(realLifeHourChange, 10),
      });
    }),
    { seed: 1 },
  );
});
