import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { PickerButton } from '@/components/PickerField';
import { getPlace, searchPlaces } from '@/data/places';
import { describePlace, NO_PLACE_FOUND_HINT } from '@/text/place';
import type { SelectOption } from '@/types/selectOption';

import { SearchPicker, type TriggerRenderer } from './SearchPicker';

interface PlacePickerProps extends FieldProps {
  /** A place ID. */
  value: string | null;
  onChange: (placeId: string) => void;
  /** Replaces the closed field. */
  renderTrigger?: TriggerRenderer;
}

function searchPlaceOptions(query: string): SelectOption[] {
  return searchPlaces(query).map((place) => ({ value: place.id, label: describePlace(place) }));
}

export function PlacePicker({
  value,
  onChange,
  renderTrigger,
  ...fieldProps
}: PlacePickerProps): ReactElement {
  const renderButton: TriggerRenderer = (openPicker) => (
    <PickerButton
      {...fieldProps}
      valueLabel={value === null ? 'Choose a place' : describePlace(getPlace(value))}
      prefix={<Icon icon={MapPin} color="accent" />}
      onPress={openPicker}
    />
  );

  return (
    <SearchPicker
      title={fieldProps.label}
      searchLabel="Search a place or country"
      noResultsMessage={`No place matches. ${NO_PLACE_FOUND_HINT}`}
      searchOptions={searchPlaceOptions}
      value={value}
      onChange={onChange}
      renderTrigger={renderTrigger ?? renderButton}
    />
  );
}
