import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ShareScreen(): ReactElement {
  return <View />;
}
