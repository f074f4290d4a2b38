import * as v from 'valibot';

import { formatCount } from '@/text/count';
import type { NumberRange } from '@/types/estimate';
import type { RangeValues } from '@/types/formValues';
import type { NumberLocale } from '@/types/numberLocale';
import { formatDecimalInput } from '@/utils/formatDecimalInput';
import { memoizeFunction } from '@/utils/memoizeFunction';
import { type DecimalInputError, parseDecimalInput } from '@/utils/parseDecimalInput';
import { roundNumber } from '@/utils/rounding';

import type { NumberRule } from './limits';

type NumberSchema = v.GenericSchema<string, number>;

function describeRule(rule: NumberRule, locale: NumberLocale): string {
  return rule.describeLimits(
    formatDecimalInput(rule.min, locale),
    formatDecimalInput(rule.max, locale),
  );
}

function describeFractionLimit(maxFractionDigits: number): string {
  if (maxFractionDigits === 0) return 'Enter a whole number.';
  return `Use at most ${formatCount(maxFractionDigits, 'decimal place')}.`;
}

function describeInputError(
  error: DecimalInputError,
  rule: NumberRule,
  locale: NumberLocale,
): string {
  switch (error.code) {
    case 'empty':
      return rule.emptyMessage ?? describeRule(rule, locale);
    case 'tooLong':
      return describeRule(rule, locale);
    case 'notANumber':
      return 'Enter one number, in digits only.';
    case 'invalidGrouping':
      return 'Check the separators, or leave them out.';
    case 'tooManyFractionDigits':
      return describeFractionLimit(rule.maxFractionDigits);
    case 'ambiguous': {
      const groupedText = formatDecimalInput(error.groupedValue, locale);
      const decimalText = formatDecimalInput(error.decimalValue, locale);
      const isDecimalValid =
        roundNumber(error.decimalValue, rule.maxFractionDigits) === error.decimalValue;
      const instruction = isDecimalValid
        ? 'Type the one you mean.'
        : describeFractionLimit(rule.maxFractionDigits);
      return `Is that ${groupedText} or ${decimalText}? ${instruction}`;
    }
  }
}

/** Converts the text of a field to a number within the limits of `rule`. */
export function createNumberSchema(rule: NumberRule, locale: NumberLocale): NumberSchema {
  const { decimalSeparator } = locale;
  const { min, max, maxFractionDigits } = rule;
  // A keystroke validates the whole form, but changes the text of only one field.
  const parseText = memoizeFunction((text: string) =>
    parseDecimalInput(text, { decimalSeparator, maxFractionDigits }),
  );

  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if ('error' in result) {
        addIssue({ message: describeInputError(result.error, rule, locale) });
        return NEVER;
      }
      if (result.value < min || result.value > max) {
        addIssue({ message: describeRule(rule, locale) });
        return NEVER;
      }
      return result.value;
    }),
  );
}

/** Converts a typed percentage to a fraction. */
export function createPercentSchema(rule: NumberRule, locale: NumberLocale): NumberSchema {
  return v.pipe(
    createNumberSchema(rule, locale),
    // An exponent shifts the decimal point exactly; 1.1 / 100 is 0.011000000000000001.
    v.transform((percentage) => Number(`${percentage}e-2`)),
  );
}

/** Converts any text to null. */
export const ignoredTextSchema = v.pipe(
  v.string(),
  v.transform(() => null),
);

/** Converts blank text to null, and any other text with `schema`. */
export function allowBlank(schema: NumberSchema): v.GenericSchema<string, number | null> {
  return v.lazy((text) => (String(text).trim() === '' ? ignoredTextSchema : schema));
}

/** Converts two fields to a range. A minimum above the maximum is an error of `min`. */
export function createRangeSchema(
  boundSchema: NumberSchema,
): v.GenericSchema<RangeValues, NumberRange> {
  return v.pipe(
    v.object({ min: boundSchema, max: boundSchema }),
    v.forward(
      v.check(({ min, max }) => min <= max, 'The lowest cannot be above the highest.'),
      ['min'],
    ),
  );
}
