import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmblemDial } from '@/components/artwork/EmblemDial';
import { HeroScene } from '@/components/artwork/HeroScene';
import { FittedText } from '@/components/FittedText';
import { RowGroup } from '@/components/RowGroup';
import { SplitRow } from '@/components/SplitRow';
import type { ShareCardText } from '@/text/shareCard';
import { colors, radii, sizes, spacing, tones } from '@/theme';

interface ShareCardProps extends ShareCardText {
  /** The view to capture. It is opaque and square-cornered, so the image suits any background. */
  imageRef: Ref<View>;
}

export function ShareCard({
  headline,
  caption,
  metrics,
  footnote,
  imageRef,
}: ShareCardProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View ref={imageRef} collapsable={false} style={styles.image}>
        <HeroScene lighting="dusk" skyHeight={226} waterHeight={34}>
          <EmblemDial isLit scale={0.57} />
        </HeroScene>
        <AppText variant="wordmark" color="accent" allowFontScaling={false} style={styles.wordmark}>
          Wagedial
        </AppText>
        <View accessible style={styles.text}>
          <View>
            <FittedText isFigure={false} variant="display" align="center">
              {headline}
            </FittedText>
            <AppText variant="bodyCompact" color="textSecondary" align="center">
              {caption}
            </AppText>
          </View>
          <View style={styles.metrics}>
            <RowGroup>
              {metrics.map(({ label, value }) => (
                <SplitRow key={label} style={styles.metric}>
                  <AppText variant="small" color="textSecondary">
                    {label}
                  </AppText>
                  <AppText variant="bodyCompact" weight="semibold" color="accent">
                    {value}
                  </AppText>
                </SplitRow>
              ))}
            </RowGroup>
          </View>
          <AppText variant="caption" color="textMuted" align="center">
            {footnote}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: sizes.border,
    borderColor: tones.accent.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  image: { backgroundColor: colors.background },
  wordmark: { position: 'absolute', top: spacing.cardGap, fontSize: 19, alignSelf: 'center' },
  text: { gap: spacing.medium, padding: spacing.cardPadding, paddingTop: 0 },
  metrics: {
    paddingHorizontal: spacing.cardGap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  metric: { paddingVertical: spacing.small },
});
