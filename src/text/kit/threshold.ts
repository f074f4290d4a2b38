import {
  describeIncomeUnit,
  formatPeriodPay,
  formatRemoteDays,
  type KitContext,
} from './kitContext';

/** Sentences mark their key figure with double asterisks. */
export interface ThresholdText {
  amount: string;
  unit: string;
  summary: string;
  afterInflation: string;
  timeAlternatives: string | null;
}

function describeOfferPosition(context: KitContext): string {
  const { offerPosition, offeredIncome, thresholdIncome, currency, formatter } = context;
  if (offerPosition === 'equal') return 'The offer **matches** it.';
  const gap = Math.abs(thresholdIncome - Math.round(offeredIncome));
  const gapText = formatter.formatWholeMoney(Math.max(gap, 1), currency);
  return `The offer is **${gapText} ${offerPosition}** it.`;
}

function describeRealThreshold(context: KitContext): string {
  const { terms, realThresholdIncome, offeredIncome, formatter } = context;
  if (terms.inflation === 0) return 'With **no inflation** assumed, it is the same after prices.';
  const rate = formatter.formatPercent(Math.abs(terms.inflation));
  const pay = formatPeriodPay(context, realThresholdIncome);
  const condition = terms.inflation > 0 ? `After ${rate} inflation` : `With prices down ${rate}`;
  const coverage = offeredIncome >= realThresholdIncome ? ' The offer covers that.' : '';
  return `${condition}, the threshold is **${pay}**.${coverage}`;
}

function describeTimeAlternatives(context: KitContext): string | null {
  const { maxWeeklyHours, minRemoteDays } = context.timeAlternatives;
  const hours =
    maxWeeklyHours === null ? null : `**${context.formatter.formatHours(maxWeeklyHours)} a week**`;
  if (context.offerPosition === 'above') {
    return hours && `The gain in your Life-Hour is used up at ${hours}.`;
  }
  if (context.offerPosition === 'equal') return hours && `Beyond ${hours}, your Life-Hour falls.`;

  const options = [
    hours && `at most ${hours}`,
    minRemoteDays && `**${formatRemoteDays(minRemoteDays)}** a week`,
  ].filter(Boolean);
  return options.length > 0 ? `Or keep the offer and work ${options.join(', or ')}.` : null;
}

export function describeThreshold(context: KitContext): ThresholdText {
  const { thresholdIncome, currency, formatter } = context;
  return {
    amount: formatter.formatWholeMoney(thresholdIncome, currency),
    unit: describeIncomeUnit(context, thresholdIncome),
    summary: `The lowest pay at which your Life-Hour does not fall. ${describeOfferPosition(context)}`,
    afterInflation: describeRealThreshold(context),
    timeAlternatives: describeTimeAlternatives(context),
  };
}
