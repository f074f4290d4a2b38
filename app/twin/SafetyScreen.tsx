import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SafetyScreen(): ReactElement {
  return <View />;
}
