import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { setAmountsHidden, useAreAmountsHidden } from '@/store/preferencesStore';

import { IconButton } from './IconButton';

export function HideAmountsButton(): ReactElement {
  const areAmountsHidden = useAreAmountsHidden();
  return (
    <IconButton
      icon={areAmountsHidden ? EyeOff : Eye}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      color={areAmountsHidden ? 'accent' : 'textSecondary'}
      haptic="selection"
      onPress={() => void setAmountsHidden(!areAmountsHidden)}
    />
  );
}
