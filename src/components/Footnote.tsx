import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FootnoteProps {
  icon?: LucideIcon;
  align?: 'left' | 'center';
  color?: ColorName;
  children: ReactNode;
}

export const Footnote = memo(function Footnote({
  icon,
  align = 'center',
  color = 'textMuted',
  children,
}: FootnoteProps): ReactElement {
  const text = (
    <AppText variant="caption" color={color} align={align} style={icon && styles.text}>
      {children}
    </AppText>
  );
  if (!icon) return text;

  return (
    <View style={[styles.row, align === 'center' && styles.centered]}>
      <Icon icon={icon} color={color} size={sizes.iconSmall} style={styles.icon} />
      {text}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: 1.5 },
  text: { flexShrink: 1 },
});
