import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TwinOptInScreen(): ReactElement {
  return <View />;
}
