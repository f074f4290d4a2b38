import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { describeRaiseVerdict, listPayChanges } from '@/text/raiseResult';
import type { JobTerms } from '@/types/job';
import { createFormatter } from '@/utils/formatter';

import { buildJobTerms, buildPay, buildRaiseTerms } from '../support/factories';

function listChanges(currentJob: JobTerms, newJob: JobTerms) {
  const terms = buildRaiseTerms({ currentJob, newJob });
  const result = calculateRaiseResult(createRaiseInput(terms));
  return listPayChanges(terms, result, 'USD', createFormatter('en-US'));
}

test.each([
  [55_000, 40, 'More pay, more for each hour'],
  [55_000, 45, 'More pay, less for each hour'],
  [52_500, 40, 'More pay, but each hour buys the same'],
  [51_000, 40, 'More pay, but each hour buys less'],
  [50_000, 40, 'Same pay, but each hour buys less'],
  [45_000, 32, 'Less pay, more for each hour'],
])('50,000 for 40 hours to %d for %d, at 5%% inflation: %s', (amount, weeklyHours, verdict) => {
  const terms = buildRaiseTerms({ newJob: buildJobTerms({ pay: buildPay(amount), weeklyHours }) });

  expect(describeRaiseVerdict(calculateRaiseResult(createRaiseInput(terms)))).toBe(verdict);
});

test('the verdict has no "but" when pay and the real Life-Hour both fall', () => {
  const newJob = buildJobTerms({ pay: buildPay(40_000), weeklyHours: 32, workdaysWeek: 4 });
  const result = calculateRaiseResult(
    createRaiseInput(buildRaiseTerms({ newJob, inflation: 0.03 })),
  );

  expect(describeRaiseVerdict(result)).toBe('Less pay, and each hour buys less');
});

test('hourly pay lists the change in the rate beside the annual change', () => {
  const currentJob = buildJobTerms({ pay: buildPay(20, { period: 'hour' }) });
  const newJob = buildJobTerms({ pay: buildPay(21, { period: 'hour' }), weeklyHours: 30 });

  expect(listChanges(currentJob, newJob)).toEqual([
    { label: 'Hourly rate', value: '+5%' },
    { label: 'Take-home a year', value: '−$6,630' },
  ]);
});

test('monthly pay lists the change in each payment', () => {
  const monthly = { period: 'month', paymentsPerYear: 13 } as const;
  const currentJob = buildJobTerms({ pay: buildPay(4000, monthly) });
  const newJob = buildJobTerms({ pay: buildPay(4400, monthly) });

  expect(listChanges(currentJob, newJob)).toEqual([
    { label: 'Take-home a month', value: '+$300' },
    { label: 'Take-home a year', value: '+$3,900' },
  ]);
});
