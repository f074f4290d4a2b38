interface TextSegment {
  text: string;
  isStrong: boolean;
}

/** Splits app-authored text in which double asterisks enclose the emphasized parts. */
export function splitEmphasis(markedText: string): TextSegment[] {
  return markedText.split('**').map((text, index) => ({ text, isStrong: index % 2 === 1 }));
}
