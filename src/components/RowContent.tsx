import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface RowContentProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** The icon, label and caption that list rows, switches, checkboxes and steppers share. */
export function RowContent({ label, caption, icon, isDestructive }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'negative' : 'accent'} />}
      <View style={rowStyles.text}>
        <AppText weight="medium" color={isDestructive ? 'negative' : 'textPrimary'}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
