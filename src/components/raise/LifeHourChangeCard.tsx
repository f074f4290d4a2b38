import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { MetricStrip } from '@/components/MetricStrip';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { getChangeColor, getChangeDirection } from '@/text/change';
import { DIRECTION_TONES } from '@/text/estimateDirection';
import { spacing, type Tone, tones } from '@/theme';
import type { RaiseResult } from '@/types/raise';

/** The card is tinted only when the change has the same direction before and after inflation. */
function getTone({ lifeHourChange, realLifeHourChange }: RaiseResult): Tone {
  const direction = getChangeDirection(lifeHourChange);
  return direction === getChangeDirection(realLifeHourChange)
    ? DIRECTION_TONES[direction]
    : 'neutral';
}

interface LifeHourChangeCardProps {
  result: RaiseResult;
  currency: string;
}

export function LifeHourChangeCard({ result, currency }: LifeHourChangeCardProps): ReactElement {
  const { formatMoney, formatPercentChange, formatHoursChange } = useFormatter();
  const { lifeHourChange, realLifeHourChange } = result;
  const before = formatMoney(result.lifeHourBefore, currency);
  const after = formatMoney(result.lifeHourAfter, currency);
  const tone = getTone(result);

  return (
    <Card tone={tone}>
      <SplitRow>
        <AppText role="heading" variant="overline" color={tones[tone].foreground}>
          Life-Hour
        </AppText>
        <AppText variant="caption" color="textMuted">
          Take-home per hour of work and travel
        </AppText>
      </SplitRow>
      <View
        accessible
        role="summary"
        aria-label={`Life-Hour: ${before} today, ${after} with the raise`}
        style={styles.figures}
      >
        <FittedText variant="title" color="textSecondary" align="center" style={styles.figure}>
          {before}
        </FittedText>
        <Icon icon={ArrowRight} color="textMuted" />
        <FittedText variant="title" align="center" style={styles.figure}>
          {after}
        </FittedText>
      </View>
      <MetricStrip
        metrics={[
          {
            label: 'Change',
            value: formatPercentChange(lifeHourChange),
            color: getChangeColor(lifeHourChange),
          },
          {
            label: 'After inflation',
            value: formatPercentChange(realLifeHourChange),
            color: getChangeColor(realLifeHourChange),
          },
          { label: 'Time a year', value: formatHoursChange(result.annualHoursChange) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  figure: { flex: 1 },
});
