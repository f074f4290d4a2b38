import { formatMedianMultiple, getLensHeadline, roundModelledPay } from '@/text/incomeLens';
import { createFormatter } from '@/utils/formatter';

const formatter = createFormatter('en-US');

test.each([
  { percentile: 4, expected: 'Far below the middle' },
  { percentile: 37.4, expected: 'A little below the middle' },
  { percentile: 50, expected: 'Close to the middle' },
  { percentile: 80, expected: 'Well above the middle' },
  { percentile: { min: 60, max: 95 }, expected: 'Above the middle' },
  { percentile: { min: 24, max: 79 }, expected: 'On either side of the middle' },
])('the headline for $percentile is "$expected"', ({ percentile, expected }) => {
  expect(getLensHeadline(percentile)).toBe(expected);
});

test.each([
  { multiple: 0.00001, expected: 'under 0.1' },
  { multiple: 0.788, expected: '0.8' },
  { multiple: 1314.06, expected: '1,314' },
  { multiple: { min: 0.061, max: 0.148 }, expected: '0.06 to 0.15' },
])('a median multiple of $multiple reads "$expected"', ({ multiple, expected }) => {
  expect(formatMedianMultiple(multiple, formatter)).toBe(expected);
});

test.each([
  { pay: 5_231_596, expected: '5,230,000' },
  { pay: { min: 40_277, max: 73_828 }, expected: '40,200 to 73,900' },
])('modelled pay of $pay rounds to $expected', ({ pay, expected }) => {
  expect(formatter.formatNumber(roundModelledPay(pay))).toBe(expected);
});
