import { formatCount } from '@/text/count';
import type { Kit } from '@/types/kit';

// These three limits are what page two of the PDF holds. Longer text is still saved.
export const MAX_NOTE_LENGTH = 200;
export const MAX_PLAN_LENGTH = 800;
export const MAX_PLAN_LINE_COUNT = 10;
/** Android cannot read a stored document above 2 MB, so one paste must not be able to reach that. */
const MAX_STORED_LENGTH = 10_000;

export function isStorableText(text: string): boolean {
  return text.length <= MAX_STORED_LENGTH;
}

/** Returns the non-blank lines of `plan`. */
export function listPlanSteps(plan: string): string[] {
  return plan
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function describeExcess(excessCount: number, unit: string): string | undefined {
  if (excessCount <= 0) return undefined;
  return `Saved, but ${formatCount(excessCount, unit)} too long for the PDF.`;
}

function getLengthError(text: string, maxLength: number): string | undefined {
  if (!isStorableText(text)) return `Too long to save. Shorten it to ${maxLength} characters.`;
  return describeExcess([...text.trim()].length - maxLength, 'character');
}

export function getNoteError(note: string): string | undefined {
  return getLengthError(note, MAX_NOTE_LENGTH);
}

export function getPlanError(plan: string): string | undefined {
  return (
    getLengthError(plan, MAX_PLAN_LENGTH) ??
    describeExcess(listPlanSteps(plan).length - MAX_PLAN_LINE_COUNT, 'line')
  );
}

/** Returns the reason why the text of `kit` does not fit the PDF, if there is one. */
export function getExportError({ plan, notes }: Kit): string | undefined {
  if (plan !== null && getPlanError(plan)) return 'Your plan is too long for the PDF';
  if (Object.values(notes).some(getNoteError)) return 'A note is too long for the PDF';
  return undefined;
}
