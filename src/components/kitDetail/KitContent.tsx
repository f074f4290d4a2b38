import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/Columns';
import { Footnote } from '@/components/Footnote';
import { OpenRoomButton } from '@/components/twin/OpenRoomButton';
import { useFormatter } from '@/hooks/useFormatter';
import { ESTIMATE_DISCLAIMER } from '@/text/disclaimer';
import { selectEvidenceQuestions } from '@/text/kit/evidenceQuestions';
import { writeFirstPlan } from '@/text/kit/firstPlan';
import { createKitContext } from '@/text/kit/kitContext';
import { spacing } from '@/theme';
import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { Kit } from '@/types/kit';

import { EvidenceQuestions } from './EvidenceQuestions';
import { ExportPdfButton } from './ExportPdfButton';
import { KitFigures } from './KitFigures';
import { PlanEditor } from './PlanEditor';

interface KitContentProps {
  decision: RaiseDecision;
  terms: RaiseTerms;
  kit: Kit;
}

export function KitContent({ decision, terms, kit }: KitContentProps): ReactElement {
  const formatter = useFormatter();
  const context = useMemo(
    () => createKitContext(decision, terms, formatter),
    [decision, terms, formatter],
  );

  return (
    <>
      <KitFigures decisionId={decision.id} context={context} />
      <EvidenceQuestions kit={kit} questions={selectEvidenceQuestions(context.facts, kit.notes)} />
      <PlanEditor kit={kit} plan={kit.plan ?? writeFirstPlan(context)} />
      <View style={styles.actions}>
        <Columns>
          <ExportPdfButton decisionName={decision.name} kit={kit} context={context} />
          <OpenRoomButton kit={kit} />
        </Columns>
        <Footnote>
          The PDF shows your amounts. A room never does.{'\n'}
          {ESTIMATE_DISCLAIMER}
        </Footnote>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.medium, marginTop: spacing.small },
});
