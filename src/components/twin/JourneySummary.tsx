import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { MetricStrip } from '@/components/MetricStrip';
import type { CareerStage, JourneyBand } from '@/services/api/twinTypes';
import { CAREER_STAGE_TEXT, formatIncomeBand } from '@/text/twin/journey';
import { NO_RESULT } from '@/utils/formatter';

interface JourneySummaryProps extends Omit<JourneyBand, 'careerStage'> {
  /** Null until the user chooses one. */
  careerStage: CareerStage | null;
}

export function JourneySummary({
  incomeBand,
  region,
  careerStage,
}: JourneySummaryProps): ReactElement {
  return (
    <Card style={styles.card}>
      <MetricStrip
        metrics={[
          { label: 'Income band', value: formatIncomeBand(incomeBand) },
          { label: 'Region', value: region, isWrapped: true },
          {
            label: 'Career stage',
            value: careerStage ? CAREER_STAGE_TEXT[careerStage].label : NO_RESULT,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
