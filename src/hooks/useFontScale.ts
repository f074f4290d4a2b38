import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/theme';

const MAX_FONT_SCALE = 2;

/** Large styles grow less than body text, as they do in both platforms' own type scales. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE;
}

/** Returns the system text scale as it applies to text of `variant`. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
}
