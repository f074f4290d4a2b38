import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type CompleteDecision, measureBaseline, measureDecision } from '@/calculations/comparison';
import { isRange } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ConfidenceBadge } from '@/components/ConfidenceBadge';
import { ToolCards } from '@/components/decide/ToolCards';
import { Footnote } from '@/components/Footnote';
import { Section } from '@/components/Section';
import { SplitRow } from '@/components/SplitRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import {
  describeOtherHomeRaises,
  listComparisonNotes,
  listComparisonRows,
} from '@/text/comparison';
import { ESTIMATE_DISCLAIMER } from '@/text/disclaimer';
import type { Baseline } from '@/types/baseline';

import { type ComparisonColumn, getDecisionTone } from './comparisonColumn';
import { ComparisonTable } from './ComparisonTable';
import { DecisionPickers } from './DecisionPickers';
import { LifeHourChart } from './LifeHourChart';

const COMPARED_DECISION_COUNT = 2;

/** Returns the decisions of `selectedIds`, and fills any remaining column from the others. */
function selectDecisions(decisions: CompleteDecision[], selectedIds: string[]): CompleteDecision[] {
  return [
    ...selectedIds.flatMap((selectedId) => decisions.filter(({ id }) => id === selectedId)),
    ...decisions.filter(({ id }) => !selectedIds.includes(id)),
  ].slice(0, COMPARED_DECISION_COUNT);
}

interface ComparisonProps {
  baseline: Baseline;
  /** At least one. The first two are compared until the user chooses others. */
  decisions: CompleteDecision[];
}

export function Comparison({ baseline, decisions }: ComparisonProps): ReactElement {
  const formatter = useFormatter();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedDecisions = selectDecisions(decisions, selectedIds);
  const today: ComparisonColumn = {
    name: 'Today',
    tone: 'neutral',
    job: measureBaseline(baseline),
  };
  const columns = [
    today,
    ...selectedDecisions.map((decision, index) => ({
      name: decision.name,
      tone: getDecisionTone(index),
      job: measureDecision(decision, baseline),
    })),
  ];
  const jobs = columns.map(({ job }) => job);
  const otherHomeNotice = describeOtherHomeRaises(selectedDecisions, baseline);
  useAnnouncement(
    `Comparing today with ${selectedDecisions.map(({ name }) => name).join(' and ')}.`,
  );

  return (
    <>
      <AppText role="heading" variant="overline" color="accent">
        Today, compared with
      </AppText>
      <DecisionPickers
        decisions={decisions}
        selectedDecisions={selectedDecisions}
        onChange={setSelectedIds}
      />
      {otherHomeNotice && <Banner tone="warning" icon={MapPin} {...otherHomeNotice} />}
      <Card>
        <View>
          <AppText role="heading" variant="subheading">
            Life-Hour
          </AppText>
          <AppText variant="small" color="textSecondary">
            Take-home for each hour of work and commute
          </AppText>
        </View>
        <LifeHourChart columns={columns} currency={baseline.currency} />
        {jobs.some(({ lifeHour }) => lifeHour !== null && isRange(lifeHour)) && (
          <SplitRow>
            <UnverifiedBadge />
            <ConfidenceBadge confidence="low" />
          </SplitRow>
        )}
      </Card>
      <ComparisonTable
        columns={columns}
        rows={listComparisonRows(jobs, baseline.currency, formatter)}
      />
      <Footnote align="left">{listComparisonNotes(jobs, formatter).join(' ')}</Footnote>
      <Banner
        tone="info"
        icon={Info}
        title="Money and time only"
        message="Team, growth and stability are not in these figures. Only you can weigh those."
      />
      {decisions.length < COMPARED_DECISION_COUNT && (
        <Section title="Add a second decision">
          <ToolCards />
        </Section>
      )}
      <Footnote>{ESTIMATE_DISCLAIMER}</Footnote>
    </>
  );
}
