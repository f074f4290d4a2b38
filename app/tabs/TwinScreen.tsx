import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TwinScreen(): ReactElement {
  return <View />;
}
