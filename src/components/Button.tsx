import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type HapticEffect } from '@/services/haptics';
import { type ColorName, colors, gradients, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  text: 'accent',
  destructive: 'textOnAccent',
  destructiveOutline: 'negative',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  haptic?: HapticEffect;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  haptic,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const contentColor = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      haptic={haptic}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && <GradientFill colors={gradients.button} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={contentColor} />}
      <AppText variant="button" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const outline = {
  borderWidth: sizes.border,
  borderColor: colors.borderButton,
  backgroundColor: colors.surface,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.control,
    padding: spacing.small,
    // Android clips all content of a rounded view whose `borderWidth` changes to undefined.
    borderWidth: 0,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: outline,
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.medium },
  destructive: { backgroundColor: colors.negative },
  destructiveOutline: outline,
  disabled: { borderWidth: 0, backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
});
