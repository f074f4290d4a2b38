import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTransitionDuration } from '@/hooks/useTransitionDuration';
import { colors, radii } from '@/theme';

import { RowContent, type RowContentProps, rowStyles } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const transitionDuration = useTransitionDuration();

  return (
    <Touchable
      role="switch"
      label={content.label}
      accessibilityHint={content.caption}
      aria-checked={isOn}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            isOn && styles.activeThumb,
            {
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderButton },
  activeTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: 0.5 },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  activeThumb: { backgroundColor: colors.surface },
});
