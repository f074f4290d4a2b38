import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateSavedChanges, isCompleteDecision } from '@/calculations/comparison';
import { isRange } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { type Metric, MetricStrip } from '@/components/MetricStrip';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveStatus } from '@/store/decisionActions';
import { getChangeColor } from '@/text/change';
import { describeDecision } from '@/text/decisionSummary';
import { formatEstimatedChange } from '@/text/estimateDirection';
import { spacing } from '@/theme';
import type { DecisionChanges } from '@/types/comparison';
import type { Decision, DecisionStatus } from '@/types/decision';
import type { Formatter } from '@/utils/formatter';

import { RangeMetrics } from './RangeMetrics';
import { STATUS_BADGES } from './statusBadges';

type DecisionRoute = 'KitDetail' | 'KitPurchase' | 'OfferReader' | 'RaiseTest';

function getDecisionRoute({ type }: Decision, activeStatus: DecisionStatus): DecisionRoute {
  if (activeStatus === 'kitPurchased') return 'KitDetail';
  if (activeStatus === 'purchasePending') return 'KitPurchase';
  return type === 'offer' ? 'OfferReader' : 'RaiseTest';
}

function listMetrics({ type }: Decision, changes: DecisionChanges, formatter: Formatter): Metric[] {
  const { moneyChange, lifeHourChange, annualHoursChange } = changes;
  return [
    {
      label: type === 'offer' ? 'Money' : 'Real Raise',
      value: formatEstimatedChange(moneyChange, formatter),
      color: getChangeColor(moneyChange),
    },
    {
      label: 'Life-Hour',
      value: formatEstimatedChange(lifeHourChange, formatter),
      color: getChangeColor(lifeHourChange),
    },
    { label: 'Time a year', value: formatter.formatHoursChange(annualHoursChange) },
  ];
}

interface DecisionCardProps {
  decision: Decision;
  onOpenActions: (decision: Decision) => void;
}

export const DecisionCard = memo(function DecisionCard({
  decision,
  onOpenActions,
}: DecisionCardProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const activeStatus = useActiveStatus(decision);
  const badge = STATUS_BADGES[decision.isArchived ? 'archived' : activeStatus];
  const summary = describeDecision(decision, formatter);
  const changes = isCompleteDecision(decision) ? calculateSavedChanges(decision) : null;
  const metrics = changes ? listMetrics(decision, changes, formatter) : [];
  const hasRanges = changes !== null && isRange(changes.moneyChange);
  const Metrics = hasRanges ? RangeMetrics : MetricStrip;
  const metricLabels = metrics.map(({ label, value }) => `${label} ${value}`);

  return (
    <View>
      <Touchable
        label={[decision.name, badge.label, summary, ...metricLabels].join(', ')}
        accessibilityHint={hasRanges ? 'No verified data, low confidence' : undefined}
        onPress={() =>
          navigation.navigate(getDecisionRoute(decision, activeStatus), { decisionId: decision.id })
        }
      >
        <Card style={styles.card}>
          <View>
            <SplitRow style={styles.titleRow}>
              <AppText weight="semibold" numberOfLines={3} style={styles.name}>
                {decision.name}
              </AppText>
              <Badge {...badge} />
            </SplitRow>
            <AppText variant="caption" color="textMuted">
              {summary}
            </AppText>
          </View>
          {changes && <Metrics metrics={metrics} />}
        </Card>
      </Touchable>
      {/* A sibling of the card: screen readers cannot reach a button inside another. */}
      <IconButton
        icon={EllipsisVertical}
        iconSize={20}
        label={`Options for ${decision.name}`}
        onPress={() => onOpenActions(decision)}
        style={styles.optionsButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.cardGap },
  titleRow: { marginRight: spacing.sectionGap, marginBottom: 2 },
  name: { maxWidth: '100%' },
  optionsButton: { position: 'absolute', top: 6, right: 0 },
});
