import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RaiseTestScreen(): ReactElement {
  return <View />;
}
