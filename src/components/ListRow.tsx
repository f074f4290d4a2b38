import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowContentProps, rowStyles } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** A short current value, shown before the chevron. */
  value?: string;
  isLoading?: boolean;
}

export function ListRow({
  onPress,
  value,
  isLoading = false,
  ...content
}: ListRowProps): ReactElement {
  return (
    <Touchable
      label={value === undefined ? content.label : `${content.label}, ${value}`}
      accessibilityHint={content.caption}
      onPress={onPress}
      disabled={isLoading}
      aria-busy={isLoading}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      {value !== undefined && (
        <AppText variant="small" color="textSecondary">
          {value}
        </AppText>
      )}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      )}
    </Touchable>
  );
}
