import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { getBounds, isRange } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { SplitRow } from '@/components/SplitRow';
import { useTransitionDuration } from '@/hooks/useTransitionDuration';
import { colors, radii, spacing, type Tone, tones } from '@/theme';
import type { Estimate } from '@/types/estimate';

/** Hexadecimal alpha suffixes for the start and the end of a bar's gradient. */
const SOLID_ALPHAS = ['99', 'FF'] as const;
const FAINT_ALPHAS = ['59', '59'] as const;

interface BarProps {
  fraction: number;
  color: string;
  alphas: readonly [string, string];
}

function Bar({ fraction, color, alphas }: BarProps): ReactElement {
  const transitionDuration = useTransitionDuration();
  return (
    <Animated.View
      style={[
        styles.bar,
        { width: `${fraction * 100}%`, transitionProperty: 'width', transitionDuration },
      ]}
    >
      <GradientFill colors={[color + alphas[0], color + alphas[1]]} />
    </Animated.View>
  );
}

interface BarRowProps {
  label: string;
  valueLabel: string;
  value: Estimate;
  /** The value that fills the track. */
  maxValue: number;
  tone?: Tone;
}

/** A labelled bar that starts at zero. A range is solid up to its minimum and faint beyond it. */
export const BarRow = memo(function BarRow({
  label,
  valueLabel,
  value,
  maxValue,
  tone = 'neutral',
}: BarRowProps): ReactElement {
  const { min, max } = getBounds(value);
  const color = colors[tones[tone].foreground];

  return (
    <View accessible role="img" aria-label={`${label}: ${valueLabel}`} style={styles.row}>
      <SplitRow>
        <AppText variant="small" color="textSecondary">
          {label}
        </AppText>
        <AppText isFigure variant="small" weight="semibold">
          {valueLabel}
        </AppText>
      </SplitRow>
      <View style={styles.track}>
        {isRange(value) && <Bar fraction={max / maxValue} color={color} alphas={FAINT_ALPHAS} />}
        <Bar fraction={min / maxValue} color={color} alphas={SOLID_ALPHAS} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6 },
  track: { height: spacing.small, borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { position: 'absolute', height: '100%', borderRadius: radii.pill, overflow: 'hidden' },
});
