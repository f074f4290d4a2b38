import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { SplitRow } from '@/components/SplitRow';
import { getChangeColor } from '@/text/change';
import { type ComparisonCell, type ComparisonRow } from '@/text/comparison';
import { type ColorName, spacing, tones } from '@/theme';
import { NO_RESULT, splitRangeText } from '@/utils/formatter';

import type { ComparisonColumn } from './comparisonColumn';

export const CELL_GAP = 6;

interface CellsProps {
  cells: ComparisonRow['cells'];
}

function getCellColor(cell: ComparisonCell | null): ColorName {
  if (cell === null) return 'textMuted';
  return cell.change === undefined ? 'textPrimary' : getChangeColor(cell.change);
}

/** The figures of a row, each under the heading of its column. */
export function ColumnCells({ cells }: CellsProps): ReactElement {
  return (
    <View style={styles.columns}>
      {cells.map((cell, index) => (
        <View key={index} style={styles.column}>
          {splitRangeText(cell?.text ?? NO_RESULT).map((line) => (
            <FittedText
              key={line}
              variant="small"
              weight="semibold"
              color={getCellColor(cell)}
              align="right"
            >
              {line}
            </FittedText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The figures of a row that is too wide for columns, each on a line with its name. */
export function ListedCells({
  cells,
  columns,
}: CellsProps & { columns: ComparisonColumn[] }): ReactElement {
  return (
    <View style={styles.list}>
      {columns.map(({ name, tone }, index) => {
        const cell = cells[index];
        if (!cell) return null;
        return (
          <SplitRow key={tone}>
            <AppText
              variant="caption"
              color={tones[tone].foreground}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText
              isFigure
              variant="small"
              weight="semibold"
              color={getCellColor(cell)}
              align="right"
              style={styles.figure}
            >
              {cell.text}
            </AppText>
          </SplitRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  column: { flex: 1 },
  list: { gap: spacing.extraSmall },
  name: { flexGrow: 1, flexBasis: '30%', minWidth: 0 },
  figure: { maxWidth: '100%', marginLeft: 'auto' },
});
