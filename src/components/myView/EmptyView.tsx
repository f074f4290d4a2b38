import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DIAL_CANVAS_SIZE } from '@/components/artwork/DialFace';
import { EmblemDial } from '@/components/artwork/EmblemDial';
import { HeroScene } from '@/components/artwork/HeroScene';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { InfoCallout } from '@/components/InfoCallout';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';

/** The height of the header, water, card, footnote and tab bar, at the default text size. */
const RESERVED_HEIGHT = 478;
const MIN_SKY_HEIGHT = 160;
const WATER_HEIGHT = 46;
const MIN_FREE_HEIGHT_WITH_CALLOUT = 120;

/** My View before an income is saved. The scene shrinks so that the button needs no scrolling. */
export function EmptyView(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const skyHeight = Math.min(Math.max(freeHeight, MIN_SKY_HEIGHT), DIAL_CANVAS_SIZE);

  return (
    <Screen
      contentStyle={styles.content}
      hero={
        <HeroScene lighting="night" skyHeight={skyHeight} waterHeight={WATER_HEIGHT}>
          <EmblemDial isLit={false} scale={skyHeight / DIAL_CANVAS_SIZE} />
        </HeroScene>
      }
    >
      <EmptyState
        tone="accent"
        title="Add your income to begin."
        message="A rough figure is enough to light the dial."
      >
        {freeHeight >= MIN_FREE_HEIGHT_WITH_CALLOUT && (
          <InfoCallout
            title="Why it matters"
            message="A salary leaves out the time it takes to earn it. Your dial counts that time in."
          />
        )}
        <Button label="Add income" icon={Plus} onPress={() => navigation.navigate('Income')} />
      </EmptyState>
      <Footnote icon={LockKeyhole}>Kept on this phone only.</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.cardPadding },
});
