import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DialIcon } from '@/components/artwork/DialIcon';
import { Card, CardInset } from '@/components/Card';
import { EmphasizedText } from '@/components/EmphasizedText';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { rowStyles } from '@/components/RowContent';
import { RowGroup } from '@/components/RowGroup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ThresholdText } from '@/text/kit/threshold';
import { spacing } from '@/theme';

/** A longer amount needs the whole width of the card. */
const MAX_AMOUNT_LENGTH_WITH_DIAL = 10;

function DetailRow({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={rowStyles.row}>
      <Icon icon={icon} color="accent" size={18} />
      <EmphasizedText variant="small" style={rowStyles.text}>
        {text}
      </EmphasizedText>
    </View>
  );
}

export function ThresholdCard({ threshold }: { threshold: ThresholdText }): ReactElement {
  const { amount, unit, summary, afterInflation, timeAlternatives } = threshold;
  useAnnouncement(`Your threshold is ${amount} ${unit}.`);

  return (
    <Card tone="accent">
      <View style={styles.header}>
        <View accessible style={styles.figure}>
          <AppText variant="overline" color="accent">
            Your threshold
          </AppText>
          <FittedText variant="display">{amount}</FittedText>
          <AppText variant="caption" color="textMuted">
            {unit}
          </AppText>
        </View>
        {amount.length <= MAX_AMOUNT_LENGTH_WITH_DIAL && <DialIcon size={68} />}
      </View>
      <EmphasizedText style={styles.summary}>{summary}</EmphasizedText>
      <CardInset style={styles.details}>
        <RowGroup>
          {timeAlternatives !== null && <DetailRow icon={Clock} text={timeAlternatives} />}
          <DetailRow icon={Tag} text={afterInflation} />
        </RowGroup>
      </CardInset>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingTop: spacing.extraSmall,
    paddingHorizontal: spacing.extraSmall,
  },
  figure: { flex: 1, gap: 2 },
  summary: { paddingHorizontal: spacing.extraSmall },
  details: { paddingVertical: 2 },
});
