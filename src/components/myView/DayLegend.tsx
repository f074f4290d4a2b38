import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LegendDot } from '@/components/charts/LegendDot';
import { DividedColumns } from '@/components/DividedColumns';
import { FittedText } from '@/components/FittedText';
import type { WorkdayDurations } from '@/text/workday';
import { colors, spacing } from '@/theme';

const ENTRIES = [
  { part: 'work', label: 'Work', color: colors.accent },
  { part: 'commute', label: 'Commute', color: colors.info },
  { part: 'rest', label: 'Rest of day', color: colors.dialTrack },
] as const;

export function DayLegend({ workday }: { workday: WorkdayDurations }): ReactElement {
  return (
    <DividedColumns>
      {ENTRIES.map(({ part, label, color }) => (
        <View key={part} accessible style={styles.entry}>
          <View style={styles.label}>
            <LegendDot color={color} />
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
          </View>
          <FittedText variant="subheading" align="center">
            {workday[part]}
          </FittedText>
        </View>
      ))}
    </DividedColumns>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: spacing.extraSmall },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: 2,
  },
});
