import fc from 'fast-check';

import { formatPosition } from '@/text/position';
import { createFormatter } from '@/utils/formatter';

const formatter = createFormatter('en-US');

test.each([
  [0, 'Bottom 1%'],
  [0.9, 'Bottom 1%'],
  [37.4, 'Above 37 in 100'],
  [49.9, 'Above 49 in 100'],
  [50, 'Top 50%'],
  [83.1, 'Top 17%'],
  [99, 'Top 1%'],
  [99.56, 'Top 0.4%'],
  [100, 'Top 0.1%'],
])('percentile %d reads "%s"', (percentile, expected) => {
  expect(formatPosition(percentile, formatter)).toBe(expected);
});

test.each([
  [79.6, 85.2, 'Top 14–21%'],
  [24.9, 78.1, 'Above 24–79 in 100'],
  [0.2, 99.9, 'Above 1–99 in 100'],
  [85, 96, 'Within the top 15%'],
  [99.5, 100, 'Within the top 10%'],
  [4, 30, 'Within the bottom 30%'],
  [0, 0.3, 'Within the bottom 10%'],
])('percentiles %d to %d read "%s"', (min, max, expected) => {
  expect(formatPosition({ min, max }, formatter)).toBe(expected);
});

test('the decimal inside the top 1% uses the device separator', () => {
  expect(formatPosition(99.56, createFormatter('de-DE'))).toBe('Top 0,4%');
});

test('every number in a position is above 0 and below 100', () => {
  const percentile = fc.double({ min: 0, max: 100, noNaN: true });
  const range = fc
    .tuple(percentile, percentile)
    .map((ends) => ({ min: Math.min(...ends), max: Math.max(...ends) }));

  fc.assert(
    fc.property(fc.oneof(percentile, range), (estimate) => {
      const text = formatPosition(estimate, formatter).replace(' in 100', '');

      expect(text).not.toMatch(/[ –](0|100)(%|–|$)|NaN/);
    }),
    { seed: 1 },
  );
});
