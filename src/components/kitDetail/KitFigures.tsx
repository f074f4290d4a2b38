import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ModelBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ScenarioChart } from '@/components/charts/ScenarioChart';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SplitRow } from '@/components/SplitRow';
import type { KitContext } from '@/text/kit/kitContext';
import { LADDER_SCALE_NOTE, listLadderRows } from '@/text/kit/payLadder';
import { describeScenarios } from '@/text/kit/scenarios';
import { describeThreshold } from '@/text/kit/threshold';

import { ScenarioCard } from './ScenarioCard';
import { ThresholdCard } from './ThresholdCard';

interface KitFiguresProps {
  decisionId: string;
  context: KitContext;
}

/** The derived part of a kit. It is memoized because each keystroke in a note saves the kit. */
export const KitFigures = memo(function KitFigures({
  decisionId,
  context,
}: KitFiguresProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ThresholdCard threshold={describeThreshold(context)} />
      <Card>
        <SplitRow>
          <AppText role="heading" variant="subheading">
            Your pay ladder
          </AppText>
          <AppText variant="caption" color="textMuted">
            a year, before tax
          </AppText>
        </SplitRow>
        <ScenarioChart rows={listLadderRows(context)} />
        <Footnote align="left">{LADDER_SCALE_NOTE}</Footnote>
      </Card>
      <RowCard>
        <ListRow
          icon={SlidersHorizontal}
          label="Edit the figures"
          caption="Got a counter-offer? Your notes stay."
          onPress={() => navigation.navigate('RaiseTest', { decisionId }, { pop: true })}
        />
      </RowCard>
      <Section title="Three scenarios" accessory={<ModelBadge />}>
        {describeScenarios(context).map((scenario) => (
          <ScenarioCard key={scenario.id} scenario={scenario} />
        ))}
      </Section>
    </>
  );
});
