import { splitEmphasis } from '@/text/emphasis';

/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | Markup | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function renderHtml(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? ''));
  return { source: parts.join('') };
}

export function renderEmphasis(markedText: string): Markup[] {
  return splitEmphasis(markedText).map(({ text, isStrong }) =>
    isStrong ? renderHtml`<strong>${text}</strong>` : renderHtml`${text}`,
  );
}
