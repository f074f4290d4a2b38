import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { getMaxFontScale } from '@/hooks/useFontScale';
import { type ColorName, colors, fonts, type TextVariant, typography } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: TextStyle['textAlign'];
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
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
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

const styles = StyleSheet.create({
  ...typography,
  figure: { fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.semibold, color: colors.textPrimary },
});
