import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DIAL_CANVAS_SIZE } from '@/components/artwork/DialFace';
import { EmblemDial } from '@/components/artwork/EmblemDial';
import { HeroScene } from '@/components/artwork/HeroScene';
import { Wordmark } from '@/components/Wordmark';
import { durations } from '@/theme';

/** The height of the text and button below the scene, at the default text size. */
const CONTENT_HEIGHT = 318;
const MIN_SCENE_HEIGHT = 220;
const MAX_SCENE_HEIGHT = 520;
const WORDMARK_HEIGHT = 38;
// Fractions of the scene's height below the status bar.
const WATER_FRACTION = 0.14;
const TOP_MARGIN_FRACTION = 0.035;

const dialRise = FadeInDown.duration(durations.dialReveal).easing(Easing.bezier(0, 0, 0.58, 1));

/** The dusk scene, sized to the height that the Welcome text leaves. */
export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT * fontScale;
  const sceneHeight = Math.min(Math.max(freeHeight, MIN_SCENE_HEIGHT), MAX_SCENE_HEIGHT);
  const waterHeight = Math.round(sceneHeight * WATER_FRACTION);
  const topMargin = sceneHeight * TOP_MARGIN_FRACTION;
  const dialHeight = sceneHeight - waterHeight - topMargin - WORDMARK_HEIGHT;

  return (
    <View>
      <HeroScene
        lighting="dusk"
        skyHeight={insets.top + sceneHeight - waterHeight}
        waterHeight={waterHeight}
      >
        <Animated.View entering={dialRise}>
          <EmblemDial isLit hasNumerals scale={dialHeight / DIAL_CANVAS_SIZE} />
        </Animated.View>
      </HeroScene>
      <View style={[styles.wordmark, { top: insets.top + topMargin }]}>
        <Wordmark fontSize={30} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { position: 'absolute', alignSelf: 'center' },
});
