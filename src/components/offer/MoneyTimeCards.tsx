import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRange } from '@/calculations/estimate';
import { AmountFigure } from '@/components/AmountFigure';
import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { type ChangeDirection, getChangeDirection } from '@/text/change';
import { DIRECTION_TONES, getEstimateDirection } from '@/text/estimateDirection';
import { spacing, type Tone, tones } from '@/theme';
import type { OfferResult } from '@/types/offer';

const TIME_TONES: Record<ChangeDirection, Tone> = {
  increase: 'warning',
  decrease: 'positive',
  unchanged: 'neutral',
};

interface ChangeTitleProps {
  icon: LucideIcon;
  title: string;
  tone: Tone;
  isUnverified?: boolean;
}

const ChangeTitle = memo(function ChangeTitle({
  icon,
  title,
  tone,
  isUnverified = false,
}: ChangeTitleProps): ReactElement {
  const color = tones[tone].foreground;
  return (
    <SplitRow>
      <View style={styles.title}>
        <Icon icon={icon} color={color} size={16} />
        <AppText variant="small" weight="semibold" color={color}>
          {title}
        </AppText>
      </View>
      {isUnverified && <UnverifiedBadge />}
    </SplitRow>
  );
});

const ChangeCard = memo(function ChangeCard({
  value,
  caption,
  ...titleProps
}: ChangeTitleProps & { value: string; caption: string }): ReactElement {
  return (
    <Card accessible tone={titleProps.tone} style={styles.card}>
      <ChangeTitle {...titleProps} />
      <AmountFigure>{value}</AmountFigure>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
});

export function MoneyTimeCards({
  result,
  currency,
}: {
  result: OfferResult;
  currency: string;
}): ReactElement {
  const formatter = useFormatter();
  const { moneyChange, annualHoursChange, relativePrice } = result;
  // A range is twice as long as a single amount, so it needs the full width.
  const Layout = isRange(moneyChange) ? Fragment : Columns;

  return (
    <Layout>
      <ChangeCard
        icon={Wallet}
        title="Money"
        tone={DIRECTION_TONES[getEstimateDirection(moneyChange, 0)]}
        isUnverified={isRange(moneyChange)}
        value={formatter.formatMoneyChange(moneyChange, currency)}
        caption={relativePrice === 1 ? 'take-home a year' : 'take-home a year, at home prices'}
      />
      <ChangeCard
        icon={Hourglass}
        title="Time"
        tone={TIME_TONES[getChangeDirection(annualHoursChange, 0)]}
        value={formatter.formatHoursChange(annualHoursChange)}
        caption="work and travel a year"
      />
    </Layout>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.extraSmall, padding: spacing.cardGap },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
