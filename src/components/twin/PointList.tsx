import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { AppText } from '../AppText';
import { CardInset } from '../Card';
import { Icon } from '../Icon';

interface PointListProps {
  points: readonly { icon: LucideIcon; text: string }[];
  color: ColorName;
}

export function PointList({ points, color }: PointListProps): ReactElement {
  return (
    <CardInset style={styles.list}>
      {points.map(({ icon, text }) => (
        <View key={text} style={styles.point}>
          <Icon icon={icon} color={color} size={18} />
          <AppText variant="small" color="textSecondary" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </CardInset>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap, paddingVertical: spacing.cardPadding },
  point: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
