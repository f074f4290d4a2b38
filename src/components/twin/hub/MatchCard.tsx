import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showErrorToast } from '@/components/ErrorNotice';
import { Footnote } from '@/components/Footnote';
import { showToast } from '@/components/Toast';
import { MatchIllustration } from '@/components/twin/MatchIllustration';
import { useTimeFormatter } from '@/hooks/twin/useTimeFormatter';
import { useTwinMutation } from '@/hooks/twin/useTwinMutations';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CurrentMatch, Quota } from '@/services/api/twinTypes';
import { describePendingMatch } from '@/text/twin/pendingMatch';
import { describeQuota } from '@/text/twin/time';
import { spacing } from '@/theme';

const NAME_TEXT_PROPS = {
  variant: 'small',
  weight: 'semibold',
  maxFontSizeMultiplier: 1.2,
} as const;

interface MatchCardProps {
  match: CurrentMatch;
  waveQuota: Quota;
}

export function MatchCard({ match, waveQuota }: MatchCardProps): ReactElement {
  const navigation = useNavigation();
  const timeFormatter = useTimeFormatter();
  const waving = useTwinMutation((apiClient) => apiClient.sendWave());
  const isPending = match.state === 'pending';
  const pendingText = isPending ? describePendingMatch(match, timeFormatter) : null;
  const isWavePrimary = waveQuota.remaining > 0 && !(isPending && match.youWaved);
  useAnnouncement(pendingText?.title ?? 'Your match is active');

  function sendWave(): void {
    waving
      .mutateAsync()
      .then(() => showToast({ tone: 'accent', icon: Hand, title: 'Wave sent' }), showErrorToast);
  }

  return (
    <Card tone="model" style={styles.card}>
      <View aria-hidden style={styles.members}>
        <AppText {...NAME_TEXT_PROPS} color="accent" align="right" style={styles.name}>
          You
        </AppText>
        <MatchIllustration scene="matched" size="compact" />
        <AppText {...NAME_TEXT_PROPS} color="model" style={styles.name}>
          Twin
        </AppText>
      </View>
      {pendingText && (
        <View style={styles.text}>
          <AppText role="heading" variant="heading" align="center">
            {pendingText.title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {pendingText.message}
          </AppText>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          variant={isWavePrimary ? 'primary' : 'secondary'}
          icon={Hand}
          label={pendingText?.waveLabel ?? 'Wave'}
          haptic="impact"
          isLoading={waving.isPending}
          onPress={sendWave}
          style={styles.action}
        />
        {!isPending && (
          <Button
            variant="secondary"
            label="Open thread"
            onPress={() => navigation.navigate('TwinThread')}
            style={styles.action}
          />
        )}
      </View>
      <Footnote>{describeQuota(waveQuota, 'Waves', timeFormatter)}</Footnote>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.medium },
  members: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginHorizontal: -spacing.medium,
    paddingVertical: 6,
  },
  name: { flex: 1 },
  text: { gap: 6, paddingBottom: spacing.extraSmall },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  action: { flexGrow: 1, minWidth: '40%' },
});
