import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type ColorName, colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { CardInset } from './Card';
import { FittedText } from './FittedText';

export interface Metric {
  label: string;
  value: string;
  color?: ColorName;
  /** Wraps a value of several words instead of shrinking it. */
  isWrapped?: boolean;
}

/** Two or three labelled figures side by side, in a card's inset box. */
export function MetricStrip({ metrics }: { metrics: Metric[] }): ReactElement {
  const isRow = !useIsLargeText();
  return (
    <CardInset style={isRow ? styles.row : styles.column}>
      {metrics.map(({ label, value, color, isWrapped }, index) => (
        <View
          key={label}
          accessible
          style={isRow && [styles.cell, index > 0 && styles.dividedCell]}
        >
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
          {isWrapped ? (
            <AppText
              variant="bodyCompact"
              weight="semibold"
              color={color}
              align="center"
              style={styles.wrappedValue}
            >
              {value}
            </AppText>
          ) : (
            <FittedText variant="subheading" color={color} align="center">
              {value}
            </FittedText>
          )}
        </View>
      ))}
    </CardInset>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, paddingVertical: 10, paddingHorizontal: 0 },
  column: { gap: spacing.small },
  cell: { flex: 1, justifyContent: 'space-between', paddingHorizontal: spacing.extraSmall },
  wrappedValue: { paddingVertical: 2 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
