import type { LucideIcon } from 'lucide-react-native';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A custom graphic before the label. */
  children?: ReactNode;
}

export function Badge({ label, tone = 'neutral', icon, children }: BadgeProps): ReactElement {
  const { fill, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.iconSmall} />}
      {children}
      <AppText
        variant="caption"
        weight="medium"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Marks figures that are modelled rather than measured. */
export function ModelBadge(): ReactElement {
  return <Badge label="model" tone="model" icon={Sigma} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    maxWidth: '100%',
    paddingVertical: spacing.extraSmall,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

/** Marks a figure that depends on a place without a profile. */
export function UnverifiedBadge(): ReactElement {
  return <Badge label="no verified data" tone="warning" />;
}
