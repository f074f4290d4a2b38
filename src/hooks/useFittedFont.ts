import type { TextProps, TextStyle } from 'react-native';

import { type TextVariant, typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { useFontScale } from './useFontScale';
import { useLayoutWidth } from './useLayoutWidth';

interface FittedFont {
  /** Includes the system text scale, so the text must set `allowFontScaling={false}`. */
  fontStyle: TextStyle;
  onLayout: TextProps['onLayout'];
}

/**
 * Sizes one line of `text` to the width of the view that receives `onLayout`. It replaces
 * `adjustsFontSizeToFit`, which is unreliable for text that has a `lineHeight`.
 */
export function useFittedFont(text: string, variant: TextVariant): FittedFont {
  const { width, onLayout } = useLayoutWidth(Infinity);
  const fontScale = useFontScale(variant);
  const { fontSize, lineHeight, letterSpacing } = { letterSpacing: 0, ...typography[variant] };
  // Whole points, because a text renderer caches its glyphs for each distinct size.
  const fittedFontSize = Math.min(
    fontSize * fontScale,
    Math.max(1, Math.floor(width / estimateTextWidth(text, 1))),
  );
  const fontStyle = {
    fontSize: fittedFontSize,
    lineHeight: lineHeight * fontScale,
    letterSpacing: (letterSpacing * fittedFontSize) / fontSize,
  };
  return { fontStyle, onLayout };
}
