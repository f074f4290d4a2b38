import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import type { SelectOption } from '@/types/selectOption';

import { AppText } from './AppText';
import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  /** The text in the closed field: the chosen option, or a prompt to choose one. */
  valueLabel: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
  onPress: () => void;
}

/** The closed state of a picker. */
export function PickerButton({
  valueLabel,
  prefix,
  suffix,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${valueLabel}`}
        onPress={handlePress}
        style={[
          fieldStyles.box,
          styles.box,
          fieldProps.error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {prefix}
        <AppText weight="medium" style={styles.value}>
          {valueLabel}
        </AppText>
        {suffix}
        <Icon icon={ChevronDown} color="textMuted" size={18} />
      </Touchable>
    </Field>
  );
}

interface PickerFieldProps extends Omit<PickerButtonProps, 'onPress'> {
  options: readonly SelectOption[];
  value: string | null;
  onChange: (value: string) => void;
  /** Content above the picker in the open sheet. */
  children?: ReactNode;
}

export function PickerField({
  options,
  value,
  onChange,
  children,
  ...buttonProps
}: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton {...buttonProps} onPress={() => setIsOpen(true)} />
      <PickerSheet
        title={buttonProps.label}
        isVisible={isOpen}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        {children}
      </PickerSheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.small, paddingVertical: spacing.extraSmall },
  value: { flex: 1 },
});
