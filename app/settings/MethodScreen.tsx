import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MethodScreen(): ReactElement {
  return <View />;
}
