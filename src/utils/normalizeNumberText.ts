/** The code point of the digit zero in each numbering system that phone keyboards produce. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

const ASCII_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Text direction marks
  [/[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, ''],
  // Marks that only ever group digits, including the Arabic thousands separator
  [/[\s'’‘`´\u066C]+/g, ' '],
  // Full-width and Arabic marks
  [/[．。\u066B]/g, '.'],
  [/[，、\u060C]/g, ','],
  [/[％\u066A]/g, '%'],
  [/[−–—－]/g, '-'],
  [/＋/g, '+'],
];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint < zero + 10);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Converts digits, marks and signs to ASCII. A mark that can only group digits becomes a space. */
export function normalizeNumberText(text: string): string {
  let normalizedText = [...text].map(convertToAsciiDigit).join('');
  for (const [pattern, replacement] of ASCII_REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.trim();
}
