import type { ReactElement } from 'react';

import { searchPlaces } from '@/data/places';
import { describePlace, NO_PLACE_FOUND_HINT, PLACE_SEARCH_LABEL } from '@/text/place';
import type { SelectOption } from '@/types/selectOption';

import { SearchPicker, type TriggerRenderer } from './SearchPicker';

interface PlacePickerProps {
  label: string;
  /** A place ID. */
  value: string | null;
  onChange: (placeId: string) => void;
  /** Renders the closed field. */
  renderTrigger: TriggerRenderer;
}

function searchPlaceOptions(query: string): SelectOption[] {
  return searchPlaces(query).map((place) => ({ value: place.id, label: describePlace(place) }));
}

export function PlacePicker({ label, ...pickerProps }: PlacePickerProps): ReactElement {
  return (
    <SearchPicker
      title={label}
      searchLabel={PLACE_SEARCH_LABEL}
      noResultsMessage={`No place matches. ${NO_PLACE_FOUND_HINT}`}
      searchOptions={searchPlaceOptions}
      {...pickerProps}
    />
  );
}
