import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { colors, sizes, spacing } from '@/theme';
import type { Formula, FormulaTerm } from '@/types/formula';

import { getHighlightColor } from './highlightColors';

function joinTerms(terms: FormulaTerm[]): string {
  return terms.map(({ text }) => text).join('');
}

function TermLine({ terms }: { terms: FormulaTerm[] }): ReactElement {
  return (
    <AppText isFigure variant="heading" align="center" style={styles.terms}>
      {terms.map(({ text, highlight }, index) => (
        <Text key={index} style={{ color: getHighlightColor(highlight) }}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

export function FormulaCard({ formula }: { formula: Formula }): ReactElement {
  const { name, numerator, denominator, relation, result, isUnverified } = formula;
  const label = `${name}: ${joinTerms(numerator)}, divided by ${joinTerms(denominator)}, gives ${result}`;

  return (
    <Card accessible aria-label={label} tone="accent" style={styles.card}>
      <View style={styles.fraction}>
        <TermLine terms={numerator} />
        <View style={styles.fractionBar} />
        <TermLine terms={denominator} />
      </View>
      <FittedText variant="display" align="center">{`${relation} ${result}`}</FittedText>
      <AppText variant="overline" color="accent" align="center">
        {name}
      </AppText>
      {isUnverified && <UnverifiedBadge />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, paddingVertical: spacing.screenPadding },
  fraction: { gap: spacing.small, maxWidth: '100%', marginBottom: spacing.small },
  fractionBar: { height: sizes.border, backgroundColor: colors.textMuted },
  terms: { fontSize: 19, paddingHorizontal: spacing.small },
});
