import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DialIcon } from '@/components/artwork/DialIcon';
import { DecisionActions } from '@/components/decide/DecisionActions';
import { DecisionCard } from '@/components/decide/DecisionCard';
import { type DecisionFilter, DecisionListHeader } from '@/components/decide/DecisionListHeader';
import { EmptyState } from '@/components/EmptyState';
import { InfoCallout } from '@/components/InfoCallout';
import { screenStyles } from '@/components/Screen';
import { decisionStore } from '@/store/decisionStore';
import { spacing } from '@/theme';
import type { Decision } from '@/types/decision';

/** Enough cards to fill the tallest phone below the tool cards. */
const INITIAL_CARD_COUNT = 6;
/** In screen heights. The default of 21 would render about 60 cards when the tab opens. */
const RENDER_WINDOW_SIZE = 3;

function EmptyList({ hasArchive }: { hasArchive: boolean }): ReactElement {
  return (
    <EmptyState
      illustration={<DialIcon size={84} />}
      title={hasArchive ? 'Everything is archived' : 'No decisions yet'}
      message="Test a raise or read an offer, then save it. It stays on this phone."
    >
      <InfoCallout
        title="Why save one?"
        message="You can reopen it when the terms change, and compare any two with today."
      />
    </EmptyState>
  );
}

export function DecideScreen(): ReactElement {
  const decisions = decisionStore.useStore((state) => state.decisions);
  const [filter, setFilter] = useState<DecisionFilter>('active');
  const [selectedDecision, setSelectedDecision] = useState<Decision | null>(null);
  const listRef = useRef<FlatList<Decision>>(null);
  useScrollToTop(listRef);

  const activeDecisions = decisions.filter(({ isArchived }) => !isArchived);
  const archivedDecisions = decisions.filter(({ isArchived }) => isArchived);
  const hasArchive = archivedDecisions.length > 0;
  // The filter control disappears with the last archived decision.
  if (filter === 'archived' && !hasArchive) setFilter('active');

  function showNewestDecision(): void {
    setFilter('active');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={screenStyles.screen}>
      <FlatList
        ref={listRef}
        data={filter === 'active' ? activeDecisions : archivedDecisions}
        renderItem={({ item }) => (
          <DecisionCard decision={item} onOpenActions={setSelectedDecision} />
        )}
        ListHeaderComponent={
          <DecisionListHeader
            activeCount={activeDecisions.length}
            archivedCount={archivedDecisions.length}
            filter={filter}
            onFilterChange={setFilter}
          />
        }
        ListEmptyComponent={<EmptyList hasArchive={hasArchive} />}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[screenStyles.content, styles.list]}
      />
      {selectedDecision && (
        <DecisionActions
          decision={selectedDecision}
          onDuplicated={showNewestDecision}
          onFinished={() => setSelectedDecision(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
});
