import { parseFormValues } from '@/forms/formParser';
import { createJobSchema, DEFAULT_JOB_VALUES } from '@/forms/jobForm';
import type { JobValues, PayValues } from '@/types/formValues';

const locale = { languageTag: 'en-US', decimalSeparator: '.' };

function buildPayValues(amount: string, period: PayValues['period'] = 'year') {
  return { amount, period, paymentsPerYear: 12 };
}

function getErrors(overrides: Partial<JobValues>, currency = 'USD') {
  const values = { ...DEFAULT_JOB_VALUES, pay: buildPayValues('60000'), ...overrides };
  return parseFormValues(createJobSchema({ locale, currency }), values).errors;
}

test.each([
  ['0', 'Enter an amount from 0.01 to 100,000,000.'],
  ['-5', 'Enter an amount from 0.01 to 100,000,000.'],
  ['100,000,001', 'Enter an amount from 0.01 to 100,000,000.'],
  ['60k', 'Enter one number, in digits only.'],
  ['6,00,00', 'Check the separators, or leave them out.'],
  ['60.125', 'Is that 60,125 or 60.125? Use at most 2 decimal places.'],
  ['60000.123', 'Use at most 2 decimal places.'],
])('the amount %s gives: %s', (amount, message) => {
  expect(getErrors({ pay: buildPayValues(amount) })).toEqual({ 'pay.amount': message });
});

test('the income limit applies to the annual total', () => {
  expect(getErrors({ pay: buildPayValues('9,000,000', 'month') })).toEqual({
    'pay.amount': 'That is over the limit of 100,000,000 a year.',
  });
});

test('the income limit is 10,000 times higher for the rupiah', () => {
  expect(getErrors({ pay: buildPayValues('1,000,000,000,000') }, 'IDR')).toEqual({});
});

test('a workday of exactly 24 hours is valid', () => {
  expect(getErrors({ weeklyHours: '47', workdaysWeek: 2 })).toEqual({});
});

test('a workday over 24 hours is reported while the amount is still empty', () => {
  expect(getErrors({ pay: buildPayValues(''), weeklyHours: '48', workdaysWeek: 2 })).toEqual({
    'pay.amount': 'Enter an amount.',
    weeklyHours: 'With the commute, that is over 24 hours a workday.',
  });
});

test('invalid hours with hourly pay are an error of the hours only', () => {
  expect(getErrors({ pay: buildPayValues('20', 'hour'), weeklyHours: 'x' })).toEqual({
    weeklyHours: 'Enter one number, in digits only.',
  });
});
