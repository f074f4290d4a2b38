import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { AppText } from '@/components/AppText';
import { Card, CardInset } from '@/components/Card';
import { RaiseBreakdownChart } from '@/components/charts/RaiseBreakdownChart';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Footnote } from '@/components/Footnote';
import { MetricRow } from '@/components/MetricRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useImmediateAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { listRaiseAssumptions, RAISE_OMISSIONS } from '@/text/raiseAssumptions';
import { describeRaiseVerdict, explainRaiseResult, listPayChanges } from '@/text/raiseResult';
import { spacing } from '@/theme';
import type { RaiseTerms } from '@/types/decision';

import { LifeHourChangeCard } from './LifeHourChangeCard';

interface RaiseResultCardsProps {
  terms: RaiseTerms;
  currency: string;
}

export function RaiseResultCards({ terms, currency }: RaiseResultCardsProps): ReactElement {
  const formatter = useFormatter();
  const result = calculateRaiseResult(createRaiseInput(terms));
  const verdict = describeRaiseVerdict(result);
  useImmediateAnnouncement(
    `${verdict}. Real Raise ${formatter.formatPercentChange(result.realRaise)}.`,
  );

  return (
    <>
      <Card>
        <View style={styles.verdict}>
          <AppText role="heading" variant="heading">
            {verdict}
          </AppText>
          <EmphasizedText variant="bodyCompact">
            {explainRaiseResult(result, formatter)}
          </EmphasizedText>
        </View>
        <RaiseBreakdownChart result={result} />
        <CardInset style={styles.payChanges}>
          <RowGroup>
            {listPayChanges(terms, result, currency, formatter).map((payChange) => (
              <MetricRow key={payChange.label} {...payChange} />
            ))}
          </RowGroup>
        </CardInset>
      </Card>
      <LifeHourChangeCard result={result} currency={currency} />
      <Section title="Assumptions">
        <RowGroup>
          {listRaiseAssumptions(terms, formatter).map((assumption) => (
            <MetricRow key={assumption.label} {...assumption} />
          ))}
        </RowGroup>
        <Footnote align="left">{RAISE_OMISSIONS}</Footnote>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.extraSmall },
  payChanges: { paddingVertical: 0 },
});
