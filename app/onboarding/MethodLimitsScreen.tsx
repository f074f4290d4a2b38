import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MethodLimitsScreen(): ReactElement {
  return <View />;
}
