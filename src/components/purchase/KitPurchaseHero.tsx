import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DialIcon } from '@/components/artwork/DialIcon';
import { Card, CardInset } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

interface KitPurchaseHeroProps {
  decisionName: string;
  decisionSummary: string;
}

export function KitPurchaseHero({
  decisionName,
  decisionSummary,
}: KitPurchaseHeroProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.dial}>
        <DialIcon size={102} />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" align="center">
          One kit, one decision
        </AppText>
        <AppText color="textSecondary" align="center">
          Your numbers, ready for the conversation.
        </AppText>
      </View>
      <CardInset accessible style={styles.decision}>
        <View style={styles.decisionText}>
          <AppText variant="overline" color="accent">
            This kit is for
          </AppText>
          <AppText variant="subheading">{decisionName}</AppText>
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.6}>
            {decisionSummary}
          </AppText>
        </View>
        {!isLargeText && <Icon icon={Link2} color="accent" />}
      </CardInset>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardPadding },
  dial: { alignItems: 'center', paddingTop: 10 },
  heading: { gap: spacing.extraSmall },
  decision: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  decisionText: { flex: 1, gap: 2 },
});
