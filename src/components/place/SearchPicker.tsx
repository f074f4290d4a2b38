import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Footnote } from '@/components/Footnote';
import { PickerSheet } from '@/components/PickerSheet';
import { SearchField } from '@/components/SearchField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSearchQueryStore } from '@/hooks/useSearchQueryStore';
import type { SelectOption } from '@/types/selectOption';

export type TriggerRenderer = (openPicker: () => void) => ReactElement;

interface SearchPickerProps {
  title: string;
  searchLabel: string;
  noResultsMessage: string;
  searchOptions: (query: string) => SelectOption[];
  value: string | null;
  onChange: (value: string) => void;
  renderTrigger: TriggerRenderer;
}

/** A picker sheet whose search field narrows its options and selects the best match. */
export function SearchPicker({
  title,
  searchLabel,
  noResultsMessage,
  searchOptions,
  value,
  onChange,
  renderTrigger,
}: SearchPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const queryStore = useSearchQueryStore();
  const query = useStore(queryStore);
  const options = searchOptions(query);
  useAnnouncement(options.length === 0 ? noResultsMessage : null);

  function openPicker(): void {
    Keyboard.dismiss();
    queryStore.setState('');
    setIsOpen(true);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      <PickerSheet
        title={title}
        isVisible={isOpen}
        options={options}
        value={query.trim() === '' ? value : null}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        <SearchField label={searchLabel} queryStore={queryStore} />
        {options.length === 0 && <Footnote align="left">{noResultsMessage}</Footnote>}
      </PickerSheet>
    </>
  );
}
