import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/Button';
import {
  createTakeHomeSchema,
  createTakeHomeValues,
  type TakeHomeValues,
} from '@/forms/takeHomeForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveForm, useParsedValues } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import type { JobTerms } from '@/types/job';

import { LiveFormProvider } from './LiveFormProvider';
import { PayField } from './PayField';

interface TakeHomeFormProps {
  grossJob: JobTerms;
  currency: string;
  onSubmit: (taxRate: number) => void;
}

/** Derives the tax rate of `grossJob` from its take-home pay. */
export function TakeHomeForm({ grossJob, currency, onSubmit }: TakeHomeFormProps): ReactElement {
  const locale = useNumberLocale();
  const formatter = useFormatter();
  const form = useLiveForm<TakeHomeValues, number>(
    createTakeHomeValues(grossJob, { locale, currency }),
    useMemo(
      () => createTakeHomeSchema(grossJob, { locale, currency }),
      [grossJob, locale, currency],
    ),
  );
  const taxRate = useParsedValues(form);
  const taxRateText = taxRate === null ? null : formatter.formatPercent(taxRate, 2);
  useAnnouncement(taxRateText && `That is a tax rate of ${taxRateText}.`);

  return (
    <LiveFormProvider form={form}>
      <PayField
        name="job"
        label="Take-home pay"
        hint="What reaches your account after tax and contributions."
        currency={currency}
      />
      <Button
        label={`Use ${taxRateText ?? 'this rate'}`}
        isDisabled={taxRate === null}
        onPress={() => taxRate !== null && onSubmit(taxRate)}
      />
    </LiveFormProvider>
  );
}
