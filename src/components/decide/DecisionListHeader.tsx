import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SplitRow } from '@/components/SplitRow';
import { sizes, spacing } from '@/theme';

import { ToolCards } from './ToolCards';

export type DecisionFilter = 'active' | 'archived';

interface DecisionListHeaderProps {
  activeCount: number;
  archivedCount: number;
  filter: DecisionFilter;
  onFilterChange: (filter: DecisionFilter) => void;
}

export function DecisionListHeader({
  activeCount,
  archivedCount,
  filter,
  onFilterChange,
}: DecisionListHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View>
      <AppText role="heading" variant="title" style={styles.title}>
        Decide
      </AppText>
      <ToolCards />
      <SplitRow style={styles.listTitle}>
        <AppText role="heading" variant="overline" color="accent">
          Saved decisions
        </AppText>
        {activeCount + archivedCount > 0 && (
          <Button
            variant="text"
            icon={Columns3}
            label="Compare"
            onPress={() => navigation.navigate('Compare')}
            style={styles.compareButton}
          />
        )}
      </SplitRow>
      {archivedCount > 0 && (
        <SegmentedControl
          label="Decisions to show"
          options={[
            { value: 'active', label: `Active (${activeCount})` },
            { value: 'archived', label: `Archived (${archivedCount})` },
          ]}
          value={filter}
          onChange={onFilterChange}
          style={styles.filter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.medium },
  listTitle: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.medium,
    marginBottom: -spacing.small,
  },
  compareButton: { paddingHorizontal: 0 },
  filter: { marginTop: spacing.medium },
});
