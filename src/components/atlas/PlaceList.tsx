import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useProfile } from '@/store/profileStore';
import { spacing } from '@/theme';
import type { Place } from '@/types/place';

import { CoverageFootnote } from './CoverageFootnote';
import { PlaceRow } from './PlaceRow';

/** The narrowest screen, at the default text size, with room for a name beside its badge. */
const MIN_SINGLE_LINE_WIDTH = 350;
/** In screen heights. */
const WINDOW_SIZE = 7;

interface PlaceListProps {
  /** Must be memoized: the list scrolls to its top when the array changes. */
  places: Place[];
  emptyState: ReactElement;
}

export function PlaceList({ places, emptyState }: PlaceListProps): ReactElement {
  const navigation = useNavigation();
  const { homePlaceId } = useProfile();
  const { width, fontScale } = useWindowDimensions();

  const listRef = useRef<FlatList<Place>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [places]);

  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );

  return (
    <FlatList
      ref={listRef}
      data={places}
      renderItem={({ item }) => (
        <PlaceRow
          place={item}
          isHome={item.id === homePlaceId}
          isStacked={width / fontScale < MIN_SINGLE_LINE_WIDTH}
          onPress={openPlace}
        />
      )}
      ListHeaderComponent={CoverageFootnote}
      ListEmptyComponent={emptyState}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.sectionGap },
});
