import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DecisionRoomScreen(): ReactElement {
  return <View />;
}
