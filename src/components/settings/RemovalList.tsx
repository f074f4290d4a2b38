import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { BulletRow } from '../BulletRow';
import { CardInset } from '../Card';

export function RemovalList({ items }: { items: string[] }): ReactElement {
  return (
    <CardInset style={styles.list}>
      {items.map((item) => (
        <BulletRow key={item} icon={X} iconColor="negative" color="textPrimary">
          {item}
        </BulletRow>
      ))}
    </CardInset>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
});
