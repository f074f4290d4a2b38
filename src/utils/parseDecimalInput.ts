import { isCurrencySymbol } from './isCurrencySymbol';
import { normalizeNumberText } from './normalizeNumberText';

const MAX_TEXT_LENGTH = 60;
/** A double holds every decimal of up to 15 significant digits. */
const MAX_SIGNIFICANT_DIGITS = 15;

/** Captures a prefix, the digits with their marks, and a suffix. A prefix keeps the "." of "Rs.". */
const NUMBER_PATTERN = /^((?:[a-z]\.(?=\d)|\.(?!\d)|[^\d.,])*)([.,]?\d(?:[\d., ]*\d)?)[.,]?(\D*)$/i;
/** Groups of three ("1 200 000"), or Indian groups of two before the last three ("12 00 000"). */
const GROUPED_INTEGER_PATTERN = /^[1-9](?:\d{0,2}([., ])(?:\d{3}\1)*|\d?([., ])(?:\d{2}\2)+)\d{3}$/;

interface DecimalInputOptions {
  /** The device's decimal separator. */
  decimalSeparator: string;
  maxFractionDigits: number;
}

export type DecimalInputError =
  | { code: 'empty' | 'notANumber' | 'invalidGrouping' | 'tooManyFractionDigits' | 'tooLong' }
  | { code: 'ambiguous'; groupedValue: number; decimalValue: number };

type DecimalInputResult = { value: number } | { error: DecimalInputError };

function isUnit(text: string): boolean {
  return ['', '%'].includes(text.trim()) || isCurrencySymbol(text);
}

/** Splits `digits` at its decimal mark. The integer part keeps its grouping marks. */
function splitAtDecimalMark(
  digits: string,
  decimalSeparator: string,
): { integerPart: string; fractionPart: string } {
  const [, integerPart = '', mark, fractionPart = ''] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [];
  const isRepeatedMark = mark !== undefined && integerPart.includes(mark);
  const isLoneGroupingMark =
    /^\d+$/.test(integerPart) && fractionPart.length === 3 && mark !== decimalSeparator;

  return mark === undefined || isRepeatedMark || isLoneGroupingMark
    ? { integerPart: digits, fractionPart: '' }
    : { integerPart, fractionPart };
}

function parseDigits(
  sign: 1 | -1,
  digits: string,
  options: DecimalInputOptions,
): DecimalInputResult {
  const decimalSeparator = normalizeNumberText(options.decimalSeparator);
  const { integerPart, fractionPart } = splitAtDecimalMark(digits, decimalSeparator);
  const integerDigits = integerPart.replace(/\D/g, '');
  if (integerDigits !== integerPart && !GROUPED_INTEGER_PATTERN.test(integerPart)) {
    return { error: { code: 'invalidGrouping' } };
  }

  // "5000.00" is a whole number, but "50.0000" is more likely a mistyped 500,000.
  const fractionDigits = fractionPart.length <= 2 ? fractionPart.replace(/0+$/, '') : fractionPart;
  const value = sign * Number(`0${integerDigits}.${fractionDigits}`);
  if (fractionDigits.length > options.maxFractionDigits) {
    const groupedValue = sign * Number(integerDigits + fractionPart);
    return GROUPED_INTEGER_PATTERN.test(digits)
      ? { error: { code: 'ambiguous', groupedValue, decimalValue: value } }
      : { error: { code: 'tooManyFractionDigits' } };
  }
  if (integerDigits.length + fractionDigits.length > MAX_SIGNIFICANT_DIGITS) {
    return { error: { code: 'tooLong' } };
  }
  // Adding 0 turns -0 into 0.
  return { value: value + 0 };
}

/**
 * Parses a number as people type or paste it: either decimal mark, any common grouping, non-Latin
 * digits, a sign, and a currency symbol or percent sign. One mark before exactly three digits is
 * grouping, unless it is `decimalSeparator`; then it is a decimal mark if `maxFractionDigits` is
 * at least 3, and otherwise ambiguous.
 */
export function parseDecimalInput(text: string, options: DecimalInputOptions): DecimalInputResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: { code: 'tooLong' } };
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { error: { code: 'empty' } };

  const [, prefix = '', digits, suffix = ''] = NUMBER_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined || !isUnit(prefix.replace(/[+-]/, '')) || !isUnit(suffix)) {
    return { error: { code: 'notANumber' } };
  }
  return parseDigits(prefix.includes('-') ? -1 : 1, digits, options);
}
