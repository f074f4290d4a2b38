import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { BulletRow } from '../BulletRow';
import { CardInset } from '../Card';

interface PointListProps {
  points: readonly { icon: LucideIcon; text: string }[];
  color: ColorName;
}

export function PointList({ points, color }: PointListProps): ReactElement {
  return (
    <CardInset style={styles.list}>
      {points.map(({ icon, text }) => (
        <BulletRow key={text} icon={icon} iconColor={color}>
          {text}
        </BulletRow>
      ))}
    </CardInset>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
});
