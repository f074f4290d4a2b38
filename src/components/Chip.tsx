import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, onPress, style }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="small"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'textOnAccent' : 'textSecondary'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.cardPadding,
    borderWidth: 1,
    borderColor: colors.borderButton,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
