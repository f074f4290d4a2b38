import { typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';
import { splitRangeText } from '@/utils/formatter';

/** Returns the column width that `figures` need at the smallest font size of the app. */
export function estimateMinColumnWidth(figures: string[], fontScale: number): number {
  const fontSize = typography.overline.fontSize * fontScale;
  return Math.max(
    ...figures.flatMap(splitRangeText).map((line) => estimateTextWidth(line, fontSize)),
  );
}
