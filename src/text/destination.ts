import { mapEstimate } from '@/calculations/estimate';
import { calculatePeriodPay } from '@/calculations/job';
import type { DestinationResult } from '@/types/destination';
import type { Estimate } from '@/types/estimate';
import type { JobTerms } from '@/types/job';
import type { Place } from '@/types/place';
import type { Formatter } from '@/utils/formatter';

import { getEstimateDirection } from './estimateDirection';
import { PAY_PERIOD_UNITS } from './pay';

const BUYING_POWER_SCALE_NOTE = '100 is what median US take-home pay buys.';

export function describeTaxBasis(taxRate: number, formatter: Formatter): string {
  return `Today’s pay at ${formatter.formatPercent(taxRate, 2)} tax. ${BUYING_POWER_SCALE_NOTE}`;
}

export function describeBuyingPowerChange(change: Estimate, formatter: Formatter): string {
  const magnitude = formatter.formatPercent(mapEstimate(change, Math.abs), 0);
  switch (getEstimateDirection(change, 2)) {
    case 'increase':
      return `${magnitude} above home`;
    case 'decrease':
      return `${magnitude} below home`;
    case 'unchanged':
      return 'About the same as home';
    case 'uncertain':
      return 'Above or below home';
  }
}

/** Returns the caption of `equivalentPay`, which repeats it in the pay period of `job`. */
export function describeEquivalentPay(
  equivalentPay: Estimate | null,
  job: JobTerms,
  currency: string,
  formatter: Formatter,
): string {
  const caption = 'Yearly pay before tax that buys here what yours buys at home.';
  const { period, paymentsPerYear } = job.pay;
  if (equivalentPay === null || period === 'year') return caption;

  const periodPay = mapEstimate(equivalentPay, (annualPay) => calculatePeriodPay(annualPay, job));
  const formatAmount = period === 'hour' ? formatter.formatMoney : formatter.formatWholeMoney;
  const amount = formatAmount(periodPay, currency);
  const payments = period === 'month' ? `, paid ${paymentsPerYear} times` : '';
  return `${caption} That is ${amount} ${PAY_PERIOD_UNITS[period]}${payments}.`;
}

/** Returns the result in two sentences, for screen readers. */
export function summarizeDestination(
  result: DestinationResult,
  place: Place,
  formatter: Formatter,
): string {
  const buyingPower = formatter.formatNumber(result.buyingPower);
  const equivalentPay = formatter.formatWholeMoney(result.equivalentPay, place.country.currency);
  return `Buying Power in ${place.name}: ${buyingPower}. Equivalent pay: ${equivalentPay} a year.`;
}
