import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { type ColorName, colors, spacing } from '@/theme';
import { NO_RESULT } from '@/utils/formatter';

interface SummaryFigureProps {
  label: string;
  /** Undefined while there is no result. */
  value: string | undefined;
  color: ColorName | undefined;
}

export const SummaryFigure = memo(function SummaryFigure({
  label,
  value,
  color = 'textMuted',
}: SummaryFigureProps): ReactElement {
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${value ?? 'no result yet'}`}
      style={styles.figure}
    >
      <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <FittedText variant="subheading" color={color} align="center">
        {value ?? NO_RESULT}
      </FittedText>
    </View>
  );
});

/** The main figures of a result. Below the header, they stay in view while the keyboard is open. */
export function SummaryBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.extraSmall,
    paddingVertical: 6,
    paddingHorizontal: spacing.medium,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  figure: { flex: 1 },
});
