import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MyViewScreen(): ReactElement {
  return <View />;
}
