import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { type ColorName, typography } from '@/theme';

import { AppText } from './AppText';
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
  const fontScale = useFontScale('bodyCompact');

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
