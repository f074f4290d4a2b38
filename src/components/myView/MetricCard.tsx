import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TickMeter } from '@/components/charts/TickMeter';
import { FittedText } from '@/components/FittedText';
import { FormulaButton } from '@/components/formula/FormulaButton';
import { Icon } from '@/components/Icon';
import { spacing, type Tone, tones } from '@/theme';
import type { NumberRange } from '@/types/estimate';

/** A longer prefix and figure need the icon's space, as does any figure on a narrower window. */
const MAX_CHARACTER_COUNT_WITH_ICON = 7;
const MIN_WINDOW_WIDTH_WITH_ICON = 375;

interface MetricCardProps {
  title: string;
  tone: Tone;
  icon: LucideIcon;
  prefix?: string;
  figure: string;
  caption: string;
  meterBounds: NumberRange;
  meterMax: number;
  onPress: () => void;
}

export function MetricCard({
  title,
  tone,
  icon,
  prefix = '',
  figure,
  caption,
  meterBounds,
  meterMax,
  onPress,
}: MetricCardProps): ReactElement {
  const { foreground } = tones[tone];
  const label = `${title}: ${[prefix, figure, caption].join(' ').trim()}`;
  const characterCount = prefix.length + figure.length;
  const isPrefixWrapped = prefix.includes(' ');
  const hasIcon =
    useWindowDimensions().width >= MIN_WINDOW_WIDTH_WITH_ICON &&
    characterCount <= MAX_CHARACTER_COUNT_WITH_ICON;

  return (
    <FormulaButton label={label} onPress={onPress} style={styles.button}>
      <Card tone={tone} style={styles.card}>
        <AppText variant="small" weight="medium" color={foreground}>
          {title}
        </AppText>
        <View style={styles.figureRow}>
          {prefix !== '' && (
            <AppText
              variant={isPrefixWrapped ? 'caption' : 'body'}
              weight="semibold"
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
              style={!isPrefixWrapped && styles.baseline}
            >
              {prefix.replace(' ', '\n')}
            </AppText>
          )}
          <FittedText variant="title" style={[styles.figure, styles.baseline]}>
            {figure}
          </FittedText>
          {hasIcon && <Icon icon={icon} color={foreground} size={18} />}
        </View>
        <View style={styles.meter}>
          <TickMeter bounds={meterBounds} max={meterMax} color={foreground} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Card>
    </FormulaButton>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, padding: spacing.cardGap },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  baseline: { alignSelf: 'baseline' },

  figure: { flex: 1 },
  meter: { marginBottom: spacing.extraSmall },
});
