import type { ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { colors, fonts } from '@/theme';

import { RING_RADIUS, RING_WIDTH } from './dayArcs';
import { DayRing } from './DayRing';
import { DialFace } from './DialFace';
import { DIAL_COLORS, DIAL_PALETTES } from './palettes';
import { SunEmblem } from './SunEmblem';

const NUMERAL_ANGLES = { VIII: -60, X: -30, XII: 0, II: 30, IV: 60 };

interface EmblemDialProps {
  isLit: boolean;
  scale: number;
  hasNumerals?: boolean;
}

/** The large dial as a decoration. Its ring is fixed and shows nothing about the user. */
export function EmblemDial({ isLit, scale, hasNumerals = false }: EmblemDialProps): ReactElement {
  return (
    <DialFace isLit={isLit} scale={scale}>
      {isLit ? (
        <DayRing workHours={8} commuteHours={0.5} />
      ) : (
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={DIAL_COLORS.unlitRing}
          strokeWidth={RING_WIDTH}
        />
      )}
      <G transform="scale(0.92)">
        <SunEmblem
          palette={isLit ? DIAL_PALETTES.gold : DIAL_PALETTES.unlit}
          weight="fine"
          needleAngle={isLit ? 30 : 0}
          rayRadius={hasNumerals ? 71 : 92}
        />
      </G>
      {hasNumerals &&
        Object.entries(NUMERAL_ANGLES).map(([numeral, angle]) => (
          <G key={numeral} transform={`rotate(${angle})`}>
            <Text
              y={-76}
              textAnchor="middle"
              fontFamily={fonts.wordmark}
              fontSize={12}
              fill={colors.accent}
            >
              {numeral}
            </Text>
          </G>
        ))}
    </DialFace>
  );
}
