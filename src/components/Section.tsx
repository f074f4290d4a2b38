import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface SectionProps {
  title: string;
  /** A badge, caption or text button at the end of the title line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  const heading = (
    <AppText role="heading" variant="overline" color="accent">
      {title}
    </AppText>
  );

  return (
    <View style={styles.section}>
      {accessory ? (
        <SplitRow>
          {heading}
          {accessory}
        </SplitRow>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.medium, marginTop: spacing.sectionGap - spacing.cardGap },
});
