import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { radii, spacing, type Tone, tones } from '@/theme';

interface NoticeLinkProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

/** A pressable notice for a pending action. */
export function NoticeLink({ tone, icon, title, message, onPress }: NoticeLinkProps): ReactElement {
  return (
    <Touchable label={title} accessibilityHint={message} onPress={onPress}>
      <Card tone={tone} style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyCompact" weight="semibold">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {message}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color={tones[tone].foreground} size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.medium,
    borderRadius: radii.banner,
  },
  text: { flex: 1 },
});
