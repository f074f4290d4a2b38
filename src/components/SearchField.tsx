import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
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

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchFieldProps, 'onChangeText'>): ReactElement {
  return (
    <IconButton icon={X} iconSize={18} label="Clear search" onPress={() => onChangeText('')} />
  );
});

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
      suffix={value !== '' && <ClearButton onChangeText={onChangeText} />}
      boxStyle={styles.box}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 10, paddingRight: spacing.extraSmall },
  input: { fontFamily: fonts.regular },
});
