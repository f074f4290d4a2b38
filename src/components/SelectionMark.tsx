import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'square' | 'circle';
  isSelected: boolean;
}

export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="textOnAccent" size={16} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.textMuted,
  },
  square: { borderRadius: 7 },
  circle: { borderRadius: radii.pill },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
