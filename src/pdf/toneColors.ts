import { colors } from '@/theme';

/** The colours that replace the screen's tones on white paper. */
export const PDF_TONE_COLORS = {
  accent: colors.pdfAccent,
  positive: colors.pdfPositive,
  negative: colors.pdfNegative,
  neutral: colors.pdfText,
};
