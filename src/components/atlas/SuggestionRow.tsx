import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, sizes, spacing, typography } from '@/theme';

interface SuggestionRowProps {
  onPress: () => void;
  children: ReactNode;
}

/**
 * One pressable text, so that a keystroke updates one native view for each row. It has no
 * `aria-label`: iOS exposes a text twice to VoiceOver when its label differs from its content.
 */
export function SuggestionRow({ onPress, children }: SuggestionRowProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AppText
      suppressHighlighting
      role="button"
      color="textMuted"
      align="left"
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.row, isPressed && styles.pressed]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: (sizes.control - typography.body.lineHeight) / 2,
    paddingHorizontal: spacing.cardPadding,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    // The surrounding card then clips the line of the last row.
    marginBottom: -1,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
});
