import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '@/theme';
import type { Confidence } from '@/types/estimate';

import { Badge } from './Badge';

const BAR_HEIGHTS = [5, 8, 11];

const LEVELS: Record<Confidence, { label: string; tone: Tone; filledBarCount: number }> = {
  low: { label: 'Low confidence', tone: 'warning', filledBarCount: 1 },
  medium: { label: 'Medium confidence', tone: 'info', filledBarCount: 2 },
  high: { label: 'High confidence', tone: 'positive', filledBarCount: 3 },
};

export function ConfidenceBadge({ confidence }: { confidence: Confidence }): ReactElement {
  const { label, tone, filledBarCount } = LEVELS[confidence];
  const backgroundColor = colors[tones[tone].foreground];

  return (
    <Badge label={label} tone={tone}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor },
              index >= filledBarCount && styles.emptyBar,
            ]}
          />
        ))}
      </View>
    </Badge>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginRight: 2 },
  bar: { width: 3, borderRadius: 1 },
  emptyBar: { opacity: 0.3 },
});
