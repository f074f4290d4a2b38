import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

import { type DayHours, DEGREES_PER_HOUR } from './dayArcs';
import { DayRing } from './DayRing';
import { DIAL_FACE_RADIUS, DialFace } from './DialFace';
import { buildTicksPath, listAngles } from './dialGeometry';

const FACE_SIZE = DIAL_FACE_RADIUS * 2;
/** Hour marks beyond this angle would touch the figure. */
const MAX_HOUR_MARK_ANGLE = 60;

interface DayDialProps extends DayHours {
  progress: SharedValue<number>;
  /** Views that fill the face. They carry the dial's accessibility label. */
  children: ReactNode;
}

/** One workday on a 24-hour dial. */
export function DayDial({ children, ...ringProps }: DayDialProps): ReactElement {
  const workEndAngle = (ringProps.workHours * DEGREES_PER_HOUR) / 2;
  const hourAngles = listAngles(DEGREES_PER_HOUR, Math.min(workEndAngle, MAX_HOUR_MARK_ANGLE));

  return (
    <View style={styles.dial}>
      <DialFace isLit>
        <Path
          d={buildTicksPath(hourAngles, 82, 89)}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeLinecap="round"
        />
        <Path d="M0 -90L-4.5 -68L0 -64Z" fill={colors.accentBright} />
        <Path d="M0 -90L4.5 -68L0 -64Z" fill={colors.accentDeep} />
      </DialFace>
      {/* The ring has its own canvas, so that an animation frame redraws nothing else. */}
      <View aria-hidden style={styles.face}>
        <Svg
          width={FACE_SIZE}
          height={FACE_SIZE}
          viewBox={`${-DIAL_FACE_RADIUS} ${-DIAL_FACE_RADIUS} ${FACE_SIZE} ${FACE_SIZE}`}
        >
          <DayRing {...ringProps} />
        </Svg>
      </View>
      <View style={styles.face}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  face: { position: 'absolute', width: FACE_SIZE, height: FACE_SIZE },
});
