import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/Footnote';
import { spacing } from '@/theme';

export function CoverageFootnote(): ReactElement {
  return (
    <View style={styles.footnote}>
      <Footnote icon={Info} align="left">
        Being listed does not mean verified data exists.
      </Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.extraSmall, paddingBottom: spacing.medium },
});
