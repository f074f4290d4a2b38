import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/Field';
import { PickerButton } from '@/components/PickerField';
import { getCurrency, searchCurrencies } from '@/data/currencies';
import type { Currency } from '@/types/place';
import type { SelectOption } from '@/types/selectOption';

import { SearchPicker, type TriggerRenderer } from './SearchPicker';

interface CurrencyPickerProps extends FieldProps {
  /** An ISO 4217 code. */
  value: string | null;
  onChange: (code: string) => void;
  /** Replaces the closed field. */
  renderTrigger?: TriggerRenderer;
}

function describeCurrency({ code, name }: Currency): string {
  return `${code} · ${name}`;
}

function searchCurrencyOptions(query: string): SelectOption[] {
  return searchCurrencies(query).map((currency) => ({
    value: currency.code,
    label: describeCurrency(currency),
  }));
}

export function CurrencyPicker({
  value,
  onChange,
  renderTrigger,
  ...fieldProps
}: CurrencyPickerProps): ReactElement {
  const renderButton: TriggerRenderer = (openPicker) => (
    <PickerButton
      {...fieldProps}
      valueLabel={value === null ? 'Choose a currency' : describeCurrency(getCurrency(value))}
      onPress={openPicker}
    />
  );

  return (
    <SearchPicker
      title={fieldProps.label}
      searchLabel="Search a currency"
      noResultsMessage="No currency matches. Try its three-letter code, such as EUR."
      searchOptions={searchCurrencyOptions}
      value={value}
      onChange={onChange}
      renderTrigger={renderTrigger ?? renderButton}
    />
  );
}
