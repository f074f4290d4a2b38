import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TwinThreadScreen(): ReactElement {
  return <View />;
}
