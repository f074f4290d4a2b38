import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFittedFont } from '@/hooks/useFittedFont';
import { type ColorName, colors, spacing } from '@/theme';
import { NO_RESULT } from '@/utils/formatter';

export interface SummaryFigure {
  text: string;
  color: ColorName;
}

interface SummaryBarProps {
  /** Must be a constant, so that a keystroke does not re-render the labels. */
  labels: string[];
  /** One for each label, or undefined while there is no result. */
  figures: SummaryFigure[] | undefined;
}

const LabelRow = memo(function LabelRow({ labels }: Pick<SummaryBarProps, 'labels'>): ReactElement {
  return (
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
  );
});

const FigureText = memo(function FigureText({
  label,
  text,
  color = 'textMuted',
}: Partial<SummaryFigure> & { label: string }): ReactElement {
  const { fontStyle, onLayout } = useFittedFont(text ?? NO_RESULT, 'subheading');
  return (
    <AppText
      isFigure
      accessible
      role="summary"
      aria-label={`${label}: ${text ?? 'no result yet'}`}
      variant="subheading"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      onLayout={onLayout}
      style={[styles.cell, fontStyle]}
    >
      {text ?? NO_RESULT}
    </AppText>
  );
});

/** The main figures of a result. Below the header, they stay in view while the keyboard is open. */
export function SummaryBar({ labels, figures }: SummaryBarProps): ReactElement {
  return (
    <>
      <LabelRow labels={labels} />
      <View style={[styles.row, styles.figureRow]}>
        {labels.map((label, index) => (
          <FigureText key={label} label={label} {...figures?.[index]} />
        ))}
      </View>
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
