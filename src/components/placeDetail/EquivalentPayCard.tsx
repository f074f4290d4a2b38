import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRange } from '@/calculations/estimate';
import { AmountFigure } from '@/components/AmountFigure';
import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { describeEquivalentPay } from '@/text/destination';
import { spacing } from '@/theme';
import type { Estimate } from '@/types/estimate';
import type { JobTerms } from '@/types/job';
import { NO_RESULT } from '@/utils/formatter';

interface EquivalentPayCardProps {
  /** Null while an assumption is missing or invalid. */
  equivalentPay: Estimate | null;
  currency: string;
  /** Today's job, whose pay period the caption uses. */
  job: JobTerms;
  children?: ReactNode;
}

export function EquivalentPayCard({
  equivalentPay,
  currency,
  job,
  children,
}: EquivalentPayCardProps): ReactElement {
  const formatter = useFormatter();

  return (
    <Card tone="accent">
      <View style={styles.text}>
        <SplitRow style={styles.titleRow}>
          <AppText role="heading" variant="overline" color="accent">
            Equivalent pay
          </AppText>
          {equivalentPay !== null && isRange(equivalentPay) && <UnverifiedBadge />}
        </SplitRow>
        <AmountFigure>
          {equivalentPay === null ? NO_RESULT : formatter.formatWholeMoney(equivalentPay, currency)}
        </AmountFigure>
        <AppText variant="small" color="textSecondary">
          {describeEquivalentPay(equivalentPay, job, currency, formatter)}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.extraSmall },
  // The height of a badge, so that the field below stays in place when the badge appears.
  titleRow: { minHeight: 25 },
});
