import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, type TextInput, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { SearchQueryStore } from '@/hooks/useSearchQueryStore';
import { fonts, sizes, spacing } from '@/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface QueryInputProps extends AppTextInputProps {
  queryStore: SearchQueryStore;
}

function QueryInput({ queryStore, ...inputProps }: QueryInputProps): ReactElement {
  const query = useStore(queryStore);
  return (
    <AppTextInput
      {...inputProps}
      role="searchbox"
      value={query}
      onChangeText={(text) => queryStore.setState(text)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
    />
  );
}

interface ClearButtonSlotProps {
  queryStore: SearchQueryStore;
  children: ReactNode;
}

/** Hides its children while the query is empty. They stay mounted, so the first key mounts nothing. */
function ClearButtonSlot({ queryStore, children }: ClearButtonSlotProps): ReactElement {
  const isHidden = useStore(queryStore, (query) => query === '');
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.slot, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

export function ClearSearchButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton icon={X} iconSize={18} label="Clear search" onPress={onPress} />;
}

interface SearchFieldProps extends Pick<AppTextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** The placeholder and the screen-reader label. */
  label: string;
  queryStore: SearchQueryStore;
  /** Replaces the search icon. */
  prefix?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  queryStore,
  prefix,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearQuery(): void {
    queryStore.setState('');
    inputRef.current?.focus();
  }

  return (
    <InputBox inputRef={inputRef} isFocused={isFocused} style={[styles.box, style]}>
      {prefix ?? <Icon icon={Search} color="textMuted" style={styles.icon} />}
      <QueryInput
        {...inputProps}
        inputRef={inputRef}
        queryStore={queryStore}
        aria-label={label}
        placeholder={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <ClearButtonSlot queryStore={queryStore}>
        <ClearSearchButton onPress={clearQuery} />
      </ClearButtonSlot>
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingLeft: 0, paddingRight: 0 },
  icon: { width: sizes.touchTarget, paddingLeft: spacing.cardGap },
  input: { fontFamily: fonts.regular },
  // The input extends to the button's icon, so that its placeholder fits a 320-point screen.
  slot: { marginLeft: -spacing.medium },
  hidden: { opacity: 0 },
});
