import { createFormatter, HIDDEN_AMOUNT, maskAmounts } from '@/utils/formatter';

const formatter = createFormatter('en-US');

test.each([
  ['en-US', 'USD', 22.0588, '$22.06'],
  ['de-DE', 'EUR', 22.8659, '22,87\u00A0€'],
  ['en-US', 'JPY', 1960.78, '¥1,961'],
  ['en-US', 'KWD', 6.12345, 'KWD\u00A06.123'],
  ['en-IN', 'INR', 1_200_000, '₹12,00,000.00'],
])('formats money in %s with the fraction digits of %s', (languageTag, currency, amount, text) => {
  expect(createFormatter(languageTag).formatMoney(amount, currency)).toBe(text);
});

test.each([
  [0.04762, '+4.8%'],
  [0.10000000000000009, '+10%'],
  [-0.0627, '−6.3%'],
  [-0.0004, '0%'],
])('formats the change %d as %s', (change, text) => {
  expect(formatter.formatPercentChange(change)).toBe(text);
});

test('puts the sign of a money change before the symbol', () => {
  expect(formatter.formatMoneyChange(-9000.4, 'USD')).toBe('−$9,000');
});

test.each([
  [18, 'hour', '$18.00'],
  [18.5, 'hour', '$18.50'],
  [3333, 'month', '$3,333'],
  [3333.4, 'month', '$3,333.40'],
] as const)('formats pay of %d per %s as %s', (amount, period, text) => {
  expect(formatter.formatPayAmount(amount, 'USD', period)).toBe(text);
});

test('rounds a range outward', () => {
  expect(formatter.formatNumber({ min: 73.9, max: 97.1 })).toBe('73 to 98');
});

test.each([
  [{ min: 1_425_842, max: 1_901_124 }, '$1,420,000 to $1,910,000'],
  [{ min: -12, max: 178_630_932 }, '−$100,000 to $178,700,000'],
  [{ min: 137.4, max: 244.5 }, '$137 to $245'],
])('rounds the money range %j outward to %s', (range, text) => {
  expect(formatter.formatWholeMoney(range, 'USD')).toBe(text);
});

test('signs both ends of a range that spans zero', () => {
  expect(formatter.formatMoneyChange({ min: -10.2, max: 20.2 }, 'USD')).toBe('−$11 to +$21');
});

test('does not widen a range for floating-point error', () => {
  expect(formatter.formatPercent({ min: 0.29, max: 0.1 + 0.2 }, 0)).toBe('29% to 30%');
});

test.each([
  ['de-DE', 'EUR', '€'],
  ['id-ID', 'IDR', 'Rp'],
  ['bn-BD', 'BDT', '৳'],
  ['he-IL', 'ILS', '₪'],
])('finds the symbol in %s for %s', (languageTag, currency, symbol) => {
  expect(createFormatter(languageTag).getCurrencySymbol(currency)).toBe(symbol);
});

test.each(['formatMoney', 'formatWholeMoney', 'formatMoneyChange', 'formatPayAmount'] as const)(
  'maskAmounts masks %s',
  (method) => {
    expect(maskAmounts(formatter)[method](60_000, 'USD', 'year')).toBe(HIDDEN_AMOUNT);
  },
);
