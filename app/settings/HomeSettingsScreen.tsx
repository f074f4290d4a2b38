import type { ReactElement } from 'react';
import { View } from 'react-native';

export function HomeSettingsScreen(): ReactElement {
  return <View />;
}
