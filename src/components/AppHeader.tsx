import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { HeaderFrame } from './HeaderFrame';
import { HideAmountsButton } from './HideAmountsButton';
import { IconButton } from './IconButton';
import { LogoTile } from './LogoTile';
import { Wordmark } from './Wordmark';

export function AppHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderFrame>
      <View style={styles.brand}>
        <LogoTile />
        <Wordmark />
      </View>
      <HideAmountsButton />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.medium,
  },
});
