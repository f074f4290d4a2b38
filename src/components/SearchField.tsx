import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, type TextInput, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { SearchQueryStore } from '@/hooks/useSearchQueryStore';
import { fonts, sizes, spacing } from '@/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { HideableView } from './HideableView';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface QueryInputProps extends AppTextInputProps {
  queryStore: SearchQueryStore;
  /** An element of the parent, so that a keystroke does not re-render it. */
  clearButton: ReactNode;
}

function QueryInput({ queryStore, clearButton, ...inputProps }: QueryInputProps): ReactElement {
  const query = useStore(queryStore);
  return (
    <>
      <AppTextInput
        {...inputProps}
        role="searchbox"
        value={query}
        onChangeText={(text) => queryStore.setState(text)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, query !== '' && styles.filledInput]}
      />
      <HideableView isHidden={query === ''} style={styles.clearButton}>
        {clearButton}
      </HideableView>
    </>
  );
}

interface SearchFieldProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  queryStore: SearchQueryStore;
  onFocusChange?: (isFocused: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  queryStore,
  onFocusChange,
  style,
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <InputBox inputRef={inputRef} isFocused={isFocused} style={[styles.box, style]}>
      <Icon icon={Search} color="textMuted" />
      <QueryInput
        inputRef={inputRef}
        queryStore={queryStore}
        aria-label={label}
        placeholder={label}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        clearButton={
          <IconButton
            icon={X}
            iconSize={18}
            label="Clear search"
            onPress={() => queryStore.setState('')}
          />
        }
      />
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: 10, paddingRight: spacing.extraSmall },
  input: { fontFamily: fonts.regular },
  filledInput: { marginRight: sizes.touchTarget },
  clearButton: { position: 'absolute', right: spacing.extraSmall },
});
