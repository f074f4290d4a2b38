import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { AtlasFilters } from '@/components/atlas/AtlasFilters';
import { type AtlasFilter, findPlaces } from '@/components/atlas/atlasSearch';
import { NoPlaceFound } from '@/components/atlas/NoPlaceFound';
import { PlaceList } from '@/components/atlas/PlaceList';
import { SearchButton } from '@/components/atlas/SearchButton';
import { SplitRow } from '@/components/SplitRow';
import { PLACES, PROFILED_PLACES } from '@/data/places';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/text/count';
import { describeMatchCount } from '@/text/place';
import { spacing } from '@/theme';
import type { TabScreenProps } from '@/types/navigation';

export function AtlasScreen({ navigation, route }: TabScreenProps<'Atlas'>): ReactElement {
  const query = route.params?.query ?? '';
  const [filter, setFilter] = useState<AtlasFilter>('all');
  const places = useMemo(() => findPlaces(query, filter), [query, filter]);
  useAnnouncement(places.length < PLACES.length ? describeMatchCount(places.length) : null);

  return (
    <>
      <SplitRow style={styles.title}>
        <AppText role="heading" variant="title">
          Atlas
        </AppText>
        <AppText variant="small" color="textSecondary">
          {`${formatCount(PLACES.length, 'place')} · ${PROFILED_PLACES.length} with a profile`}
        </AppText>
      </SplitRow>
      <SearchButton
        query={query}
        onPress={() => navigation.navigate('PlaceSearch', { query })}
        onClear={() => navigation.setParams({ query: '' })}
      />
      <AtlasFilters filter={filter} onChange={setFilter} />
      <PlaceList
        places={places}
        emptyState={
          <NoPlaceFound
            query={query}
            onRemoveFilter={() => setFilter('all')}
            onStartSearch={() => navigation.navigate('PlaceSearch', { query: '' })}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.cardPadding, paddingHorizontal: spacing.screenPadding },
});
