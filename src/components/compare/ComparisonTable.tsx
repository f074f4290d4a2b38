import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { getChangeColor } from '@/text/change';
import { type ComparisonCell, type ComparisonRow, splitRangeText } from '@/text/comparison';
import { typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { RowCard, RowGroup } from '../RowGroup';
import { ColorDot } from './ColorDot';
import type { ComparisonColumn } from './comparisonColumn';

const LABEL_WIDTH = 94;
const CELL_GAP = 6;
/** The width on a 390-point screen, which applies until the first layout. */
const INITIAL_WIDTH = 315;

function estimateMaxCellWidth(rows: ComparisonRow[]): number {
  const lines = rows.flatMap(({ cells }) =>
    cells.flatMap((cell) => splitRangeText(cell?.text ?? '')),
  );
  return Math.max(...lines.map((line) => estimateTextWidth(line, typography.caption.fontSize)));
}

function describeRow({ label, cells }: ComparisonRow, columns: ComparisonColumn[]): string {
  const values = columns.flatMap(({ name }, index) => {
    const cell = cells[index];
    return cell ? `${name}: ${cell.text}.` : [];
  });
  return [`${label}.`, ...values].join(' ');
}

function Cell({ cell }: { cell: ComparisonCell | null }): ReactElement {
  if (cell === null) {
    return (
      <AppText variant="small" color="textMuted" align="right" style={styles.cell}>
        –
      </AppText>
    );
  }
  const color = cell.change === undefined ? 'textPrimary' : getChangeColor(cell.change);
  return (
    <View style={styles.cell}>
      {splitRangeText(cell.text).map((line) => (
        <FittedText key={line} variant="small" weight="semibold" color={color} align="right">
          {line}
        </FittedText>
      ))}
    </View>
  );
}

function ColumnHeading({ name, color }: ComparisonColumn): ReactElement {
  return (
    <View style={[styles.cell, styles.heading]}>
      <ColorDot color={color} />
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </AppText>
    </View>
  );
}

interface ComparisonTableProps {
  columns: ComparisonColumn[];
  rows: ComparisonRow[];
}

/** Each label moves above its figures when they do not fit beside it. */
export function ComparisonTable({ columns, rows }: ComparisonTableProps): ReactElement {
  const { width, onLayout } = useLayoutWidth(INITIAL_WIDTH);
  const { fontScale } = useWindowDimensions();
  const cellsWidth = columns.length * (estimateMaxCellWidth(rows) + CELL_GAP);
  const isStacked = (LABEL_WIDTH + cellsWidth) * fontScale > width;
  const labelStyle = !isStacked && { width: LABEL_WIDTH * fontScale };
  const rowStyle = isStacked ? styles.stackedRow : styles.row;

  return (
    <RowCard>
      <View onLayout={onLayout}>
        <RowGroup>
          <View aria-hidden style={styles.row}>
            <View style={labelStyle} />
            <View style={[styles.cells, styles.cell, styles.headings]}>
              {columns.map((column) => (
                <ColumnHeading key={column.color} {...column} />
              ))}
            </View>
          </View>
          {rows.map((row) => (
            <View
              key={row.label}
              accessible
              aria-label={describeRow(row, columns)}
              style={rowStyle}
            >
              <AppText variant="small" color="textSecondary" style={labelStyle}>
                {row.label}
              </AppText>
              <View style={[styles.cells, !isStacked && styles.cell]}>
                {row.cells.map((cell, index) => (
                  <Cell key={index} cell={cell} />
                ))}
              </View>
            </View>
          ))}
        </RowGroup>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 47, paddingVertical: 10 },
  stackedRow: { gap: 2, paddingVertical: 10 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  cell: { flex: 1 },
  headings: { alignItems: 'flex-start', paddingTop: CELL_GAP },
  heading: { alignItems: 'flex-end', gap: CELL_GAP },
});
