import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getMaxFontScale } from '@/hooks/useFontScale';
import { type ColorName, colors, fonts, type TextVariant, typography } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that figures line up and do not shift as they change. */
  isFigure?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isFigure = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles[variant],
        colorStyles[color],
        align && styles[align],
        weight && styles[weight],
        isFigure && styles.figure,
        style,
      ]}
    />
  );
}

/** Emphasizes part of a sentence, at the size of the surrounding AppText. */
export function StrongText({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.strong}>{children}</Text>;
}

// Constant objects, which the renderer compares by reference instead of by property.
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semibold: { fontFamily: fonts.semibold },
  figure: { fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.semibold, color: colors.textPrimary },
});
