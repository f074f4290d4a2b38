import { type ReactElement, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { isRange } from '@/calculations/estimate';
import { getPositionBounds } from '@/calculations/positionPrecision';
import { AppText } from '@/components/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTransitionDuration } from '@/hooks/useTransitionDuration';
import { formatPosition } from '@/text/position';
import { colors, radii, spacing } from '@/theme';
import type { Estimate } from '@/types/estimate';

import {
  buildAreaPath,
  buildLinePath,
  type CurvePoint,
  findCurvePoint,
  sampleCurve,
} from './curveGeometry';

const INITIAL_WIDTH = 240;
const CURVE_HEIGHT = 112;
/** Space around the plot for a marker's halo. */
const MARGIN = 10;
const MEDIAN_LABEL_WIDTH = 60;
/** With the median further left than this, its label would touch "Lower". */
const MIN_MEDIAN_X_FOR_LOWER_LABEL = 58;

function CurveMarker({ point: { x, y } }: { point: CurvePoint }): ReactElement {
  return (
    <G>
      <Path d={`M${x} 0V${y}`} stroke={colors.accent} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={MARGIN} fill={colors.accent} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={5} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}

function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
      {children}
    </AppText>
  );
}

interface DistributionCurveProps {
  /** From 0 to 100. */
  percentile: Estimate;
  incomeSpread: number;
  /** Completes the accessibility label: "worldwide" or "in Tokyo". */
  scope: string;
}

export function DistributionCurve({
  percentile,
  incomeSpread,
  scope,
}: DistributionCurveProps): ReactElement {
  const gradientId = useId();
  const position = formatPosition(percentile, useFormatter());
  const transitionDuration = useTransitionDuration();
  const { width, onLayout } = useLayoutWidth(INITIAL_WIDTH);
  const { width: pillWidth, onLayout: onPillLayout } = useLayoutWidth();

  const plotWidth = width - 2 * MARGIN;
  const points = useMemo(
    () => sampleCurve(incomeSpread, plotWidth, CURVE_HEIGHT),
    [incomeSpread, plotWidth],
  );
  const median = findCurvePoint(points, 50);
  const start = findCurvePoint(points, getPositionBounds(percentile).min);
  const end = findCurvePoint(points, getPositionBounds(percentile).max);
  const middle = points.find(({ x }) => x >= (start.x + end.x) / 2) ?? end;
  const pillLeft = Math.max(0, Math.min(MARGIN + middle.x - pillWidth / 2, width - pillWidth));

  return (
    <View
      accessible
      role="img"
      aria-label={`Curve of modelled incomes ${scope}. You: ${position}.`}
      onLayout={onLayout}
    >
      <Animated.View
        onLayout={onPillLayout}
        style={[
          styles.pill,
          {
            transform: [{ translateX: pillLeft }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      >
        <AppText
          variant="caption"
          weight="semibold"
          color="textOnAccent"
          maxFontSizeMultiplier={1.3}
        >
          You · {position}
        </AppText>
      </Animated.View>
      <Svg width="100%" height={CURVE_HEIGHT + 2 * MARGIN}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={-CURVE_HEIGHT}
            x2={0}
            y2={0}
          >
            <Stop offset={0} stopColor={colors.info} stopOpacity={0.45} />
            <Stop offset={1} stopColor={colors.info} stopOpacity={0.08} />
          </LinearGradient>
        </Defs>
        <G transform={`translate(${MARGIN} ${MARGIN + CURVE_HEIGHT})`}>
          <Path d={buildAreaPath(points, 0, start.x)} fill={`url(#${gradientId})`} />
          <Path d={buildAreaPath(points, start.x, end.x)} fill={colors.accent} fillOpacity={0.2} />
          <Path d={`M0 0H${plotWidth}`} stroke={colors.borderButton} />
          <Path
            d={`M0 2H${plotWidth}`}
            stroke={colors.borderButton}
            strokeWidth={4}
            strokeDasharray="1 5.5"
          />
          <Path d={`M${median.x} 0V${median.y}`} stroke={colors.textMuted} strokeDasharray="2 3" />
          <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            <Path d={buildLinePath(points, end.x, plotWidth)} stroke={colors.borderInput} />
            <Path d={buildLinePath(points, 0, start.x)} stroke={colors.info} />
            <Path d={buildLinePath(points, start.x, end.x)} stroke={colors.accent} />
          </G>
          <Path
            d={`M${middle.x} ${middle.y}V${-CURVE_HEIGHT - MARGIN}`}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          <CurveMarker point={start} />
          {isRange(percentile) && <CurveMarker point={end} />}
        </G>
      </Svg>
      <View style={styles.axis}>
        <AxisLabel>{median.x >= MIN_MEDIAN_X_FOR_LOWER_LABEL ? 'Lower' : ''}</AxisLabel>
        <View style={[styles.medianLabel, { left: MARGIN + median.x - MEDIAN_LABEL_WIDTH / 2 }]}>
          <AxisLabel>Median</AxisLabel>
        </View>
        <AxisLabel>Higher income</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.extraSmall,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.iconTile,
    backgroundColor: colors.accent,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  medianLabel: { position: 'absolute', width: MEDIAN_LABEL_WIDTH },
});
