import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { type LiveForm, ParseResultContext } from '@/hooks/useLiveForm';

interface LiveFormProviderProps<Values extends FieldValues> {
  form: LiveForm<Values, unknown>;
  children: ReactNode;
}

/** Connects the fields below it to `form`. Each field's `name` is a dot path into its values. */
export function LiveFormProvider<Values extends FieldValues>({
  form,
  children,
}: LiveFormProviderProps<Values>): ReactElement {
  return (
    <FormProvider {...form.methods}>
      <ParseResultContext value={form}>{children}</ParseResultContext>
    </FormProvider>
  );
}
