import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DecideScreen(): ReactElement {
  return <View />;
}
