import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CompareScreen(): ReactElement {
  return <View />;
}
