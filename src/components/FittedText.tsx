import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  children: string;
  /** Styles the box that the text must fit. Inside a row, give it a `flex` or a `width`. */
  style?: StyleProp<ViewStyle>;
}

/**
 * A one-line figure that shrinks to its box. It sets the size itself because
 * `adjustsFontSizeToFit` is unreliable for text that has a `lineHeight`.
 */
export const FittedText = memo(function FittedText({
  children,
  variant = 'body',
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { width, onLayout } = useLayoutWidth(Infinity);
  const fontScale = useFontScale(variant);
  const { fontSize, lineHeight, letterSpacing } = { letterSpacing: 0, ...typography[variant] };
  // Whole points, because a text renderer caches its glyphs for each distinct size.
  const fittedFontSize = Math.min(
    fontSize * fontScale,
    Math.max(1, Math.floor(width / estimateTextWidth(children, 1))),
  );

  return (
    <View style={[styles.box, style]} onLayout={onLayout}>
      <AppText
        isFigure
        {...textProps}
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: fittedFontSize,
          lineHeight: lineHeight * fontScale,
          letterSpacing: (letterSpacing * fittedFontSize) / fontSize,
        }}
      >
        {children}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', justifyContent: 'center' },
});
