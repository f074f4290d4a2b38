import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DialIcon } from '@/components/artwork/DialIcon';
import { type AtlasFilter, AtlasFilters, matchesFilter } from '@/components/atlas/AtlasFilters';
import { PlaceList } from '@/components/atlas/PlaceList';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { screenStyles } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SplitRow } from '@/components/SplitRow';
import { PLACES, PROFILED_PLACES, searchPlaces } from '@/data/places';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/text/count';
import { NO_PLACE_FOUND_HINT } from '@/text/place';
import { spacing } from '@/theme';

const titleRow = (
  <SplitRow>
    <AppText role="heading" variant="title">
      Atlas
    </AppText>
    <AppText variant="small" color="textSecondary">
      {`${formatCount(PLACES.length, 'place')} · ${PROFILED_PLACES.length} with a profile`}
    </AppText>
  </SplitRow>
);

export function AtlasScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AtlasFilter>('all');
  const matchingPlaces = useMemo(() => searchPlaces(query), [query]);
  const places = useMemo(
    () => matchingPlaces.filter((place) => matchesFilter(place, filter)),
    [matchingPlaces, filter],
  );
  useAnnouncement(
    places.length < PLACES.length ? `${formatCount(places.length, 'place')} found` : null,
  );

  const isHiddenByFilter = matchingPlaces.length > 0;
  const emptyState = (
    <EmptyState
      illustration={<DialIcon size={64} color="muted" isOutline />}
      title="No place found"
      message={
        isHiddenByFilter
          ? `The filter hides ${formatCount(matchingPlaces.length, 'place')} matching your search.`
          : NO_PLACE_FOUND_HINT
      }
    >
      {isHiddenByFilter ? (
        <Button variant="secondary" label="Remove the filter" onPress={() => setFilter('all')} />
      ) : (
        <Button variant="secondary" label="Start a new search" onPress={() => setQuery('')} />
      )}
    </EmptyState>
  );

  return (
    <View style={screenStyles.screen}>
      <View style={styles.header}>
        {titleRow}
        <SearchField label="Search a place or country" value={query} onChangeText={setQuery} />
      </View>
      <AtlasFilters filter={filter} onChange={setFilter} />
      <PlaceList places={places} emptyState={emptyState} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.medium,
    paddingTop: spacing.cardPadding,
    paddingBottom: 10,
    paddingHorizontal: spacing.screenPadding,
  },
});
