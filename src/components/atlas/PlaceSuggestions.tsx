import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, StrongText } from '@/components/AppText';
import { PROFILED_PLACES, searchPlaces } from '@/data/places';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SearchQueryStore } from '@/hooks/useSearchQueryStore';
import {
  describeCoverage,
  describeMatchCount,
  describePlace,
  NO_PLACE_FOUND_HINT,
} from '@/text/place';
import { colors, fonts, spacing } from '@/theme';
import type { Place } from '@/types/place';

import { SuggestionRow } from './SuggestionRow';

/** With the row below them, these fit above the keyboard of a 375 × 667 phone. */
const SUGGESTION_COUNT = 5;

interface PlaceSuggestionProps {
  place: Place;
  onOpenPlace: (placeId: string) => void;
}

const PlaceSuggestion = memo(function PlaceSuggestion({
  place,
  onOpenPlace,
}: PlaceSuggestionProps): ReactElement {
  const countrySuffix = describePlace(place).slice(place.name.length);
  const coverageSuffix = place.profile ? ` · ${describeCoverage(place)}` : '';
  return (
    <SuggestionRow onPress={() => onOpenPlace(place.id)}>
      <StrongText>{place.name}</StrongText>
      {countrySuffix + coverageSuffix}
    </SuggestionRow>
  );
});

const ShowAllRow = memo(function ShowAllRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <SuggestionRow onPress={onPress}>
      <Text style={styles.showAll}>Show the full list</Text>
    </SuggestionRow>
  );
});

interface PlaceSuggestionsProps {
  queryStore: SearchQueryStore;
  onOpenPlace: (placeId: string) => void;
  onShowAll: () => void;
}

/** The best matches of the query, or places with a profile while the query is blank. */
export function PlaceSuggestions({
  queryStore,
  onOpenPlace,
  onShowAll,
}: PlaceSuggestionsProps): ReactElement {
  const query = useStore(queryStore);
  const isBlank = query.trim() === '';
  const places = isBlank ? PROFILED_PLACES : searchPlaces(query);
  useAnnouncement(isBlank ? null : describeMatchCount(places.length));

  if (places.length === 0) {
    return (
      <View style={styles.notFound}>
        <AppText role="heading" variant="heading" align="center">
          No place found
        </AppText>
        <AppText color="textSecondary" align="center">
          {NO_PLACE_FOUND_HINT}
        </AppText>
      </View>
    );
  }

  return (
    <>
      {places.slice(0, SUGGESTION_COUNT).map((place, index) => (
        // The index as the key updates a row's text instead of mounting another row.
        <PlaceSuggestion key={index} place={place} onOpenPlace={onOpenPlace} />
      ))}
      {places.length > SUGGESTION_COUNT && <ShowAllRow onPress={onShowAll} />}
    </>
  );
}

const styles = StyleSheet.create({
  notFound: { gap: 6, padding: spacing.sectionGap },
  showAll: { fontFamily: fonts.semibold, color: colors.accent },
});
