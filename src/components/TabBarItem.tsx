import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useId } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const GLOW_RADIUS = 30;

// VoiceOver does not announce the `tab` role, so React Navigation uses `button` on iOS too.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabGlow(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={GLOW_RADIUS * 2} height={GLOW_RADIUS * 2} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  badgeCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role={TAB_ROLE}
      label={badgeCount > 0 ? `${label}, ${badgeCount} waiting for you` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      {isSelected && <TabGlow />}
      <View>
        <Icon icon={icon} color={color} size={22} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="caption"
              weight="semibold"
              color="textOnAccent"
              allowFontScaling={false}
            >
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.tabBar, paddingTop: 10 },
  glow: { position: 'absolute', top: -spacing.small },
  badge: {
    position: 'absolute',
    top: -6,
    left: 15,
    width: 22,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.model,
  },
  underline: { width: 20, height: 3, borderRadius: radii.pill },
  selectedUnderline: { backgroundColor: colors.accent },
});
