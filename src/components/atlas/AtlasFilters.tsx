import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { spacing } from '@/theme';
import { REGIONS } from '@/types/place';
import type { SelectOption } from '@/types/selectOption';

import type { AtlasFilter } from './atlasSearch';

const FILTER_OPTIONS: SelectOption<AtlasFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'profile', label: 'With profile' },
  ...REGIONS.map((region) => ({ value: region, label: region })),
];

interface AtlasFiltersProps {
  filter: AtlasFilter;
  onChange: (filter: AtlasFilter) => void;
}

export function AtlasFilters({ filter, onChange }: AtlasFiltersProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter places"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollArea}
      contentContainerStyle={styles.chips}
    >
      {FILTER_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.small,
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: spacing.extraSmall,
  },
});
