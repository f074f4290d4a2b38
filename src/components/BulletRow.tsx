import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, typography } from '@/theme';

import { AppText, getMaxFontScale } from './AppText';
import { Icon } from './Icon';

interface BulletRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  color?: ColorName;
  children: string;
}

/** One item of a short list, with an icon as its bullet. */
export function BulletRow({
  icon,
  iconColor,
  color = 'textSecondary',
  children,
}: BulletRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('bodyCompact'));

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: typography.bodyCompact.lineHeight * fontScale }]}>
        <Icon icon={icon} color={iconColor} size={16} />
      </View>
      <AppText variant="bodyCompact" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
