import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, type Tone, tones } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Announces the banner to screen readers when it appears. */
  isAlert?: boolean;
  /** Actions, below the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isAlert = false,
  children,
}: BannerProps): ReactElement {
  const { foreground } = tones[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('\n') : null);

  return (
    <Card tone={tone} style={styles.banner}>
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.row}>
        <Icon icon={icon} color={foreground} />
        <View style={styles.text}>
          <AppText weight="semibold" color={foreground}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="small" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.cardGap, borderRadius: radii.banner },
  row: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1, gap: 2 },
});
