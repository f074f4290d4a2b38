import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LegendDot } from '@/components/charts/LegendDot';
import { Divider } from '@/components/RowGroup';
import { SplitRow } from '@/components/SplitRow';
import type { JourneyBand, Member } from '@/services/api/twinTypes';
import { CAREER_STAGE_TEXT } from '@/text/twin/journey';
import { colors, spacing } from '@/theme';

import { BandMeter } from './BandMeter';
import { MEMBER_TINTS } from './memberTints';

export type Journeys = Record<Member, JourneyBand>;

function MemberValue({ member, value }: { member: Member; value: string }): ReactElement {
  return (
    <View style={styles.value}>
      <LegendDot color={colors[MEMBER_TINTS[member]]} />
      <AppText variant="small" weight="medium">
        {value}
      </AppText>
    </View>
  );
}

function JourneyRow({ label, you, twin }: Record<'label' | Member, string>): ReactElement {
  return (
    <SplitRow accessible aria-label={`${label}. You: ${you}. Twin: ${twin}.`}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <SplitRow style={styles.values}>
        <MemberValue member="you" value={you} />
        <MemberValue member="twin" value={twin} />
      </SplitRow>
    </SplitRow>
  );
}

interface JourneyComparisonProps {
  title: string;
  journeys: Journeys;
}

export function JourneyComparison({
  title,
  journeys: { you, twin },
}: JourneyComparisonProps): ReactElement {
  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Income band
        </AppText>
      </SplitRow>
      <View style={styles.meters}>
        <BandMeter member="you" incomeBand={you.incomeBand} />
        <BandMeter member="twin" incomeBand={twin.incomeBand} />
      </View>
      <Divider />
      <JourneyRow label="Region" you={you.region} twin={twin.region} />
      <Divider />
      <JourneyRow
        label="Career stage"
        you={CAREER_STAGE_TEXT[you.careerStage].label}
        twin={CAREER_STAGE_TEXT[twin.careerStage].label}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  meters: { gap: spacing.small },
  values: { maxWidth: '100%', columnGap: spacing.small },
  // The longest region fits in `minWidth`, which aligns the columns of both rows.
  value: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 105 },
});
