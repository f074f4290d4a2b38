import { type ReactElement, useCallback } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverageFootnote } from '@/components/atlas/CoverageFootnote';
import { PlaceSuggestions } from '@/components/atlas/PlaceSuggestions';
import { Card } from '@/components/Card';
import { SearchField } from '@/components/SearchField';
import { BackButton } from '@/components/StackHeader';
import { useSearchQueryStore } from '@/hooks/useSearchQueryStore';
import { PLACE_SEARCH_LABEL } from '@/text/place';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

/** The Atlas search takes the whole screen: on a small phone, the keyboard covers the Atlas list. */
export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const insets = useSafeAreaInsets();
  const queryStore = useSearchQueryStore(route.params.query);

  const openPlace = useCallback(
    (placeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PlaceDetail', { placeId });
    },
    [navigation],
  );

  const showAllMatches = useCallback(() => {
    const query = queryStore.getState().trim();
    navigation.popTo('Tabs', { screen: 'Atlas', params: { query } });
  }, [navigation, queryStore]);

  return (
    <>
      <SearchField
        autoFocus
        label={PLACE_SEARCH_LABEL}
        queryStore={queryStore}
        prefix={<BackButton />}
        onSubmitEditing={showAllMatches}
        style={[styles.searchField, { marginTop: insets.top + spacing.small }]}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.sectionGap },
        ]}
      >
        <Card style={styles.card}>
          <PlaceSuggestions
            queryStore={queryStore}
            onOpenPlace={openPlace}
            onShowAll={showAllMatches}
          />
        </Card>
        <CoverageFootnote />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginBottom: spacing.small, marginHorizontal: spacing.screenPadding },
  content: {
    gap: spacing.small,
    paddingTop: spacing.extraSmall,
    paddingHorizontal: spacing.screenPadding,
  },
  card: { gap: 0, padding: 0 },
});
