import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DividedColumns } from '@/components/DividedColumns';
import { Icon } from '@/components/Icon';

const HIGHLIGHTS = [
  { icon: Smartphone, text: 'Income stays\non this phone' },
  { icon: KeyRound, text: 'No account\nto get started' },
  { icon: ShieldCheck, text: 'No ads,\nno data sold' },
];

export function PrivacyHighlights(): ReactElement {
  return (
    <DividedColumns>
      {HIGHLIGHTS.map(({ icon, text }) => (
        <View key={text} style={styles.highlight}>
          <Icon icon={icon} color="accent" />
          <AppText variant="caption" color="textMuted" align="center">
            {text}
          </AppText>
        </View>
      ))}
    </DividedColumns>
  );
}

const styles = StyleSheet.create({
  highlight: { alignItems: 'center', gap: 6 },
});
