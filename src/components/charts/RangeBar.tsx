import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { getBounds } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useTransitionDuration } from '@/hooks/useTransitionDuration';
import { colors, radii, spacing } from '@/theme';
import type { Estimate } from '@/types/estimate';

const AXIS_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_MAX = 10;
const TICK_COUNT = 21;
const MAJOR_TICK_INTERVAL = 10;
const MARKER_SIZE = 12;
const CAP_WIDTH = 3;

/** Returns the smallest round number that is at least `value`. */
function getAxisMax(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, MIN_AXIS_MAX)));
  return magnitude * (AXIS_MULTIPLES.find((multiple) => multiple * magnitude >= value) ?? 10);
}

interface SpanProps {
  value: Estimate;
  axisMax: number;
  children: ReactElement;
}

/** Stretches its child over the part of the track that `value` covers. */
function Span({ value, axisMax, children }: SpanProps): ReactElement {
  const transitionDuration = useTransitionDuration();
  const { min, max } = getBounds(value);
  return (
    <Animated.View
      style={[
        styles.span,
        {
          left: `${(100 * min) / axisMax}%`,
          width: `${(100 * (max - min)) / axisMax}%`,
          transitionProperty: ['left', 'width'],
          transitionDuration,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

function LegendEntry({
  label,
  swatchStyle,
}: {
  label: string;
  swatchStyle: ViewStyle;
}): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <View style={swatchStyle} />
      <AppText variant="caption" weight="medium" color="textSecondary" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

interface RangeBarProps {
  label: string;
  /** Null draws only `homeValue`. */
  value: Estimate | null;
  homeValue: Estimate;
}

/** A place's range and the home value on one axis that starts at zero. */
export function RangeBar({ label, value, homeValue }: RangeBarProps): ReactElement {
  const { formatNumber } = useFormatter();
  const axisMax = getAxisMax(Math.max(getBounds(value ?? 0).max, getBounds(homeValue).max));
  const homeLabel = `Home ${formatNumber(homeValue)}`;
  const description = value === null ? homeLabel : `${label} ${formatNumber(value)}, ${homeLabel}`;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <SplitRow style={styles.legend}>
        <LegendEntry label={homeLabel} swatchStyle={styles.homeSwatch} />
        {value !== null && <LegendEntry label={label} swatchStyle={styles.rangeSwatch} />}
      </SplitRow>
      <View style={styles.track}>
        {value !== null && (
          <Span value={value} axisMax={axisMax}>
            <View style={styles.caps}>
              <View style={styles.range} />
            </View>
          </Span>
        )}
        <Span value={homeValue} axisMax={axisMax}>
          <View style={styles.homeMarker} />
        </Span>
      </View>
      <View style={styles.axis}>
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <View
            key={index}
            style={[styles.tick, index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {(['left', 'center', 'right'] as const).map((align, index) => (
          <AppText
            key={align}
            variant="caption"
            color="textMuted"
            align={align}
            maxFontSizeMultiplier={1.2}
            style={styles.axisLabel}
          >
            {formatNumber((axisMax * index) / 2)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.extraSmall },
  legend: { justifyContent: 'flex-start', columnGap: spacing.cardPadding },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  homeSwatch: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  rangeSwatch: { width: 14, height: 8, borderRadius: 2, backgroundColor: colors.warning },
  track: {
    height: 10,
    marginVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  span: { position: 'absolute', height: '100%', justifyContent: 'center' },
  caps: {
    height: 22,
    justifyContent: 'center',
    marginHorizontal: -CAP_WIDTH,
    borderLeftWidth: CAP_WIDTH,
    borderRightWidth: CAP_WIDTH,
    borderColor: colors.warning,
  },
  range: { height: 10, backgroundColor: colors.warning, opacity: 0.75 },
  homeMarker: {
    height: MARKER_SIZE,
    marginHorizontal: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { width: 1, height: 4, backgroundColor: colors.borderInput },
  majorTick: { height: 8 },
  axisLabel: { flex: 1 },
});
