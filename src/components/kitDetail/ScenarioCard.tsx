import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, CardInset } from '@/components/Card';
import { EmphasizedText } from '@/components/EmphasizedText';
import { FittedText } from '@/components/FittedText';
import { SplitRow } from '@/components/SplitRow';
import { type ScenarioText, SCRIPT_LABELS } from '@/text/kit/scenarios';
import { colors, spacing } from '@/theme';

interface ScriptLineProps {
  label: string;
  sentence: string;
  color: 'accent' | 'info';
}

function ScriptLine({ label, sentence, color }: ScriptLineProps): ReactElement {
  return (
    <View accessible style={[styles.scriptLine, { borderLeftColor: colors[color] }]}>
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
      <AppText selectable variant="bodyCompact">
        “{sentence}”
      </AppText>
    </View>
  );
}

export function ScenarioCard({ scenario }: { scenario: ScenarioText }): ReactElement {
  return (
    <Card>
      <View accessible>
        <SplitRow>
          <AppText weight="semibold" color="textSecondary">
            {scenario.label}
          </AppText>
          <Badge label={`${scenario.headlineRaise} from today`} />
        </SplitRow>
        <FittedText variant="title">{scenario.amount}</FittedText>
        <AppText variant="caption" color="textMuted">
          {scenario.unit}
        </AppText>
      </View>
      <View accessible style={styles.outcome}>
        <AppText variant="small" color="textSecondary">
          {scenario.outcome}
        </AppText>
        <EmphasizedText variant="small">{scenario.extraTakeHome}</EmphasizedText>
      </View>
      <CardInset style={styles.script}>
        <ScriptLine label={SCRIPT_LABELS.opening} sentence={scenario.opening} color="accent" />
        <ScriptLine label={SCRIPT_LABELS.followUp} sentence={scenario.followUp} color="info" />
      </CardInset>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: spacing.extraSmall },
  script: { gap: spacing.cardGap, paddingVertical: spacing.cardGap },
  scriptLine: { gap: 2, paddingLeft: spacing.medium, borderLeftWidth: 2 },
});
