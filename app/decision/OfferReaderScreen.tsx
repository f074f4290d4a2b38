import type { ReactElement } from 'react';
import { View } from 'react-native';

export function OfferReaderScreen(): ReactElement {
  return <View />;
}
