import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegendDot } from '@/components/charts/LegendDot';
import { PickerField } from '@/components/PickerField';
import { colors, spacing } from '@/theme';
import type { Decision } from '@/types/decision';

import { getDecisionTone } from './comparisonColumn';

interface DecisionPickersProps {
  decisions: Decision[];
  selectedDecisions: Decision[];
  onChange: (decisionIds: string[]) => void;
}

export function DecisionPickers({
  decisions,
  selectedDecisions,
  onChange,
}: DecisionPickersProps): ReactElement {
  const options = decisions.map(({ id, name, isArchived }) => ({
    value: id,
    label: isArchived ? `${name} (archived)` : name,
  }));

  /** Choosing the decision of the other picker swaps the two. */
  function replaceDecision(previousId: string, chosenId: string): void {
    const replacementIds = { [chosenId]: previousId, [previousId]: chosenId };
    onChange(selectedDecisions.map(({ id }) => replacementIds[id] ?? id));
  }

  return (
    <View style={styles.pickers}>
      {selectedDecisions.map(({ id, name }, index) => (
        <PickerField
          key={index}
          label={index === 0 ? 'First decision' : 'Second decision'}
          isLabelHidden
          prefix={<LegendDot color={colors[getDecisionTone(index)]} />}
          options={options}
          value={id}
          valueLabel={name}
          onChange={(chosenId) => replaceDecision(id, chosenId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: spacing.small },
});
