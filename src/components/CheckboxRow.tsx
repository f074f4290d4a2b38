import type { ReactElement, ReactNode } from 'react';

import { RowContent, rowStyles } from './RowContent';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  caption?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** A badge at the end of the row. */
  accessory?: ReactNode;
}

export function CheckboxRow({
  label,
  caption,
  isChecked,
  onChange,
  accessory,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={caption}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={rowStyles.row}
    >
      <SelectionMark shape="square" isSelected={isChecked} />
      <RowContent label={label} caption={caption} />
      {accessory}
    </Touchable>
  );
}
