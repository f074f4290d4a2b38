import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { SafetyRequest } from '@/components/twin/safety/SafetyDialog';
import type { CurrentMatch, JourneyBand, Quota } from '@/services/api/twinTypes';
import { sizes, spacing } from '@/theme';

import { HubLinks } from './HubLinks';
import { JourneyCard } from './JourneyCard';
import { JourneyChangeNotice } from './JourneyChangeNotice';
import { MatchCard } from './MatchCard';
import { MatchNotices } from './MatchNotices';
import { OptInSwitch } from './OptInSwitch';

const SAFETY_BUTTONS = [
  { action: 'leave', label: 'Leave', icon: LogOut, variant: 'secondary' },
  { action: 'block', label: 'Block', icon: Ban, variant: 'destructiveOutline' },
  { action: 'report', label: 'Report', icon: Flag, variant: 'destructiveOutline' },
] as const;

interface MatchViewProps {
  match: CurrentMatch;
  journeyBand: JourneyBand;
  waveQuota: Quota;
  onSafetyRequest: (request: SafetyRequest) => void;
}

export function MatchView({
  match,
  journeyBand,
  waveQuota,
  onSafetyRequest,
}: MatchViewProps): ReactElement {
  return (
    <>
      <MatchCard match={match} waveQuota={waveQuota} />
      <MatchNotices match={match} />
      <JourneyChangeNotice sharedBand={journeyBand} />
      {match.twinJourneyBand && (
        <JourneyCard
          journeys={{ you: journeyBand, twin: match.twinJourneyBand }}
          areCompared={match.journeysCompared}
        />
      )}
      <OptInSwitch
        isOn
        onChange={() => onSafetyRequest({ action: 'withdraw', matchId: match.id })}
      />
      <View style={styles.safetyButtons}>
        {SAFETY_BUTTONS.map(({ action, ...buttonProps }) => (
          <Button
            key={action}
            {...buttonProps}
            onPress={() => onSafetyRequest({ action, matchId: match.id })}
            style={styles.safetyButton}
          />
        ))}
      </View>
      <HubLinks isOptedIn />
    </>
  );
}

const styles = StyleSheet.create({
  safetyButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  safetyButton: { flexGrow: 1, gap: 6, minHeight: sizes.touchTarget, paddingHorizontal: 6 },
});
