import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { GradientFill } from '@/components/GradientFill';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTransitionDuration } from '@/hooks/useTransitionDuration';
import { getChangeColor } from '@/text/change';
import { type BreakdownStep, listBreakdownSteps } from '@/text/raiseBreakdown';
import { type ColorName, colors, spacing, typography } from '@/theme';
import type { RaiseResult } from '@/types/raise';
import { type BreakdownBar, layOutRaiseBreakdown } from '@/utils/raiseBreakdownLayout';

const BARS_HEIGHT = 136;
const LABEL_GAP = 2;
const BAR_RADIUS = 6;
const INITIAL_WIDTH = 300;
const FADED_ALPHA = 'A6';

interface BarProps {
  bar: BreakdownBar;
  figure: string;
  color: ColorName;
  labelHeight: number;
}

function Bar({ bar, figure, color, labelHeight }: BarProps): ReactElement {
  const transitionDuration = useTransitionDuration();
  const { isNegative } = bar;
  const gradient = useMemo(() => {
    const [solid, faded] = [colors[color], colors[color] + FADED_ALPHA];
    return isNegative ? ([faded, solid] as const) : ([solid, faded] as const);
  }, [color, isNegative]);

  return (
    <Animated.View
      style={[
        styles.column,
        isNegative && styles.negativeColumn,
        {
          top: Math.min(bar.y, bar.labelY),
          height: bar.height + labelHeight,
          transitionProperty: ['top', 'height'],
          transitionDuration,
        },
      ]}
    >
      <FittedText variant="subheading" color={color} align="center" style={styles.figure}>
        {figure}
      </FittedText>
      <View
        style={[
          styles.bar,
          isNegative ? styles.negativeBar : styles.positiveBar,
          { width: bar.width },
        ]}
      >
        <GradientFill colors={gradient} />
      </View>
    </Animated.View>
  );
}

const StepLabel = memo(function StepLabel({
  label,
  caption,
}: Omit<BreakdownStep, 'change'>): ReactElement {
  return (
    <View style={styles.column}>
      <AppText variant="small" weight="medium" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
});

/** Shows what remains of the headline raise after inflation, and then for each hour. */
export function RaiseBreakdownChart({ result }: { result: RaiseResult }): ReactElement {
  const { formatPercentChange } = useFormatter();
  const { width, onLayout } = useLayoutWidth(INITIAL_WIDTH);
  const transitionDuration = useTransitionDuration();
  const fontScale = useFontScale('subheading');
  const labelHeight = typography.subheading.lineHeight * fontScale + LABEL_GAP;
  const height = BARS_HEIGHT + 2 * labelHeight;

  const steps = listBreakdownSteps(result);
  const changes = steps.map(({ change }) => change);
  const { bars, connectors, baselineY } = layOutRaiseBreakdown(changes, {
    width,
    height,
    labelHeight,
  });
  const description = steps
    .map(({ label, caption, change }) => `${label} ${formatPercentChange(change)} ${caption}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout} style={styles.chart}>
      <View style={[styles.row, { height }]}>
        <Svg
          width={width}
          height={height}
          fill="none"
          stroke={colors.textMuted}
          style={styles.connectors}
        >
          <Path d={connectors.map(({ linePath }) => linePath).join('')} strokeDasharray="3 3" />
          <Path d={connectors.map(({ arrowheadPath }) => arrowheadPath).join('')} />
        </Svg>
        {bars.map((bar, index) => (
          <Bar
            key={index}
            bar={bar}
            figure={formatPercentChange(bar.change)}
            color={index === 0 ? 'accent' : getChangeColor(bar.change)}
            labelHeight={labelHeight}
          />
        ))}
        <Animated.View
          style={[
            styles.baseline,
            { top: baselineY, transitionProperty: 'top', transitionDuration },
          ]}
        />
      </View>
      <View style={styles.row}>
        {steps.map(({ label, caption }) => (
          <StepLabel key={label} label={label} caption={caption} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.small },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  negativeColumn: { flexDirection: 'column-reverse' },
  figure: { marginVertical: LABEL_GAP / 2 },
  caption: { paddingHorizontal: spacing.extraSmall },
  connectors: { position: 'absolute' },
  bar: { flex: 1, overflow: 'hidden' },
  positiveBar: { borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS },
  negativeBar: { borderBottomLeftRadius: BAR_RADIUS, borderBottomRightRadius: BAR_RADIUS },
  baseline: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.borderInput },
});
