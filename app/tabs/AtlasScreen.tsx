import type { ReactElement } from 'react';
import { View } from 'react-native';

export function AtlasScreen(): ReactElement {
  return <View />;
}
