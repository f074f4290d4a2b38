import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** An icon tile beside a title and one or two sentences. */
export function FeatureRow({ icon, title, message, tone, style }: FeatureRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, style]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap, paddingVertical: spacing.cardPadding },
  text: { flex: 1, gap: 2 },
});
