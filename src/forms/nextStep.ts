import { type FieldValues, get } from 'react-hook-form';

import type { ParseResult } from './formParser';

/**
 * Returns an instruction for the first invalid field, such as "Add your income" or "Check your
 * commute", or null when `errors` is empty. `fieldNames` is keyed by dot path or a prefix of one.
 */
export function describeNextStep(
  errors: ParseResult<unknown>['errors'],
  values: FieldValues,
  fieldNames: Record<string, string>,
): string | null {
  const [path] = Object.keys(errors);
  if (path === undefined) return null;
  const [, fieldName = 'the form'] =
    Object.entries(fieldNames).find(([prefix]) => path.startsWith(prefix)) ?? [];
  return `${get(values, path) === '' ? 'Add' : 'Check'} ${fieldName}`;
}
