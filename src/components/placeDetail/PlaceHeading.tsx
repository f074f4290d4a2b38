import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlaceBadge } from '@/components/place/PlaceBadge';
import { SplitRow } from '@/components/SplitRow';
import { spacing } from '@/theme';
import type { Place } from '@/types/place';

export function PlaceHeading({ place, isHome }: { place: Place; isHome: boolean }): ReactElement {
  return (
    <SplitRow style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {place.name}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {`${place.country.name} · ${isHome ? 'Your home' : place.country.region}`}
        </AppText>
      </View>
      <PlaceBadge place={place} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  // The skyline fades into the background, so the name needs no space above it.
  row: { marginTop: -spacing.cardPadding, marginBottom: spacing.extraSmall },
  text: { maxWidth: '100%' },
});
