import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PlaceDetailScreen(): ReactElement {
  return <View />;
}
