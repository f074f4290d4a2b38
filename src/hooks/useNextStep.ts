import { type FieldValues, get } from 'react-hook-form';

import { type LiveForm, useParseResult } from './useLiveForm';

/**
 * Returns an instruction for the first invalid field, such as "Add your income" or "Check your
 * commute", or null when the form is valid. `fieldNames` is keyed by dot path or a prefix of one.
 */
export function useNextStep<Values extends FieldValues>(
  form: LiveForm<Values, unknown>,
  fieldNames: Record<string, string>,
): string | null {
  return useParseResult(form, ({ errors }) => {
    const [path] = Object.keys(errors);
    if (path === undefined) return null;
    const [, fieldName = 'the form'] =
      Object.entries(fieldNames).find(([prefix]) => path.startsWith(prefix)) ?? [];
    return `${get(form.methods.getValues(), path) === '' ? 'Add' : 'Check'} ${fieldName}`;
  });
}
