import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { setAmountsHidden, useAreAmountsHidden } from '@/store/preferencesStore';

import { IconButton } from './IconButton';

export function HideAmountsButton(): ReactElement {
  const areAmountsHidden = useAreAmountsHidden();

  function toggleAmounts(): void {
    // A field shows its text for as long as it has focus.
    Keyboard.dismiss();
    void setAmountsHidden(!areAmountsHidden);
  }

  return (
    <IconButton
      icon={areAmountsHidden ? EyeOff : Eye}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      color={areAmountsHidden ? 'accent' : 'textSecondary'}
      haptic="selection"
      onPress={toggleAmounts}
    />
  );
}
