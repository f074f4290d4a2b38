import type { ReactElement } from 'react';

import { searchCurrencies } from '@/data/currencies';
import type { Currency } from '@/types/place';
import type { SelectOption } from '@/types/selectOption';

import { SearchPicker, type TriggerRenderer } from './SearchPicker';

interface CurrencyPickerProps {
  label: string;
  /** An ISO 4217 code. */
  value: string | null;
  onChange: (code: string) => void;
  /** Renders the closed field. */
  renderTrigger: TriggerRenderer;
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

export function CurrencyPicker({ label, ...pickerProps }: CurrencyPickerProps): ReactElement {
  return (
    <SearchPicker
      title={label}
      searchLabel="Search a currency"
      noResultsMessage="No currency matches. Try its three-letter code, such as EUR."
      searchOptions={searchCurrencyOptions}
      {...pickerProps}
    />
  );
}
