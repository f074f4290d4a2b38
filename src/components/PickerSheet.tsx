import { Picker } from '@react-native-picker/picker';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, sizes, spacing } from '@/theme';
import type { SelectOption } from '@/types/selectOption';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { fieldStyles } from './Field';

interface PickerSheetProps {
  title: string;
  isVisible: boolean;
  options: readonly SelectOption[];
  value: string | null;
  onChange: (value: string) => void;
  onClose: () => void;
  /** Content above the picker, such as a search field that narrows `options`. */
  children?: ReactNode;
}

/** The platform's picker in a sheet. The choice applies only when the user confirms it. */
export function PickerSheet({
  title,
  isVisible,
  options,
  value,
  onChange,
  onClose,
  children,
}: PickerSheetProps): ReactElement {
  const [pendingValue, setPendingValue] = useState<string | null>(null);
  const selectedOption =
    options.find((option) => option.value === (pendingValue ?? value)) ?? options[0];

  function confirmSelection(): void {
    if (selectedOption) onChange(selectedOption.value);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setPendingValue(null)}
      footer={<Button label="Choose" isDisabled={!selectedOption} onPress={confirmSelection} />}
    >
      {children}
      {selectedOption && (
        <View style={[fieldStyles.box, styles.box]}>
          <Picker
            accessibilityLabel={title}
            prompt={title}
            selectedValue={selectedOption.value}
            onValueChange={setPendingValue}
            dropdownIconColor={colors.accent}
            style={styles.picker}
            itemStyle={styles.item}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </View>
      )}
    </BottomSheet>
  );
}

const itemText = { fontFamily: fonts.medium, fontSize: 17, color: colors.textPrimary };

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.small, overflow: 'hidden' },
  picker: {
    ...itemText,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    borderWidth: 0,
    backgroundColor: colors.inputBackground,
  },
  item: { ...itemText, height: 160 },
});
