import type { ReactElement } from 'react';

import { DialIcon } from '@/components/artwork/DialIcon';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { searchPlaces } from '@/data/places';
import { formatCount } from '@/text/count';
import { NO_PLACE_FOUND_HINT } from '@/text/place';

interface NoPlaceFoundProps {
  query: string;
  onRemoveFilter: () => void;
  onStartSearch: () => void;
}

export function NoPlaceFound({
  query,
  onRemoveFilter,
  onStartSearch,
}: NoPlaceFoundProps): ReactElement {
  const unfilteredCount = searchPlaces(query).length;

  return (
    <EmptyState
      illustration={<DialIcon size={64} color="muted" isOutline />}
      title="No place found"
      message={
        unfilteredCount > 0
          ? `The filter hides ${formatCount(unfilteredCount, 'place')} matching your search.`
          : NO_PLACE_FOUND_HINT
      }
    >
      {unfilteredCount > 0 ? (
        <Button variant="secondary" label="Remove the filter" onPress={onRemoveFilter} />
      ) : (
        <Button variant="secondary" label="Start a new search" onPress={onStartSearch} />
      )}
    </EmptyState>
  );
}
