import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { SplitRow } from '@/components/SplitRow';
import { useTimeFormatter } from '@/hooks/twin/useTimeFormatter';
import type { MatchSummary } from '@/services/api/twinTypes';

import type { SafetyAction } from './SafetyDialog';

interface EndedMatchCardProps {
  match: MatchSummary;
  onAction: (action: SafetyAction) => void;
}

/** A match has no name, so the times at which it began and ended identify it. */
export function EndedMatchCard({ match, onAction }: EndedMatchCardProps): ReactElement {
  const { formatDayAndTime } = useTimeFormatter();
  const startTime = formatDayAndTime(match.createdAt);
  const blockLabel = match.blockedByYou ? 'Blocked' : 'Block';

  return (
    <Card>
      <SplitRow>
        <View accessible style={styles.text}>
          <AppText weight="semibold">Matched {startTime}</AppText>
          {match.endedAt !== null && (
            <AppText variant="caption" color="textMuted">
              Ended {formatDayAndTime(match.endedAt)}
            </AppText>
          )}
        </View>
        {match.reportedByYou && <Badge tone="warning" label="Reported" />}
      </SplitRow>
      <Columns>
        <Button
          variant="destructiveOutline"
          icon={Ban}
          label={blockLabel}
          accessibilityLabel={`${blockLabel}: member matched ${startTime}`}
          isDisabled={match.blockedByYou}
          onPress={() => onAction('block')}
        />
        <Button
          variant="destructiveOutline"
          icon={Flag}
          label="Report"
          accessibilityLabel={`Report: member matched ${startTime}`}
          onPress={() => onAction('report')}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
