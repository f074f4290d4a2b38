import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AtlasFilters } from '@/components/atlas/AtlasFilters';
import type { AtlasFilter } from '@/components/atlas/atlasSearch';
import { PlaceList } from '@/components/atlas/PlaceList';
import { SearchField } from '@/components/SearchField';
import { SplitRow } from '@/components/SplitRow';
import { PLACES, PROFILED_PLACES } from '@/data/places';
import { useSearchQueryStore } from '@/hooks/useSearchQueryStore';
import { formatCount } from '@/text/count';
import { spacing } from '@/theme';

export function AtlasScreen(): ReactElement {
  const queryStore = useSearchQueryStore();
  const [filter, setFilter] = useState<AtlasFilter>('all');
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <View style={styles.title}>
        <SplitRow>
          <AppText role="heading" variant="title">
            Atlas
          </AppText>
          <AppText variant="small" color="textSecondary">
            {`${formatCount(PLACES.length, 'place')} · ${PROFILED_PLACES.length} with a profile`}
          </AppText>
        </SplitRow>
      </View>
      <SearchField
        label="Search a place or country"
        queryStore={queryStore}
        onFocusChange={setIsTyping}
        style={styles.searchField}
      />
      <AtlasFilters filter={filter} onChange={setFilter} />
      <PlaceList search={{ queryStore, filter, setFilter, isTyping }} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.cardPadding, paddingHorizontal: spacing.screenPadding },
  searchField: {
    marginTop: spacing.medium,
    marginBottom: 10,
    marginHorizontal: spacing.screenPadding,
  },
});
