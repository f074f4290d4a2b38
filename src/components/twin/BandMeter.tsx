import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INCOME_BAND_COUNT } from '@/calculations/incomeBand';
import { AppText } from '@/components/AppText';
import { useFontScale } from '@/hooks/useFontScale';
import type { Member } from '@/services/api/twinTypes';
import { formatIncomeBand } from '@/text/twin/journey';
import { colors, spacing } from '@/theme';

import { MEMBER_TINTS } from './memberTints';

const BANDS = Array.from({ length: INCOME_BAND_COUNT }, (_, index) => index + 1);

// Fixed column widths keep the segments of two meters aligned.
const NAME_WIDTH = 36;
const VALUE_WIDTH = 58;

interface BandMeterProps {
  member: Member;
  incomeBand: number;
}

export function BandMeter({ member, incomeBand }: BandMeterProps): ReactElement {
  const fontScale = useFontScale('small');
  const tint = MEMBER_TINTS[member];
  const name = member === 'you' ? 'You' : 'Twin';
  const value = formatIncomeBand(incomeBand);

  return (
    <View accessible role="img" aria-label={`${name}: income band ${value}`} style={styles.row}>
      <AppText
        variant="small"
        weight="medium"
        color={tint}
        style={{ minWidth: NAME_WIDTH * fontScale }}
      >
        {name}
      </AppText>
      <View style={styles.segments}>
        {BANDS.map((band) => (
          <View
            key={band}
            style={[
              styles.segment,
              band <= incomeBand && { backgroundColor: colors[tint] },
              band < incomeBand && styles.lowerSegment,
            ]}
          />
        ))}
      </View>
      <AppText
        isFigure
        variant="small"
        weight="semibold"
        align="right"
        style={{ minWidth: VALUE_WIDTH * fontScale }}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.extraSmall },
  segments: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 12, borderRadius: 4, backgroundColor: colors.border },
  lowerSegment: { opacity: 0.42 },
});
