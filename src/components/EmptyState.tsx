import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface EmptyStateProps {
  title: string;
  message: string;
  tone?: Tone;
  illustration?: ReactNode;
  /** A callout and actions, below the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardPadding, padding: spacing.screenPadding },
  illustration: { alignItems: 'center' },
  text: { gap: 6 },
});
