import { createContext, use, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  useFormContext,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { createStore } from 'zustand';

import { parseFormValues, type ParseResult } from '@/forms/formParser';

export interface ParseResultStore<Output> {
  getResult: () => ParseResult<Output>;
  subscribe: (listener: () => void) => () => void;
}

export interface LiveForm<Values extends FieldValues, Output> extends ParseResultStore<Output> {
  methods: UseFormReturn<Values>;
}

export const ParseResultContext = createContext<ParseResultStore<unknown> | null>(null);

/**
 * Creates a form whose output and errors derive synchronously from its values. A resolver is not
 * used because it is asynchronous and refreshes only the error of the edited field. The caller
 * does not re-render on a keystroke. `schema` must be memoized.
 */
export function useLiveForm<Values extends FieldValues, Output>(
  defaultValues: DefaultValues<Values>,
  schema: GenericSchema<Values, Output>,
): LiveForm<Values, Output> {
  const methods = useForm<Values>({ defaultValues });
  const resultStore = useMemo(
    () => createStore(() => parseFormValues(schema, methods.getValues())),
    [methods, schema],
  );

  useLayoutEffect(
    () =>
      methods.subscribe({
        formState: { values: true },
        callback: ({ values }) => resultStore.setState(parseFormValues(schema, values)),
      }),
    [methods, schema, resultStore],
  );

  return useMemo(
    () => ({ methods, getResult: resultStore.getState, subscribe: resultStore.subscribe }),
    [methods, resultStore],
  );
}

/** Re-renders the caller only when the value that `select` returns changes identity. */
export function useParseResult<Output, Selection>(
  form: ParseResultStore<Output>,
  select: (result: ParseResult<Output>) => Selection,
): Selection {
  return useSyncExternalStore(form.subscribe, () => select(form.getResult()));
}

/** Returns the parsed values, or null while any field is invalid. */
export function useParsedValues<Output>(form: ParseResultStore<Output>): Output | null {
  return useParseResult(form, ({ output }) => output);
}

/** Returns the form of the surrounding LiveFormProvider. */
export function useParseResultStore(): ParseResultStore<unknown> {
  const form = use(ParseResultContext);
  if (form === null) throw new Error('ParseResultContext is null: add a LiveFormProvider');
  return form;
}

/** Unlike `useWatch`, re-renders the caller only when the value that `select` returns changes. */
export function useFormValue<Values extends FieldValues, Selection>(
  select: (values: Values) => Selection,
): Selection {
  const { getValues } = useFormContext<Values>();
  return useSyncExternalStore(useParseResultStore().subscribe, () => select(getValues()));
}

export function useFieldError(name: string): string | undefined {
  return useParseResult(useParseResultStore(), ({ errors }) => errors[name]);
}
