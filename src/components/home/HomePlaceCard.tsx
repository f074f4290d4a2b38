import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Skyline } from '@/components/artwork/Skyline';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { PlaceBadge } from '@/components/place/PlaceBadge';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { describePlace } from '@/text/place';
import { colors, radii, sizes, spacing } from '@/theme';
import type { Place } from '@/types/place';

const PROMPT = 'Choose a place';
const RANGE_HINT =
  'No verified data here, so you will see ranges that start from national figures.';

interface HomePlaceCardProps {
  label: string;
  place: Place | null;
  onPress: () => void;
}

/** The closed state of the home place picker. */
export function HomePlaceCard({ label, place, onPress }: HomePlaceCardProps): ReactElement {
  const isUnprofiled = place?.profile === null;

  return (
    <Field label={label} hint={isUnprofiled ? RANGE_HINT : undefined}>
      <Touchable
        label={`${label}: ${place ? describePlace(place) : PROMPT}`}
        onPress={onPress}
        style={styles.card}
      >
        <Skyline isLit={!isUnprofiled} height={112} />
        <View style={styles.row}>
          <SplitRow style={styles.text}>
            <View style={styles.names}>
              <AppText variant="subheading" color={place ? 'textPrimary' : 'accent'}>
                {place?.name ?? PROMPT}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {place?.country.name ?? 'Your city, or the nearest large one'}
              </AppText>
            </View>
            {place && <PlaceBadge place={place} />}
          </SplitRow>
          <Icon icon={ChevronDown} color="textMuted" size={18} />
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.cardGap,
    paddingTop: spacing.extraSmall,
  },
  text: { flex: 1 },
  names: { flexShrink: 1 },
});
