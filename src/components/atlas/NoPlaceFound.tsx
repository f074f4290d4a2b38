import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DialIcon } from '@/components/artwork/DialIcon';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { searchPlaces } from '@/data/places';
import { formatCount } from '@/text/count';
import { NO_PLACE_FOUND_HINT } from '@/text/place';

import type { AtlasSearch } from './atlasSearch';

export function NoPlaceFound({ search }: { search: AtlasSearch }): ReactElement {
  const { queryStore, setFilter } = search;
  const unfilteredCount = useStore(queryStore, (query) => searchPlaces(query).length);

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
        <Button variant="secondary" label="Remove the filter" onPress={() => setFilter('all')} />
      ) : (
        <Button
          variant="secondary"
          label="Start a new search"
          onPress={() => queryStore.setState('')}
        />
      )}
    </EmptyState>
  );
}
