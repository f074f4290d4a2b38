import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LegendDot } from '@/components/charts/LegendDot';
import { RowCard, RowGroup } from '@/components/RowGroup';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import type { ComparisonRow } from '@/text/comparison';
import { colors, spacing, tones } from '@/theme';

import { CELL_GAP, ColumnCells, ListedCells } from './ComparisonCells';
import type { ComparisonColumn } from './comparisonColumn';
import { estimateMinColumnWidth } from './figureWidth';

const LABEL_WIDTH = 94;

function describeRow({ label, cells }: ComparisonRow, columns: ComparisonColumn[]): string {
  const values = columns.flatMap(({ name }, index) => {
    const cell = cells[index];
    return cell ? `${name}: ${cell.text}.` : [];
  });
  return [`${label}.`, ...values].join(' ');
}

function estimateCellsWidth({ cells }: ComparisonRow, fontScale: number): number {
  const figures = cells.map((cell) => cell?.text ?? '');
  return cells.length * (estimateMinColumnWidth(figures, fontScale) + CELL_GAP);
}

function ColumnHeading({ name, tone }: ComparisonColumn): ReactElement {
  return (
    <View style={styles.heading}>
      <LegendDot color={colors[tones[tone].foreground]} />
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

/** As figures get wider, labels move above them; a row that still does not fit becomes a list. */
export function ComparisonTable({ columns, rows }: ComparisonTableProps): ReactElement {
  const { width, onLayout } = useLayoutWidth(Infinity);
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * fontScale;
  const isStacked = rows.some((row) => labelWidth + estimateCellsWidth(row, fontScale) > width);
  const labelStyle = !isStacked && { width: labelWidth };

  return (
    <RowCard>
      <View onLayout={onLayout}>
        <RowGroup>
          <View aria-hidden style={styles.row}>
            <View style={labelStyle} />
            <View style={styles.headings}>
              {columns.map((column) => (
                <ColumnHeading key={column.tone} {...column} />
              ))}
            </View>
          </View>
          {rows.map((row) => (
            <View
              key={row.label}
              accessible
              aria-label={describeRow(row, columns)}
              style={isStacked ? styles.stackedRow : styles.row}
            >
              <AppText
                variant="small"
                color="textSecondary"
                weight={isStacked ? 'medium' : 'regular'}
                style={labelStyle}
              >
                {row.label}
              </AppText>
              <View style={!isStacked && styles.cells}>
                {estimateCellsWidth(row, fontScale) > width ? (
                  <ListedCells cells={row.cells} columns={columns} />
                ) : (
                  <ColumnCells cells={row.cells} />
                )}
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
  stackedRow: { gap: spacing.extraSmall, paddingVertical: 10 },
  cells: { flex: 1 },
  headings: { flex: 1, flexDirection: 'row', gap: CELL_GAP, paddingTop: CELL_GAP },
  heading: { flex: 1, alignItems: 'flex-end', gap: CELL_GAP },
});
