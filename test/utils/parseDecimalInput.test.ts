import { parseDecimalInput } from '@/utils/parseDecimalInput';

const US_OPTIONS = { decimalSeparator: '.', maxFractionDigits: 2 };
const GERMAN_OPTIONS = { decimalSeparator: ',', maxFractionDigits: 2 };

describe.each([
  ['US', US_OPTIONS],
  ['German', GERMAN_OPTIONS],
])('on a %s phone', (_, options) => {
  test.each([
    ['a decimal period', '38.5', 38.5],
    ['a decimal comma', '38,5', 38.5],
    ['a leading decimal mark', ',5', 0.5],
    ['a trailing decimal mark', '38.', 38],
    ['comma grouping', '1,200,000.50', 1_200_000.5],
    ['period grouping', '1.200.000,50', 1_200_000.5],
    ['space grouping', '60\u202F000,5', 60_000.5],
    ['apostrophe grouping', '60’000.5', 60_000.5],
    ['Indian grouping', '1,12,00,000', 11_200_000],
    ['Arabic digits and marks', '٦٠٬٠٠٠٫٥', 60_000.5],
    ['Devanagari digits', '१२,००,०००', 1_200_000],
    ['full-width digits', '５，０００，０００円', 5_000_000],
    ['a hyphen as minus', '-1.5', -1.5],
    ['a minus sign', '−1,5 %', -1.5],
    ['negative zero as zero', '-0', 0],
    ['outer whitespace', ' 40\n', 40],
    ['a currency sign', 'US$60000', 60_000],
    ['a trailing currency sign', '60 000 €', 60_000],
    ['a currency code', 'chf 60000', 60_000],
    ['a symbol in letters', 'Rp 300.000.000', 300_000_000],
    ['a symbol that ends in a period', 'Rs.50', 50],
  ])('reads %s', (_, text, value) => {
    expect(parseDecimalInput(text, options)).toEqual({ value });
  });

  test.each([
    ['  ', 'empty'],
    ['-', 'notANumber'],
    ['$', 'notANumber'],
    ['60k', 'notANumber'],
    ['60 K€', 'notANumber'],
    ['12 LPA', 'notANumber'],
    ['l00', 'notANumber'],
    ['1e5', 'notANumber'],
    ['37½', 'notANumber'],
    ['37:30', 'notANumber'],
    ['35-40', 'notANumber'],
    ['--5', 'notANumber'],
    ['35 40', 'invalidGrouping'],
    ['1,2,3', 'invalidGrouping'],
    ['1..5', 'invalidGrouping'],
    ['1,200.000,000', 'invalidGrouping'],
    ['50,0000', 'tooManyFractionDigits'],
    ['1234567890123456', 'tooLong'],
  ])('rejects "%s" as %s', (text, code) => {
    expect(parseDecimalInput(text, options)).toEqual({ error: { code } });
  });
});

describe('one mark before exactly three digits', () => {
  test.each([
    ['60,000', US_OPTIONS],
    ['60.000', GERMAN_OPTIONS],
  ])('is grouping in %s when it is not the decimal separator', (text, options) => {
    expect(parseDecimalInput(text, options)).toEqual({ value: 60_000 });
  });

  test('is ambiguous when it is the decimal separator', () => {
    expect(parseDecimalInput('60.500', US_OPTIONS)).toEqual({
      error: { code: 'ambiguous', groupedValue: 60_500, decimalValue: 60.5 },
    });
  });

  test('is a decimal mark when the field allows three fraction digits', () => {
    const options = { ...US_OPTIONS, maxFractionDigits: 3 };

    expect(parseDecimalInput('60.125', options)).toEqual({ value: 60.125 });
  });

  test('is not grouping after a lone zero', () => {
    expect(parseDecimalInput('0,125', US_OPTIONS)).toEqual({ error: { code: 'invalidGrouping' } });
  });
});

test('accepts zero cents in a field of whole numbers', () => {
  const options = { ...US_OPTIONS, maxFractionDigits: 0 };

  expect(parseDecimalInput('5,000.00', options)).toEqual({ value: 5000 });
});

test('rejects a pasted megabyte as too long', () => {
  expect(parseDecimalInput('1,'.repeat(500_000), US_OPTIONS)).toEqual({
    error: { code: 'tooLong' },
  });
});
