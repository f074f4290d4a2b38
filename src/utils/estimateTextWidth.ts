// Upper bounds of glyph widths in Inter SemiBold with tabular digits, in multiples of the font size.
const SEPARATOR_WIDTH = 0.3;
const DIGIT_WIDTH = 0.66;
const LOWERCASE_WIDTH = 0.6;
const OTHER_GLYPH_WIDTH = 0.9;
const WIDE_GLYPH_WIDTH = 1.05;

function getGlyphWidth(character: string): number {
  if (/[\s.,:'’]/.test(character)) return SEPARATOR_WIDTH;
  if (/[\d+−$€£¥]/.test(character)) return DIGIT_WIDTH;
  if (/[%MWmw₩→]/.test(character)) return WIDE_GLYPH_WIDTH;
  return /[a-z]/.test(character) ? LOWERCASE_WIDTH : OTHER_GLYPH_WIDTH;
}

/** Estimates the width of a one-line figure, in points. The estimate errs on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + getGlyphWidth(character), 0) * fontSize;
}
