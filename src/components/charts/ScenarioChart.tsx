import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import type { LadderRow } from '@/text/kit/payLadder';
import { colors, radii, sizes, spacing, typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';
import { LADDER_WIDTH } from '@/utils/ladderLayout';

import { LadderAxis } from './LadderAxis';

const ROW_PADDING = 10;
const MIN_ROW_HEIGHT = 54;
/** The size on a 390-point screen, which applies until the first layout. */
const INITIAL_SIZE = { width: 315, height: 324 };

/** Estimates the width of `row` with its amount beside its label, at the default text size. */
function estimateRowWidth({ lifeHour, amount }: LadderRow): number {
  return (
    estimateTextWidth(lifeHour, typography.overline.fontSize) +
    estimateTextWidth(amount, typography.button.fontSize)
  );
}

function ChartRow({ row, isStacked }: { row: LadderRow; isStacked: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isThreshold = row.tone === 'accent';
  const amountWidth = estimateTextWidth(row.amount, typography.button.fontSize * fontScale);
  const amount = (
    <FittedText
      variant="button"
      color={row.tone === 'neutral' ? 'textPrimary' : row.tone}
      align={isStacked ? 'left' : 'right'}
      style={!isStacked && { width: amountWidth, alignSelf: 'center' }}
    >
      {row.amount}
    </FittedText>
  );

  return (
    <View style={[styles.row, isThreshold && styles.thresholdRow]}>
      <View style={styles.rowText}>
        <FittedText
          variant="bodyCompact"
          weight="semibold"
          color={isThreshold ? 'accent' : 'textPrimary'}
        >
          {row.label}
        </FittedText>
        {isStacked && amount}
        <FittedText variant="caption" color="textSecondary" isFigure={false}>
          {row.lifeHour}
        </FittedText>
      </View>
      {!isStacked && amount}
    </View>
  );
}

/** The pay ladder: its markers are to scale, and their rows are evenly spaced. */
export function ScenarioChart({ rows }: { rows: LadderRow[] }): ReactElement {
  const [size, setSize] = useState(INITIAL_SIZE);
  const { fontScale } = useWindowDimensions();
  const textWidth = size.width - LADDER_WIDTH - 2 * (ROW_PADDING + sizes.border);
  const isStacked = rows.some((row) => estimateRowWidth(row) * fontScale > textWidth);
  const values = rows.map(({ label, amount, lifeHour }) => `${label}: ${amount}, ${lifeHour}.`);

  return (
    <View
      accessible
      role="img"
      aria-label={['Pay ladder.', ...values].join(' ')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.chart}
    >
      <View style={styles.axis}>
        <LadderAxis points={rows} height={size.height} />
      </View>
      {rows.map((row) => (
        <ChartRow key={row.label} row={row} isStacked={isStacked} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: LADDER_WIDTH },
  axis: { position: 'absolute', top: 0, left: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: spacing.extraSmall + 2,
    paddingHorizontal: ROW_PADDING,
    borderWidth: sizes.border,
    borderColor: 'transparent',
    borderRadius: radii.iconTile,
  },
  thresholdRow: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
  rowText: { flex: 1 },
});
