import { useWindowDimensions } from 'react-native';

/** From this system text scale, two columns of text no longer fit on a phone. */
const LARGE_FONT_SCALE = 1.35;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
