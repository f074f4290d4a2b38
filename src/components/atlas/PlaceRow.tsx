import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlaceBadge } from '@/components/place/PlaceBadge';
import { describeCoverage, describePlace } from '@/text/place';
import { colors, sizes, spacing } from '@/theme';
import type { Place } from '@/types/place';

import { CountrySeal } from './CountrySeal';

interface PlaceRowProps {
  place: Place;
  isHome: boolean;
  /** Moves the badge below the name, where one line has no room for both. */
  isStacked: boolean;
  onPress: (placeId: string) => void;
}

const Chevron = memo(function Chevron(): ReactElement {
  return <View style={styles.chevron} />;
});

/** A search renders many rows on each keystroke, so a row has no SVG and no animated Touchable. */
export const PlaceRow = memo(function PlaceRow({
  place,
  isHome,
  isStacked,
  onPress,
}: PlaceRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${describePlace(place)}, ${describeCoverage(place)}${isHome ? ', home' : ''}`}
      onPress={() => onPress(place.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CountrySeal iso3={place.country.iso3} isLit={place.profile !== null} />
      <View style={styles.text}>
        <AppText weight="semibold">{place.name}</AppText>
        <AppText variant="small" color="textMuted">
          {isHome ? `${place.country.name} · Home` : place.country.name}
        </AppText>
        {isStacked && <PlaceBadge place={place} />}
      </View>
      {!isStacked && <PlaceBadge place={place} />}
      <Chevron />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  chevron: {
    width: spacing.small,
    height: spacing.small,
    marginLeft: 2,
    marginRight: 6,
    borderTopWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.textMuted,
    transform: [{ rotate: '45deg' }],
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1, alignItems: 'flex-start', marginLeft: 6 },
});
