import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { LegendDot } from '@/components/charts/LegendDot';
import { RowGroup } from '@/components/RowGroup';
import { SplitRow } from '@/components/SplitRow';
import { spacing } from '@/theme';
import type { Formula, FormulaStep } from '@/types/formula';

import { FormulaCard } from './FormulaCard';
import { getHighlightColor } from './highlightColors';

function StepRow({ label, detail, value, highlight }: FormulaStep): ReactElement {
  return (
    <View accessible style={styles.step}>
      <LegendDot color={getHighlightColor(highlight)} />
      <View style={styles.stepText}>
        <SplitRow>
          <AppText weight="medium">{label}</AppText>
          <AppText isFigure variant="subheading">
            {value}
          </AppText>
        </SplitRow>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

interface FormulaSheetProps {
  formula: Formula;
  isVisible: boolean;
  onClose: () => void;
}

export function FormulaSheet({ formula, isVisible, onClose }: FormulaSheetProps): ReactElement {
  return (
    <BottomSheet
      title="How this is calculated"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      <FormulaCard formula={formula} />
      <RowGroup>
        {formula.steps.map((step) => (
          <StepRow key={step.label} {...step} />
        ))}
      </RowGroup>
      {formula.notes.map((note) => (
        <AppText key={note} variant="small" color="textSecondary">
          {note}
        </AppText>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: 10 },
  stepText: { flex: 1 },
});
