import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { fieldStyles } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { ClearSearchButton } from '@/components/SearchField';
import { Touchable } from '@/components/Touchable';
import { PLACE_SEARCH_LABEL } from '@/text/place';
import { spacing } from '@/theme';

interface SearchButtonProps {
  query: string;
  onPress: () => void;
  onClear: () => void;
}

/** Looks like a search field that holds `query`, and opens the search screen. */
export function SearchButton({ query, onPress, onClear }: SearchButtonProps): ReactElement {
  const hasQuery = query !== '';
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Touchable
        label={hasQuery ? `${PLACE_SEARCH_LABEL}: ${query}` : PLACE_SEARCH_LABEL}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={Search} color="textMuted" />
        <AppText
          variant="button"
          weight="regular"
          color={hasQuery ? 'textPrimary' : 'textMuted'}
          numberOfLines={1}
          style={styles.text}
        >
          {hasQuery ? query : PLACE_SEARCH_LABEL}
        </AppText>
      </Touchable>
      {hasQuery && <ClearSearchButton onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginTop: spacing.medium,
    marginBottom: 10,
    marginHorizontal: spacing.screenPadding,
    paddingLeft: 0,
    paddingRight: 0,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingLeft: spacing.cardGap,
  },
  text: { flex: 1 },
});
