import type { ReactElement } from 'react';
import { View } from 'react-native';

export function KitDetailScreen(): ReactElement {
  return <View />;
}
