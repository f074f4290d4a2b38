import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBounds } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { BarRow } from '@/components/charts/BarRow';
import { RangeBar } from '@/components/charts/RangeBar';
import { Footnote } from '@/components/Footnote';
import { MetricRow } from '@/components/MetricRow';
import { ChangeBadge } from '@/components/place/ChangeBadge';
import { Divider } from '@/components/RowGroup';
import { useFormatter } from '@/hooks/useFormatter';
import { describeBuyingPowerChange, describeTaxBasis } from '@/text/destination';
import { spacing } from '@/theme';
import type { DestinationResult } from '@/types/destination';
import type { Estimate } from '@/types/estimate';
import type { Place } from '@/types/place';
import { NO_RESULT } from '@/utils/formatter';

import { BuyingPowerCard } from './BuyingPowerCard';

interface DestinationCardProps {
  place: Place;
  homeBuyingPower: Estimate;
  /** Null while an assumption is missing or invalid. */
  result: DestinationResult | null;
}

export function ProfiledBuyingPower({
  place,
  homePlace,
  homeBuyingPower,
  result,
}: DestinationCardProps & { homePlace: Place }): ReactElement {
  const formatter = useFormatter();
  const buyingPower = result?.buyingPower ?? null;
  const maxValue = Math.max(getBounds(buyingPower ?? 0).max, getBounds(homeBuyingPower).max);

  return (
    <BuyingPowerCard
      place={place}
      buyingPower={buyingPower}
      tone="positive"
      accessory={
        result && (
          <ChangeBadge
            change={result.buyingPowerChange}
            label={describeBuyingPowerChange(result.buyingPowerChange, formatter)}
          />
        )
      }
    >
      <BarRow
        label={place.name}
        valueLabel={buyingPower === null ? NO_RESULT : formatter.formatNumber(buyingPower)}
        value={buyingPower ?? 0}
        maxValue={maxValue}
        tone="positive"
      />
      <BarRow
        label={`${homePlace.name}, your home`}
        valueLabel={formatter.formatNumber(homeBuyingPower)}
        value={homeBuyingPower}
        maxValue={maxValue}
      />
      <Footnote align="left">
        {result ? describeTaxBasis(result.taxRate, formatter) : 'Enter a tax rate below to see it.'}
      </Footnote>
    </BuyingPowerCard>
  );
}

export function AssumedBuyingPower({
  place,
  homeBuyingPower,
  result,
}: DestinationCardProps): ReactElement {
  const formatter = useFormatter();
  const buyingPower = result?.buyingPower ?? null;

  return (
    <BuyingPowerCard place={place} buyingPower={buyingPower}>
      <AppText variant="small" color="textSecondary" style={styles.caption}>
        {result
          ? describeTaxBasis(result.taxRate, formatter)
          : 'Your range appears when the assumptions above are complete.'}
      </AppText>
      <RangeBar label={place.name} value={buyingPower} homeValue={homeBuyingPower} />
      {result && result.buyingPowerAfterRent !== null && (
        <View style={styles.lastRow}>
          <Divider />
          <MetricRow
            label="After rent"
            value={formatter.formatNumber(result.buyingPowerAfterRent)}
          />
        </View>
      )}
    </BuyingPowerCard>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -spacing.small },
  lastRow: { marginBottom: -spacing.cardPadding },
});
