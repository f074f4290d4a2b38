import type { ReactElement } from 'react';
import { View } from 'react-native';

export function KitPurchaseScreen(): ReactElement {
  return <View />;
}
