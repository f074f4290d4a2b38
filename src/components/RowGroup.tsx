import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/theme';

import { Card } from './Card';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card that holds only rows. */
export function RowCard({ tone, children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
  card: { paddingVertical: 0 },
});
