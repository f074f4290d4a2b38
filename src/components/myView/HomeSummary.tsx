import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfidenceBadge } from '@/components/ConfidenceBadge';
import { SplitRow } from '@/components/SplitRow';
import type { HomeModel } from '@/types/incomeOverview';

export function HomeSummary({
  home: { place, dataYear, confidence },
}: {
  home: HomeModel;
}): ReactElement {
  return (
    <SplitRow>
      <View style={styles.place}>
        <AppText role="heading" variant="subheading">
          {place.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Data year {dataYear}
          {place.profile === null && ' · no verified data'}
        </AppText>
      </View>
      <ConfidenceBadge confidence={confidence} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  place: { flexShrink: 1 },
});
