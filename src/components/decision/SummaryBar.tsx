import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { type ColorName, colors, spacing } from '@/theme';
import { NO_RESULT } from '@/utils/formatter';

export interface SummaryFigure {
  text: string;
  color: ColorName;
}

interface SummaryFiguresProps {
  labels: string[];
  /** One for each label, or undefined while there is no result. */
  figures: SummaryFigure[] | undefined;
}

export function SummaryFigures({ labels, figures }: SummaryFiguresProps): ReactElement[] {
  return labels.map((label, index) => {
    const figure = figures?.[index];
    return (
      <FittedText
        key={label}
        accessible
        role="summary"
        aria-label={`${label}: ${figure?.text ?? 'no result yet'}`}
        variant="subheading"
        color={figure?.color ?? 'textMuted'}
        style={styles.cell}
      >
        {figure?.text ?? NO_RESULT}
      </FittedText>
    );
  });
}

interface SummaryBarProps {
  labels: string[];
  /** A component that renders SummaryFigures, so that a keystroke re-renders only those. */
  children: ReactNode;
}

/** The main figures of a result. Below the header, they stay in view while the keyboard is open. */
export function SummaryBar({ labels, children }: SummaryBarProps): ReactElement {
  return (
    <>
      <View aria-hidden style={[styles.row, styles.labelRow]}>
        {labels.map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={[styles.row, styles.figureRow]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.extraSmall,
    paddingHorizontal: spacing.medium,
    backgroundColor: colors.surface,
  },
  labelRow: { paddingTop: 6 },
  figureRow: { paddingBottom: 6, borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: { flex: 1, textAlign: 'center' },
});
