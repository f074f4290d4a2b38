import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon icon={Search} color="textMuted" />}
      suffix={
        value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      boxStyle={styles.box}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 10, paddingRight: spacing.extraSmall },
  input: { fontFamily: fonts.regular },
});
