import { colors } from '@/theme';
import type { TermHighlight } from '@/types/formula';

const HIGHLIGHT_COLORS = { first: colors.accent, second: colors.info };

export function getHighlightColor(highlight: TermHighlight | undefined): string {
  return highlight ? HIGHLIGHT_COLORS[highlight] : colors.textPrimary;
}
