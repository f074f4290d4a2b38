import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Footnote } from '@/components/Footnote';
import { useProfile } from '@/store/profileStore';
import { spacing } from '@/theme';
import type { Place } from '@/types/place';

import { type AtlasSearch, findPlaces } from './atlasSearch';
import { PlaceRow } from './PlaceRow';
import { TOP_MATCH_COUNT, TopMatches } from './TopMatches';

/** The narrowest screen, at the default text size, with room for a name beside its badge. */
const MIN_SINGLE_LINE_WIDTH = 350;
/** In screen heights. */
const WINDOW_SIZE = 7;

/** Lists every match. While the user types, it omits the rows that the keyboard would cover. */
export function PlaceList({ search }: { search: AtlasSearch }): ReactElement {
  const { queryStore, filter, isTyping } = search;
  const navigation = useNavigation();
  const { homePlaceId } = useProfile();
  const { width, height, fontScale } = useWindowDimensions();
  const finishedQuery = useStore(queryStore, (query) => (isTyping ? null : query));
  const remainingPlaces =
    finishedQuery === null ? [] : findPlaces(finishedQuery, filter).slice(TOP_MATCH_COUNT);

  const listRef = useRef<FlatList<Place>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [finishedQuery, filter]);

  const openPlace = useCallback(
    (placeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PlaceDetail', { placeId });
    },
    [navigation],
  );
  const rowProps = {
    homePlaceId,
    isStacked: width / fontScale < MIN_SINGLE_LINE_WIDTH,
    onPress: openPlace,
  };

  const header = (
    <>
      <View style={styles.footnote}>
        <Footnote icon={Info} align="left">
          Being listed does not mean verified data exists.
        </Footnote>
      </View>
      <TopMatches search={search} rowProps={rowProps} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      data={remainingPlaces}
      renderItem={({ item }) => <PlaceRow {...rowProps} place={item} />}
      ListHeaderComponent={header}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      // Android reports a drag only for content that is taller than the list.
      contentContainerStyle={[styles.content, isTyping && { minHeight: height }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.sectionGap },
  footnote: { paddingTop: spacing.extraSmall, paddingBottom: spacing.medium },
});
