import * as v from 'valibot';

export interface ParseResult<Output> {
  /** Null while any field is invalid. */
  output: Output | null;
  /** The first message of each invalid field, by its dot path, in schema order. */
  errors: Record<string, string>;
}

export type SchemaFactory<Values, Output> = (values: Values) => v.GenericSchema<Values, Output>;

export function parseFormValues<Values, Output>(
  schema: v.GenericSchema<Values, Output>,
  values: Values,
): ParseResult<Output> {
  const result = v.safeParse(schema, values);
  const errors: Record<string, string> = {};
  for (const issue of result.issues ?? []) errors[v.getDotPath(issue) ?? ''] ??= issue.message;
  return { output: result.success ? result.output : null, errors };
}

/** Memoizes the last result, so that all the subscribers of a form share one parse per change. */
export function createFormParser<Values, Output>(
  createSchema: SchemaFactory<Values, Output>,
): (values: Values) => ParseResult<Output> {
  let cache: { key: string; result: ParseResult<Output> } | undefined;

  return (values) => {
    const key = JSON.stringify(values);
    if (cache?.key !== key) cache = { key, result: parseFormValues(createSchema(values), values) };
    return cache.result;
  };
}
