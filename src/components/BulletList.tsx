import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { BulletRow } from './BulletRow';
import { CardInset } from './Card';

interface BulletListProps {
  items: readonly { icon: LucideIcon; text: string }[];
  iconColor: ColorName;
  color?: ColorName;
}

export function BulletList({ items, ...colorProps }: BulletListProps): ReactElement {
  return (
    <CardInset style={styles.list}>
      {items.map(({ icon, text }) => (
        <BulletRow key={text} icon={icon} {...colorProps}>
          {text}
        </BulletRow>
      ))}
    </CardInset>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
