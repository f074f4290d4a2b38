import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { fieldStyles } from '@/components/Field';
import { lockedBoxStyle } from '@/components/form/NumberField';
import { IconButton } from '@/components/IconButton';
import type { CountField } from '@/hooks/useJobFields';

interface CompactStepperProps extends CountField {
  label: string;
  isLocked?: boolean;
}

/** A stepper with the size and the border of a table's text field. */
export function CompactStepper({
  label,
  value,
  min,
  max,
  onChange,
  isLocked = false,
}: CompactStepperProps): ReactElement {
  function renderButton(step: 1 | -1): ReactElement {
    const nextValue = value + step;
    return (
      <IconButton
        icon={step > 0 ? Plus : Minus}
        iconSize={18}
        label={`${step > 0 ? 'Increase' : 'Decrease'} ${label}`}
        color="accent"
        haptic="selection"
        isDisabled={isLocked || nextValue < min || nextValue > max}
        onPress={() => {
          onChange(nextValue);
          AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
        }}
      />
    );
  }

  return (
    <View style={[fieldStyles.box, styles.box, isLocked && lockedBoxStyle]}>
      {renderButton(-1)}
      <AppText
        isFigure
        variant="button"
        color={isLocked ? 'textMuted' : 'textPrimary'}
        aria-label={`${label}: ${value}`}
      >
        {value}
      </AppText>
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: 0, paddingHorizontal: 0 },
});
