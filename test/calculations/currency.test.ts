import { getExchangeRate } from '@/calculations/currency';

test.each([
  ['USD', 'EUR'],
  ['EUR', 'USD'],
])('the rate between %s and %s is quoted in the direction that exceeds 1', (first, second) => {
  expect(getExchangeRate(first, second)).toEqual({
    baseCurrency: 'EUR',
    quoteCurrency: 'USD',
    rate: expect.closeTo(1.13),
    year: 2025,
  });
});
