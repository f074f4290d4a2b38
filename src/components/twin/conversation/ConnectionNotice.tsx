import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError, OFFLINE_TITLE } from '@/text/errorText';
import { sizes, spacing, tones } from '@/theme';

interface ConnectionNoticeProps {
  /** The failure of the last refetch, if it failed. */
  error: Error | null;
  onRetry: () => void;
}

/** Says that the messages below it may be outdated, and leaves them readable. */
export function ConnectionNotice({ error, onRetry }: ConnectionNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const title = isOnline ? error && describeError(error).title : OFFLINE_TITLE;
  useAnnouncement(title);
  if (title === null) return null;

  return (
    <View style={styles.notice}>
      <Icon icon={WifiOff} color="warning" size={18} />
      <AppText role="alert" variant="small" weight="medium" color="warning" style={styles.title}>
        {title}
      </AppText>
      {isOnline && <Button variant="text" label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.screenPadding,
    paddingRight: spacing.small,
    backgroundColor: tones.warning.fill,
  },
  title: { flex: 1 },
});
