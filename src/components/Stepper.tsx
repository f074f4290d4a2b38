import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { RowContent, rowStyles } from './RowContent';

interface StepperProps {
  label: string;
  caption?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A row that changes a whole number by one. Place it in a RowCard. */
export function Stepper({ label, caption, value, min, max, onChange }: StepperProps): ReactElement {
  const isStacked = useIsLargeText();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <View style={[rowStyles.row, isStacked && styles.stackedRow]}>
      <View style={[styles.content, isStacked && styles.stackedContent]}>
        <RowContent label={label} caption={caption} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          color="accent"
          haptic="selection"
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
          style={[styles.button, value <= min && styles.disabledButton]}
        />
        <AppText
          isFigure
          variant="subheading"
          align="center"
          aria-label={`${label}: ${value}`}
          style={styles.value}
        >
          {value}
        </AppText>
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          color="accent"
          haptic="selection"
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
          style={[styles.button, value >= max && styles.disabledButton]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedRow: { flexWrap: 'wrap' },
  content: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  stackedContent: { flexBasis: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: radii.control, backgroundColor: colors.border },
  disabledButton: { backgroundColor: colors.surfaceRaised },
  value: { minWidth: 40 },
});
