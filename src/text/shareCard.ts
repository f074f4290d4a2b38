import type { PositionBands, RaiseBands } from '@/types/shareBands';
import type { Formatter } from '@/utils/formatter';

import { formatPosition } from './position';

export interface ShareCardText {
  headline: string;
  caption: string;
  metrics: { label: string; value: string }[];
  footnote: string;
}

/** The Life-Hour band is money, so `areAmountsHidden` leaves it out. */
export function describePositionBands(
  bands: PositionBands,
  formatter: Formatter,
  areAmountsHidden: boolean,
): ShareCardText {
  const { lifeHour, currency } = bands;
  const isWhole = Number.isInteger(lifeHour.min) && Number.isInteger(lifeHour.max);
  const formatMoney = isWhole ? formatter.formatWholeMoney : formatter.formatMoney;
  const localMetric = {
    label: 'Local position',
    value: formatPosition(bands.localPercentile, formatter),
  };
  const lifeHourMetric = { label: 'Life-Hour', value: formatMoney(lifeHour, currency) };
  const basis = bands.isUnverified ? 'No verified data' : `Data year ${bands.dataYear}`;

  return {
    headline: formatPosition(bands.globalPercentile, formatter),
    caption: 'among modelled earners worldwide',
    metrics: areAmountsHidden ? [localMetric] : [localMetric, lifeHourMetric],
    footnote: `Illustrative estimate · ${basis}`,
  };
}

export function describeRaiseBands(
  bands: RaiseBands,
  { formatPercentChange }: Formatter,
): ShareCardText {
  return {
    headline: formatPercentChange(bands.realRaise),
    caption: 'Real Raise, after tax and inflation',
    metrics: [
      { label: 'On paper', value: formatPercentChange(bands.headlineRaise) },
      { label: 'Real Life-Hour', value: formatPercentChange(bands.realLifeHourChange) },
    ],
    footnote: 'Illustrative estimate · Not advice',
  };
}
