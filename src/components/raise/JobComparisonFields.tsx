import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { Footnote } from '@/components/Footnote';
import { getCurrency } from '@/data/currencies';
import { useAnnualTotal } from '@/hooks/useJobFields';
import { GROSS_PAY_HINT } from '@/text/pay';
import { spacing } from '@/theme';

import { DayRows } from './DayRows';
import { ComparisonContext, JobRow } from './JobRow';
import { NumberRow, TimeRow } from './NumberRow';
import { PayPeriodButton } from './PayPeriodButton';
import { RaisePresets } from './RaisePresets';

/** The narrowest screen, at the default text size, that fits a heading beside two steppers. */
const MIN_THREE_COLUMN_WIDTH = 356;
/** From this many units per US dollar, ordinary pay has too many digits for a third of the width. */
const LONG_AMOUNT_RATE = 1000;

function AnnualTotals({ currency }: { currency: string }): ReactElement | null {
  const totals = [useAnnualTotal('currentJob', currency), useAnnualTotal('newJob', currency)];
  if (totals.every((total) => total === null)) return null;

  return (
    <JobRow>
      {totals.map((total, index) => (
        <FittedText key={index} variant="caption" color="textMuted">
          {total === null ? '' : `${total} a year`}
        </FittedText>
      ))}
    </JobRow>
  );
}

interface JobComparisonFieldsProps {
  currency: string;
  isTodayLocked: boolean;
}

/** The table of today's job beside the job with the raise. */
export function JobComparisonFields({
  currency,
  isTodayLocked,
}: JobComparisonFieldsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width < MIN_THREE_COLUMN_WIDTH * Math.max(fontScale, 1) ||
    getCurrency(currency).unitsPerUsd >= LONG_AMOUNT_RATE;
  const layout = useMemo(() => ({ isStacked, isTodayLocked }), [isStacked, isTodayLocked]);

  return (
    <ComparisonContext value={layout}>
      <Footnote align="left">Pay before tax. {GROSS_PAY_HINT}</Footnote>
      <View style={styles.table}>
        <JobRow>
          <AppText aria-hidden variant="overline" color="textMuted">
            Today
          </AppText>
          <AppText aria-hidden variant="overline" color="accent">
            With raise
          </AppText>
        </JobRow>
        <NumberRow
          path="pay.amount"
          label="Income"
          heading={<PayPeriodButton />}
          currency={currency}
        />
        <AnnualTotals currency={currency} />
        <RaisePresets currency={currency} />
        <TimeRow
          path="weeklyHours"
          label="Hours"
          caption="a week"
          accessibilityLabel="Weekly hours"
        />
        <TimeRow
          path="commuteMinDaily"
          label="Commute"
          caption="min, round trip"
          accessibilityLabel="Commute minutes"
        />
        <DayRows />
      </View>
    </ComparisonContext>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.small },
});
