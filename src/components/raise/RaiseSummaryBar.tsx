import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import { type ColorName, colors, spacing } from '@/theme';
import type { RaiseTerms } from '@/types/decision';

interface SummaryFigureProps {
  label: string;
  /** Undefined while there is no result. */
  value: string | undefined;
  color: ColorName | undefined;
}

const SummaryFigure = memo(function SummaryFigure({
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
        {value ?? '–'}
      </FittedText>
    </View>
  );
});

/** The main figures of the result. It sits below the header, in view while the keyboard is open. */
export function RaiseSummaryBar({ form }: { form: ParseResultStore<RaiseTerms> }): ReactElement {
  const { formatPercentChange, formatHoursChange } = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateRaiseResult(createRaiseInput(terms)) : undefined;

  return (
    <View style={styles.bar}>
      <SummaryFigure
        label="Headline"
        value={result && formatPercentChange(result.headlineRaise)}
        color={result && 'accent'}
      />
      <SummaryFigure
        label="Real Raise"
        value={result && formatPercentChange(result.realRaise)}
        color={result && getChangeColor(result.realRaise)}
      />
      <SummaryFigure
        label="Per hour"
        value={result && formatPercentChange(result.realLifeHourChange)}
        color={result && getChangeColor(result.realLifeHourChange)}
      />
      <SummaryFigure
        label="Time a year"
        value={result && formatHoursChange(result.annualHoursChange)}
        color={result && 'textPrimary'}
      />
    </View>
  );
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
