import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

const MIN_REGULAR_HEIGHT = 700;

/** True when a conversation and its open composer do not fit on the screen together. */
export function useIsHeightCompact(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isLargeText;
}
