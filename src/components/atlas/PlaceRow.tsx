import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PlaceBadge } from '@/components/place/PlaceBadge';
import { describeCoverage, describePlace } from '@/text/place';
import { colors, spacing } from '@/theme';
import type { Place } from '@/types/place';

import { CountrySeal } from './CountrySeal';

const chevron = <Icon icon={ChevronRight} color="textMuted" size={18} />;

interface PlaceRowProps {
  place: Place;
  isHome: boolean;
  /** Moves the badge below the name, where one line has no room for both. */
  isStacked: boolean;
  onPress: (placeId: string) => void;
}

/** It uses Pressable rather than the animated Touchable, because a search renders many rows. */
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
      {chevron}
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
  pressed: { opacity: 0.6 },
  text: { flex: 1, alignItems: 'flex-start', marginLeft: 6 },
});
