import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';

import { type Lighting, SCENE_PALETTES } from './palettes';
import { Scene } from './Scene';

const CARRIAGE_OFFSETS = [-31, -10, 11];

function Train(): ReactElement {
  const { buildings, glow } = SCENE_PALETTES.dusk;
  return (
    <G>
      {CARRIAGE_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} -19)`}>
          <Rect width={20} height={6.4} rx={2} fill={buildings[2]} />
          <Path d="M3 2.8h15" stroke={glow} strokeWidth={2} strokeDasharray="2.4 1.5" />
        </G>
      ))}
    </G>
  );
}

interface HeroSceneProps {
  lighting: Lighting;
  skyHeight: number;
  waterHeight: number;
  /** A view that covers the scene, behind the dial. */
  overlay?: ReactNode;
  /** A dial. Its canvas, which includes the glow, stands on the waterline. */
  children?: ReactNode;
}

/** The tall scene with a dial above the bridge. */
export function HeroScene({ overlay, children, ...sceneProps }: HeroSceneProps): ReactElement {
  return (
    <View style={styles.scene}>
      <Scene {...sceneProps}>{sceneProps.lighting === 'dusk' && <Train />}</Scene>
      {overlay}
      <View style={[styles.dial, { bottom: sceneProps.waterHeight }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  dial: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
