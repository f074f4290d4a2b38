import { getCurrency } from '@/data/currencies';
import type { Estimate } from '@/types/estimate';
import type { PayPeriod } from '@/types/job';

import { getNumberFormat } from './numberFormat';
import { roundEstimate } from './rounding';

export const HIDDEN_AMOUNT = '••••';
export const NO_RESULT = '–';
const MINUS_SIGN = '−';
export const PERCENT_FRACTION_DIGITS = 1;
const MONEY_RANGE_SIGNIFICANT_DIGITS = 3;
const NO_BREAK_SPACE = '\u00A0';

/** An `Estimate` that is a range is rounded outward, as in "73 to 98". */
export interface Formatter {
  /** With the currency's own fraction digits: "$22.06", "¥1,961". */
  formatMoney: (amount: Estimate, currency: string) => string;
  formatWholeMoney: (amount: Estimate, currency: string) => string;
  /** Pay as typed: "$3,333" or "$3,333.40". An hourly rate always has its fraction digits. */
  formatPayAmount: (amount: number, currency: string, period: PayPeriod) => string;
  /** Whole money with a sign: "+$9,000". */
  formatMoneyChange: (amount: Estimate, currency: string) => string;
  formatPercent: (fraction: Estimate, maxFractionDigits?: number) => string;
  formatPercentChange: (fraction: Estimate) => string;
  formatHours: (hours: Estimate, maxFractionDigits?: number) => string;
  formatHoursChange: (hours: Estimate) => string;
  formatNumber: (value: Estimate, maxFractionDigits?: number) => string;
  getCurrencySymbol: (currency: string) => string;
}

interface NumberStyle {
  options: Intl.NumberFormatOptions & { maximumFractionDigits: number };
  hasPlusSign?: boolean;
}

/** The sign is added here because Hermes lacks the `signDisplay` option. */
function getSign(value: number, hasPlusSign: boolean): string {
  if (value < 0) return MINUS_SIGN;
  return value > 0 && hasPlusSign ? '+' : '';
}

function getMoneyOptions(currency: string, fractionDigits: number): NumberStyle['options'] {
  return {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  };
}

/** Rounds a money range outward to about three significant digits: it rests on assumptions. */
function coarsenMoneyRange(amount: Estimate): Estimate {
  if (typeof amount === 'number') return amount;
  const digitCounts = [amount.min, amount.max].map((bound) => Math.abs(bound).toFixed(0).length);
  // Both ends share one step, and an end near zero does not make that step finer.
  const digitCount = Math.max(Math.min(...digitCounts), Math.max(...digitCounts) - 1);
  const droppedDigitCount = digitCount - MONEY_RANGE_SIGNIFICANT_DIGITS;
  return droppedDigitCount > 0 ? roundEstimate(amount, -droppedDigitCount) : amount;
}

export function createFormatter(languageTag: string): Formatter {
  function formatEstimate(
    estimate: Estimate,
    { options, hasPlusSign = false }: NumberStyle,
  ): string {
    const numberFormat = getNumberFormat(languageTag, options);
    const fractionDigits = options.maximumFractionDigits + (options.style === 'percent' ? 2 : 0);
    const displayed = options.style === 'currency' ? coarsenMoneyRange(estimate) : estimate;
    const rounded = roundEstimate(displayed, fractionDigits);
    const bounds = typeof rounded === 'number' ? [rounded] : [rounded.min, rounded.max];
    return bounds
      .map((bound) => getSign(bound, hasPlusSign) + numberFormat.format(Math.abs(bound)))
      .join(' to ');
  }

  function formatMoney(amount: Estimate, currency: string): string {
    const { fractionDigits } = getCurrency(currency);
    return formatEstimate(amount, { options: getMoneyOptions(currency, fractionDigits) });
  }

  function formatWholeMoney(amount: Estimate, currency: string): string {
    return formatEstimate(amount, { options: getMoneyOptions(currency, 0) });
  }

  function formatNumber(value: Estimate, maximumFractionDigits = 0): string {
    return formatEstimate(value, { options: { maximumFractionDigits } });
  }

  function formatHoursChange(hours: Estimate): string {
    const style = { options: { maximumFractionDigits: 0 }, hasPlusSign: true };
    return `${formatEstimate(hours, style)}${NO_BREAK_SPACE}h`;
  }

  // Hermes on iOS lacks `formatToParts`, so the symbol is what remains of a formatted zero.
  function getCurrencySymbol(currency: string): string {
    return formatWholeMoney(0, currency)
      .replace(formatNumber(0), '')
      .replace(/[\s\u061C\u200E\u200F]/g, '');
  }

  return {
    formatMoney,
    formatWholeMoney,
    formatPayAmount: (amount, currency, period) =>
      period === 'hour' || !Number.isInteger(amount)
        ? formatMoney(amount, currency)
        : formatWholeMoney(amount, currency),
    formatMoneyChange: (amount, currency) =>
      formatEstimate(amount, { options: getMoneyOptions(currency, 0), hasPlusSign: true }),
    formatPercent: (fraction, maximumFractionDigits = PERCENT_FRACTION_DIGITS) =>
      formatEstimate(fraction, { options: { style: 'percent', maximumFractionDigits } }),
    formatPercentChange: (fraction) =>
      formatEstimate(fraction, {
        options: { style: 'percent', maximumFractionDigits: PERCENT_FRACTION_DIGITS },
        hasPlusSign: true,
      }),
    formatHours: (hours, maxFractionDigits = 1) =>
      `${formatNumber(hours, maxFractionDigits)}${NO_BREAK_SPACE}h`,
    formatHoursChange,
    formatNumber,
    getCurrencySymbol,
  };
}

/** Returns a formatter that replaces every money amount with dots. */
export function maskAmounts(formatter: Formatter): Formatter {
  return {
    ...formatter,
    formatMoney: () => HIDDEN_AMOUNT,
    formatWholeMoney: () => HIDDEN_AMOUNT,
    formatPayAmount: () => HIDDEN_AMOUNT,
    formatMoneyChange: () => HIDDEN_AMOUNT,
  };
}

/** Splits a formatted range into its two lines: "$20" and "to $25". A single value is one line. */
export function splitRangeText(text: string): string[] {
  return text.split(/ (?=to )/);
}
