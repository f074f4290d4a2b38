import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { HideableView } from '@/components/HideableView';
import { PLACES } from '@/data/places';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/text/count';
import { spacing } from '@/theme';

import { type AtlasSearch, findPlaces } from './atlasSearch';
import { NoPlaceFound } from './NoPlaceFound';
import { PlaceRow, type SharedRowProps } from './PlaceRow';

/** The rows that fit above the keyboard of a 390 × 844 phone. */
export const TOP_MATCH_COUNT = 4;

/** Gives a hidden row its content. */
const FALLBACK_PLACES = PLACES.slice(0, TOP_MATCH_COUNT);

const showAllButton = (
  <Button variant="secondary" label="Show the full list" onPress={() => Keyboard.dismiss()} />
);

interface TopMatchesProps {
  search: AtlasSearch;
  rowProps: SharedRowProps;
}

/** The first rows of the Atlas. A keystroke updates or hides them, and mounts none. */
export function TopMatches({ search, rowProps }: TopMatchesProps): ReactElement {
  const places = findPlaces(useStore(search.queryStore), search.filter);
  useAnnouncement(
    places.length < PLACES.length ? `${formatCount(places.length, 'place')} found` : null,
  );

  return (
    <>
      {places.length === 0 && <NoPlaceFound search={search} />}
      {FALLBACK_PLACES.map((fallbackPlace, index) => (
        <PlaceRow
          key={index}
          {...rowProps}
          place={places[index] ?? fallbackPlace}
          isHidden={index >= places.length}
        />
      ))}
      {search.isTyping && (
        <HideableView isHidden={places.length <= TOP_MATCH_COUNT} style={styles.showAll}>
          {showAllButton}
        </HideableView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  showAll: { marginTop: spacing.medium },
});
