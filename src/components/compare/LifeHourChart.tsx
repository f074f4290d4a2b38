import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getBounds } from '@/calculations/estimate';
import { BarRow } from '@/components/charts/BarRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { spacing } from '@/theme';

import { type ComparisonBar, ComparisonBars } from './ComparisonBars';
import type { ComparisonColumn } from './comparisonColumn';
import { estimateMinColumnWidth } from './figureWidth';

function BarRows({ bars }: { bars: ComparisonBar[] }): ReactElement {
  const maxValue = Math.max(...bars.map(({ value }) => getBounds(value).max));
  return (
    <View style={styles.rows}>
      {bars.map(({ name, tone, value, text }) => (
        <BarRow
          key={tone}
          label={name}
          valueLabel={text}
          value={value}
          maxValue={maxValue}
          tone={tone}
        />
      ))}
    </View>
  );
}

interface LifeHourChartProps {
  columns: ComparisonColumn[];
  currency: string;
}

/** Upright bars, or horizontal ones when the figures do not fit side by side. */
export function LifeHourChart({ columns, currency }: LifeHourChartProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { width, onLayout } = useLayoutWidth(Infinity);
  const { fontScale } = useWindowDimensions();
  const bars = columns.flatMap(({ name, tone, job: { lifeHour } }) =>
    lifeHour === null ? [] : { name, tone, value: lifeHour, text: formatMoney(lifeHour, currency) },
  );
  const figures = bars.map(({ text }) => text);
  const columnWidth = estimateMinColumnWidth(figures, fontScale) + spacing.small;
  const Bars = bars.length * columnWidth <= width ? ComparisonBars : BarRows;

  return (
    <View onLayout={onLayout}>
      <Bars bars={bars} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.cardGap },
});
