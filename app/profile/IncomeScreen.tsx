import type { ReactElement } from 'react';
import { View } from 'react-native';

export function IncomeScreen(): ReactElement {
  return <View />;
}
