import { estimateTextWidth } from '@/utils/estimateTextWidth';

// Android prints with JavaScript disabled, so text cannot be measured in the page. These functions
// choose a font size from upper bounds of glyph widths, in multiples of the font size.

export const LINE_HEIGHT_RATIO = 1.35;
const FONT_SIZE_STEP = 0.25;
const MIN_FONT_SIZE = 6;

function getMaxGlyphWidth(character: string): number {
  if (/[\s.,:;!'’ijlI]/.test(character)) return 0.32;
  if (/[frt]/.test(character)) return 0.42;
  if (/[mwMW@%]/.test(character)) return 1.05;
  if (/[a-z\dà-åç-ÿ]/.test(character)) return 0.66;
  if (/[ -~]/.test(character)) return 0.78;
  // Emoji are wider than the one-em square of CJK glyphs.
  return /\p{Extended_Pictographic}/u.test(character) ? 1.4 : 1.05;
}

/** Counts lines as a browser wraps them: between words, and inside a word longer than a line. */
function countWrappedLines(paragraph: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(' ')) {
    const glyphWidths = [...word].map(getMaxGlyphWidth);
    const wordWidth = glyphWidths.reduce((total, width) => total + width, 0);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) usedWidth = lineWidth;
    for (const glyphWidth of glyphWidths) {
      const isLineFull = usedWidth + glyphWidth > lineWidth;
      if (isLineFull) lineCount += 1;
      usedWidth = (isLineFull ? 0 : usedWidth) + glyphWidth;
    }
    usedWidth += getMaxGlyphWidth(' ');
  }
  return lineCount;
}

/** Returns an upper bound of the height of `paragraphs`. All lengths are in CSS pixels. */
function estimateTextHeight(paragraphs: string[], width: number, fontSize: number): number {
  const lineCount = paragraphs.reduce(
    (total, paragraph) => total + countWrappedLines(paragraph, width / fontSize),
    0,
  );
  return lineCount * fontSize * LINE_HEIGHT_RATIO;
}

/** Returns the largest font size, up to `maxFontSize`, at which `paragraphs` fit into `box`. */
export function fitFontSize(
  paragraphs: string[],
  box: { width: number; height: number },
  maxFontSize: number,
): number {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
    if (estimateTextHeight(paragraphs, box.width, fontSize) <= box.height) return fontSize;
  }
  return MIN_FONT_SIZE;
}

/** Returns the largest font size, up to `maxFontSize`, at which `figure` fits on one line. */
export function fitFigureSize(figure: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, width / estimateTextWidth(figure, 1));
}
