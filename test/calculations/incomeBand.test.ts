import { calculateIncomeBand } from '@/calculations/incomeBand';

test.each([
  { percentile: 0, expectedBand: 1 },
  { percentile: 9.99, expectedBand: 1 },
  { percentile: 10, expectedBand: 2 },
  { percentile: 83.1, expectedBand: 9 },
  { percentile: 100, expectedBand: 10 },
])('percentile $percentile is in band $expectedBand', ({ percentile, expectedBand }) => {
  expect(calculateIncomeBand(percentile)).toBe(expectedBand);
});

test('a range is in the band of its midpoint', () => {
  expect(calculateIncomeBand({ min: 38, max: 52 })).toBe(5);
});
