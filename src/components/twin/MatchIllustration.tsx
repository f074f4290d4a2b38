import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { DialIcon } from '@/components/artwork/DialIcon';
import { colors, spacing } from '@/theme';

type MatchScene = 'matched' | 'waiting' | 'idle' | 'disconnected';

type DialAppearance = Omit<ComponentProps<typeof DialIcon>, 'size'>;

const MUTED_DIALS: [DialAppearance, DialAppearance] = [
  { color: 'muted' },
  { color: 'muted', isOutline: true },
];

const DIALS_BY_SCENE: Record<MatchScene, [DialAppearance, DialAppearance]> = {
  matched: [{ color: 'gold' }, { color: 'violet', isMirrored: true }],
  waiting: [{ color: 'gold' }, { color: 'violet', isOutline: true }],
  idle: MUTED_DIALS,
  disconnected: MUTED_DIALS,
};

/** A dial's diameter as a fraction of the window width. */
const DIAL_FRACTIONS = { regular: 0.29, compact: 0.215 };
const MAX_WINDOW_WIDTH = 430;
const DOT_POSITIONS = [14, 22, 30, 38];

function LinkDots({ scene }: { scene: MatchScene }): ReactElement[] {
  return DOT_POSITIONS.map((position, index) => {
    const memberColor = index < DOT_POSITIONS.length / 2 ? colors.accent : colors.model;
    return (
      <Circle
        key={position}
        cx={position}
        cy={10}
        r={2}
        fill={scene === 'idle' ? colors.dialTrack : memberColor}
        opacity={scene === 'matched' ? 1 : 1 - index / DOT_POSITIONS.length}
      />
    );
  });
}

interface MatchIllustrationProps {
  scene: MatchScene;
  size?: keyof typeof DIAL_FRACTIONS;
}

/** The user's dial beside the twin's, which stays an outline until there is a match. */
export function MatchIllustration({
  scene,
  size = 'regular',
}: MatchIllustrationProps): ReactElement {
  const windowWidth = Math.min(useWindowDimensions().width, MAX_WINDOW_WIDTH);
  const dialSize = Math.round(windowWidth * DIAL_FRACTIONS[size]);
  const [userDial, twinDial] = DIALS_BY_SCENE[scene];

  return (
    <View aria-hidden style={[styles.row, size === 'regular' && styles.padded]}>
      <DialIcon size={dialSize} {...userDial} />
      <Svg width={dialSize * 0.45} height={20} viewBox="0 0 52 20">
        {scene === 'disconnected' ? (
          <Path
            d="M8 10H17M35 10H44M20 17L26 3M26 17L32 3"
            stroke={colors.warning}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ) : (
          <LinkDots scene={scene} />
        )}
      </Svg>
      <DialIcon size={dialSize} {...twinDial} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  padded: { paddingVertical: spacing.extraSmall },
});
