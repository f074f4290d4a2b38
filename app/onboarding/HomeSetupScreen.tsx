import type { ReactElement } from 'react';
import { View } from 'react-native';

export function HomeSetupScreen(): ReactElement {
  return <View />;
}
