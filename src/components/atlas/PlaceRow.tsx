import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlaceBadge } from '@/components/place/PlaceBadge';
import { describeCoverage, describePlace } from '@/text/place';
import { colors, fonts, sizes, spacing, typography } from '@/theme';
import type { Place } from '@/types/place';

import { CountrySeal } from './CountrySeal';

interface PlaceRowProps {
  place: Place;
  isHome: boolean;
  /** Moves the badge below the name, where one line has no room for both. */
  isStacked: boolean;
  onPress: (placeId: string) => void;
}

/** Scrolling mounts many rows, so a row has only one SVG and no animated Touchable. */
export const PlaceRow = memo(function PlaceRow({
  place,
  isHome,
  isStacked,
  onPress,
}: PlaceRowProps): ReactElement {
  const nameAndBadge = (
    <>
      <AppText variant="small" color="textMuted" style={[styles.text, !isStacked && styles.column]}>
        <Text style={styles.name}>{place.name}</Text>
        {`\n${place.country.name}${isHome ? ' · Home' : ''}`}
      </AppText>
      <PlaceBadge place={place} />
    </>
  );

  return (
    <Pressable
      role="button"
      aria-label={`${describePlace(place)}, ${describeCoverage(place)}${isHome ? ', home' : ''}`}
      onPress={() => onPress(place.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CountrySeal iso3={place.country.iso3} isLit={place.profile !== null} />
      {isStacked ? <View style={[styles.column, styles.stack]}>{nameAndBadge}</View> : nameAndBadge}
      <View style={styles.chevron} />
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
  column: { flex: 1, marginLeft: 6 },
  stack: { alignItems: 'flex-start' },
  text: { lineHeight: 21 },
  name: {
    fontFamily: fonts.semibold,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
});
