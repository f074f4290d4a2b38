import * as v from 'valibot';

import { memoizeFunction } from '@/utils/memoizeFunction';

export interface ParseResult<Output> {
  /** Null while any field is invalid. */
  output: Output | null;
  /** The first message of each invalid field, by its dot path, in schema order. */
  errors: Record<string, string>;
}

export function parseFormValues<Values, Output>(
  schema: v.GenericSchema<Values, Output>,
  values: Values,
): ParseResult<Output> {
  const result = v.safeParse(schema, values);
  const errors: Record<string, string> = {};
  for (const issue of result.issues ?? []) errors[v.getDotPath(issue) ?? ''] ??= issue.message;
  return { output: result.success ? result.output : null, errors };
}

/**
 * Creates the schema of a form whose rules depend on some of its own values. `createSchema` runs
 * once for each distinct result of `selectDependencies`, which must be serializable as JSON.
 */
export function createDependentSchema<Values, Dependencies, Output>(
  selectDependencies: (values: Values) => Dependencies,
  createSchema: (dependencies: Dependencies) => v.GenericSchema<Values, Output>,
): v.GenericSchema<Values, Output> {
  const getSchema = memoizeFunction(createSchema, JSON.stringify);
  return v.lazy((values) => getSchema(selectDependencies(values as Values)));
}
