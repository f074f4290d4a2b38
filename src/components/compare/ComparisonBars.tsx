import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { getBounds } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { useTransitionDuration } from '@/hooks/useTransitionDuration';
import { colors, spacing, type Tone, tones } from '@/theme';
import type { Estimate } from '@/types/estimate';
import { splitRangeText } from '@/utils/formatter';

const MAX_BAR_HEIGHT = 144;
const BAR_RADIUS = 7;

interface BarProps {
  color: string;
  solidHeight: number;
  totalHeight: number;
}

/** A range is solid up to its minimum and faint beyond it. */
function Bar({ color, solidHeight, totalHeight }: BarProps): ReactElement {
  const transition = {
    transitionProperty: 'height',
    transitionDuration: useTransitionDuration(),
  } as const;
  return (
    <Animated.View
      style={[styles.bar, transition, { height: totalHeight, backgroundColor: `${color}47` }]}
    >
      <Animated.View style={[transition, { height: solidHeight }]}>
        <LinearGradient colors={[color, `${color}8C`]} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </Animated.View>
  );
}

function TodayLine({ height }: { height: number }): ReactElement {
  return (
    <View style={[styles.todayLine, { bottom: height - 1 }]}>
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.textMuted} strokeDasharray="2 4" />
      </Svg>
    </View>
  );
}

export interface ComparisonBar {
  name: string;
  tone: Tone;
  value: Estimate;
  /** `value`, formatted. */
  text: string;
}

/** Upright bars from zero. A dotted line extends the height of the first. */
export function ComparisonBars({ bars: inputBars }: { bars: ComparisonBar[] }): ReactElement {
  const bars = inputBars.map((bar) => ({
    ...bar,
    ...getBounds(bar.value),
    color: tones[bar.tone].foreground,
  }));
  const scale = MAX_BAR_HEIGHT / Math.max(...bars.map(({ max }) => max));
  const todayHeight = (bars[0]?.max ?? 0) * scale;
  const values = bars.map(({ name, text }) => `${name}: ${text}.`);

  return (
    <View accessible role="img" aria-label={['Life-Hour.', ...values].join(' ')}>
      <View style={styles.plot}>
        {bars.map(({ color, text, min, max }) => (
          <View key={color} style={styles.column}>
            {splitRangeText(text).map((line, _, lines) => (
              <FittedText
                key={line}
                variant={lines.length > 1 ? 'button' : 'heading'}
                align="center"
              >
                {line}
              </FittedText>
            ))}
            {/* The figure of a shorter bar stays above the line, which would otherwise cross it. */}
            <View style={[styles.barSlot, { minHeight: todayHeight }]}>
              <Bar color={colors[color]} solidHeight={min * scale} totalHeight={max * scale} />
            </View>
          </View>
        ))}
        <TodayLine height={todayHeight} />
      </View>
      <View style={styles.names}>
        {bars.map(({ name, color }) => (
          <AppText
            key={color}
            variant="caption"
            weight="semibold"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.column}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderInput,
  },
  column: { flex: 1 },
  barSlot: { alignItems: 'center', justifyContent: 'flex-end', marginTop: 6 },
  bar: {
    justifyContent: 'flex-end',
    width: 58,
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
    overflow: 'hidden',
  },
  todayLine: { position: 'absolute', left: 0, right: 0 },
  names: { flexDirection: 'row', gap: spacing.small, marginTop: spacing.small },
});
