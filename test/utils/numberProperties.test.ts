import fc from 'fast-check';

import { CURRENCIES, getCurrency } from '@/data/currencies';
import { formatAmountInput } from '@/forms/fieldText';
import { createFormatter } from '@/utils/formatter';
import { parseDecimalInput } from '@/utils/parseDecimalInput';

const LOCAL_CURRENCIES = Object.entries({
  'ar-EG': 'EGP',
  'ar-KW': 'KWD',
  'bn-BD': 'BDT',
  'cs-CZ': 'CZK',
  'da-DK': 'DKK',
  'de-CH': 'CHF',
  'de-DE': 'EUR',
  'en-GB': 'GBP',
  'en-IN': 'INR',
  'en-KE': 'KES',
  'en-US': 'USD',
  'en-ZA': 'ZAR',
  'es-ES': 'EUR',
  'es-PE': 'PEN',
  'fr-CA': 'CAD',
  'fr-FR': 'EUR',
  'he-IL': 'ILS',
  'hu-HU': 'HUF',
  'id-ID': 'IDR',
  'ja-JP': 'JPY',
  'mr-IN': 'INR',
  'pl-PL': 'PLN',
  'pt-BR': 'BRL',
  'sv-SE': 'SEK',
  'tr-TR': 'TRY',
  'vi-VN': 'VND',
});

const minorUnitsArbitrary = fc.oneof(
  fc.integer({ min: -5000, max: 5_000_000 }),
  fc.integer({ min: 1, max: 1e12 }),
);
const optionsArbitrary = fc.record({
  decimalSeparator: fc.constantFrom('.', ','),
  maxFractionDigits: fc.integer({ min: 0, max: 3 }),
});
const numberLikeTextArbitrary = fc.string({ unit: fc.constantFrom(..."00123456789.,' -+$%ke") });

function getDecimalSeparator(languageTag: string) {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(0.5);
  return parts.find(({ type }) => type === 'decimal')!.value;
}

test('any text gives a finite value or an error', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), numberLikeTextArbitrary);

  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      const result = parseDecimalInput(text, options);

      expect('error' in result || Number.isFinite(result.value)).toBe(true);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('an accepted value keeps every significant digit of the text', () => {
  const getSignificantDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

  fc.assert(
    fc.property(numberLikeTextArbitrary, optionsArbitrary, (text, options) => {
      const result = parseDecimalInput(text, options);
      fc.pre('value' in result);

      expect(getSignificantDigits(String(result.value))).toBe(getSignificantDigits(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe.each(LOCAL_CURRENCIES)('in %s', (languageTag, localCurrency) => {
  test(`displayed money in ${localCurrency} parses back to itself`, () => {
    const { fractionDigits } = getCurrency(localCurrency);
    const options = {
      decimalSeparator: getDecimalSeparator(languageTag),
      maxFractionDigits: fractionDigits,
    };

    fc.assert(
      fc.property(minorUnitsArbitrary, (minorUnits) => {
        const value = minorUnits / 10 ** fractionDigits;
        const text = createFormatter(languageTag).formatMoney(value, localCurrency);

        expect(parseDecimalInput(text, options)).toEqual({ value });
      }),
      { seed: 1 },
    );
  });

  test('field text parses back to itself in any currency, with any decimal separator', () => {
    const separatorArbitrary = fc.constantFrom(getDecimalSeparator(languageTag), '.', ',');

    fc.assert(
      fc.property(
        minorUnitsArbitrary,
        fc.constantFrom(...CURRENCIES),
        separatorArbitrary,
        (minorUnits, { code, fractionDigits }, decimalSeparator) => {
          const value = minorUnits / 10 ** fractionDigits;
          const locale = { languageTag, decimalSeparator };
          const text = formatAmountInput(value, { locale, currency: code });

          expect(
            parseDecimalInput(text, { decimalSeparator, maxFractionDigits: fractionDigits }),
          ).toEqual({ value });
        },
      ),
      { seed: 1 },
    );
  });
});
