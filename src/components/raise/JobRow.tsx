import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Children, createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { sizes, spacing } from '@/theme';

interface ComparisonLayout {
  /** Puts each row's heading above its cells, where three columns do not fit. */
  isStacked: boolean;
  isTodayLocked: boolean;
}

export const ComparisonContext = createContext<ComparisonLayout>({
  isStacked: false,
  isTodayLocked: false,
});

interface JobRowProps {
  heading?: ReactNode;
  /** The cells, which share the remaining width equally. */
  children: ReactNode;
}

export function JobRow({ heading, children }: JobRowProps): ReactElement {
  const { isStacked } = use(ComparisonContext);

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {(heading || !isStacked) && (
        <View style={isStacked ? styles.stackedHeading : styles.heading}>{heading}</View>
      )}
      {Children.map(children, (cell) => (
        <View style={styles.cell}>{cell}</View>
      ))}
    </View>
  );
}

interface RowHeadingProps {
  label: string;
  caption: string;
  /** Marks the heading as the label of a button. */
  isAction?: boolean;
}

export function RowHeading({ label, caption, isAction = false }: RowHeadingProps): ReactElement {
  const { isStacked } = use(ComparisonContext);

  return (
    <View aria-hidden style={isStacked && styles.inlineHeading}>
      <AppText weight="medium">{label}</AppText>
      <View style={styles.caption}>
        <AppText
          variant="caption"
          weight={isAction ? 'semibold' : 'regular'}
          color={isAction ? 'accent' : 'textMuted'}
          style={styles.captionText}
        >
          {caption}
        </AppText>
        {isAction && <Icon icon={ChevronDown} color="accent" size={sizes.iconSmall} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.small },
  stackedRow: { flexWrap: 'wrap', rowGap: spacing.extraSmall },
  heading: { width: '27%' },
  stackedHeading: { width: '100%', marginTop: spacing.extraSmall },
  cell: { flex: 1 },
  inlineHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  captionText: { flexShrink: 1 },
});
