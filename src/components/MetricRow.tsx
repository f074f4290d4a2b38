import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface MetricRowProps {
  label: string;
  value: string;
  caption?: string;
}

/** A label and its value. A long value moves to its own line instead of being clipped. */
export const MetricRow = memo(function MetricRow({
  label,
  value,
  caption,
}: MetricRowProps): ReactElement {
  return (
    <SplitRow accessible style={styles.row}>
      <AppText variant="bodyCompact" color="textSecondary">
        {label}
      </AppText>
      <AppText isFigure variant="bodyCompact" weight="semibold">
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </SplitRow>
  );
});

const styles = StyleSheet.create({
  row: { rowGap: 2, paddingVertical: spacing.cardGap },
  caption: { width: '100%' },
});
