import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  Keyboard,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { Footnote } from '@/components/Footnote';
import { useProfile } from '@/store/profileStore';
import { spacing } from '@/theme';
import type { Place } from '@/types/place';

import { PlaceRow } from './PlaceRow';

/** The narrowest screen, at the default text size, with room for a name beside its badge. */
const MIN_SINGLE_LINE_WIDTH = 350;

const INITIAL_ROW_COUNT = 8;
/** In screen heights. Until the user scrolls, only the rows in view render, so a search has few to update. */
const WINDOW_SIZES = { searching: 1, browsing: 7 };

const listHeader = (
  <Footnote icon={Info} align="left">
    Being listed does not mean verified data exists.
  </Footnote>
);

/** Rows hold no state, so with index keys a search updates them instead of mounting new ones. */
function getRowKey(_place: Place, index: number): string {
  return String(index);
}

interface PlaceListProps {
  /** A new array scrolls the list back to its start. */
  places: Place[];
  emptyState: ReactElement;
}

export function PlaceList({ places, emptyState }: PlaceListProps): ReactElement {
  const navigation = useNavigation();
  const { homePlaceId } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;

  const [browsedPlaces, setBrowsedPlaces] = useState<Place[] | null>(null);
  const isScrolled = useRef(false);
  const listRef = useRef<FlatList<Place>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    if (isScrolled.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [places]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    isScrolled.current = nativeEvent.contentOffset.y > 0;
    if (isScrolled.current) setBrowsedPlaces(places);
  }

  const openPlace = useCallback(
    (placeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PlaceDetail', { placeId });
    },
    [navigation],
  );

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Place>) => (
      <PlaceRow
        place={item}
        isHome={item.id === homePlaceId}
        isStacked={isStacked}
        onPress={openPlace}
      />
    ),
    [homePlaceId, isStacked, openPlace],
  );

  return (
    <FlatList
      ref={listRef}
      data={places}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={places === browsedPlaces ? WINDOW_SIZES.browsing : WINDOW_SIZES.searching}
      onScroll={handleScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.sectionGap },
  listHeader: { paddingTop: spacing.extraSmall, paddingBottom: spacing.medium },
});
