import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRange } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { ModelBadge } from '@/components/Badge';
import { Card, CardInset } from '@/components/Card';
import { IncomeLensChart } from '@/components/charts/IncomeLensChart';
import { FormulaButton } from '@/components/formula/FormulaButton';
import { Icon } from '@/components/Icon';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import {
  describeMedianMultiple,
  formatMiddleHalf,
  getLensHeadline,
  roundModelledPay,
} from '@/text/incomeLens';
import { sizes, spacing } from '@/theme';
import type { IncomeOverview } from '@/types/incomeOverview';

function PayRow({ label, pay }: { label: string; pay: string }): ReactElement {
  return (
    <SplitRow accessible style={styles.payRow}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText isFigure variant="small" weight="semibold">
        {pay}
      </AppText>
    </SplitRow>
  );
}

interface IncomeLensCardProps {
  overview: IncomeOverview;
  onExplain: () => void;
}

export function IncomeLensCard({ overview, onExplain }: IncomeLensCardProps): ReactElement {
  const formatter = useFormatter();
  const isStacked = useIsLargeText();
  const { home, localPercentile, incomeLens } = overview;
  const isUnverified = isRange(localPercentile);

  return (
    <Card tone="model">
      <SplitRow>
        <AppText role="heading" variant="subheading">
          Income Lens
        </AppText>
        <ModelBadge />
      </SplitRow>
      <View style={[styles.summary, !isStacked && styles.summaryRow]}>
        <IncomeLensChart percentile={localPercentile} />
        <View accessible style={styles.summaryText}>
          <AppText weight="semibold">{getLensHeadline(localPercentile)}</AppText>
          <AppText variant="small" color="textSecondary">
            {describeMedianMultiple(overview, formatter)}
          </AppText>
        </View>
      </View>
      <CardInset>
        <PayRow
          label={isUnverified ? 'Middle half is within' : 'Middle half earns'}
          pay={formatMiddleHalf(incomeLens, home.place.country.currency, formatter)}
        />
      </CardInset>
      <CardInset style={styles.otherPlaces}>
        <AppText variant="overline" color="model">
          Yearly pay at this position
        </AppText>
        {incomeLens.otherPlaces.map(({ place, income }) => (
          <PayRow
            key={place.id}
            label={place.name}
            pay={formatter.formatWholeMoney(roundModelledPay(income), place.country.currency)}
          />
        ))}
      </CardInset>
      <FormulaButton
        label="Income Lens: a statistical profile, never a real person"
        onPress={onExplain}
        style={styles.footer}
      >
        <AppText variant="caption" color="textMuted" style={styles.footerText}>
          A statistical profile, never a real person.
          {isUnverified && '\nNo verified data for your home.'}
        </AppText>
        <Icon icon={Info} color="model" size={18} />
      </FormulaButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.cardPadding },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flexShrink: 1, gap: spacing.extraSmall },
  otherPlaces: { gap: spacing.small },
  payRow: { rowGap: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.small,
  },
  footerText: { flex: 1 },
});
