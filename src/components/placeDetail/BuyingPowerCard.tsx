import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { isRange } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { colors, type Tone, typography } from '@/theme';
import type { Estimate } from '@/types/estimate';
import type { Place } from '@/types/place';
import { NO_RESULT } from '@/utils/formatter';
import { roundEstimate } from '@/utils/rounding';

function IndexText({ value }: { value: Estimate }): ReactNode {
  const { formatNumber } = useFormatter();
  const rounded = roundEstimate(value, 0);
  if (!isRange(rounded)) return formatNumber(rounded);

  return (
    <>
      {formatNumber(rounded.min)}
      <Text style={styles.separator}> to </Text>
      {formatNumber(rounded.max)}
    </>
  );
}

interface BuyingPowerCardProps {
  place: Place;
  /** Null while an assumption is missing or invalid. */
  buyingPower: Estimate | null;
  tone?: Tone;
  /** A badge beside the figure. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function BuyingPowerCard({
  place,
  buyingPower,
  tone,
  accessory,
  children,
}: BuyingPowerCardProps): ReactElement {
  return (
    <Card tone={tone}>
      <View style={styles.headline}>
        <SplitRow>
          <AppText role="heading" variant="overline" color={place.profile ? 'positive' : 'warning'}>
            {place.profile ? 'Your Buying Power here' : 'Buying Power range'}
          </AppText>
          {!place.profile && <UnverifiedBadge />}
        </SplitRow>
        <SplitRow>
          <AppText
            isFigure
            variant="display"
            color={buyingPower === null ? 'textMuted' : 'textPrimary'}
            style={styles.figure}
          >
            {buyingPower === null ? NO_RESULT : <IndexText value={buyingPower} />}
          </AppText>
          {accessory}
        </SplitRow>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  separator: { fontSize: typography.title.fontSize, letterSpacing: 0, color: colors.textMuted },
  figure: { maxWidth: '100%' },
});
