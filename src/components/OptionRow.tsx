import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { RowContent, rowStyles } from './RowContent';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  caption?: string;
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
}

/** One of several exclusive choices. */
export function OptionRow({
  label,
  caption,
  isSelected,
  onSelect,
  isDisabled = false,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={caption}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onSelect}
      style={[rowStyles.row, styles.option, isSelected && styles.selected]}
    >
      <RowContent label={label} caption={caption} />
      {!isDisabled && <SelectionMark shape="circle" isSelected={isSelected} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.cardGap,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
});
