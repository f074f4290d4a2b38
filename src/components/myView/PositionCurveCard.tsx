import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isRange } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DistributionCurve } from '@/components/charts/DistributionCurve';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SplitRow } from '@/components/SplitRow';
import { describeLocalScope } from '@/text/position';
import type { IncomeOverview } from '@/types/incomeOverview';

/** The global model sums one curve for each country; the chart sketches it as a single curve. */
const GLOBAL_SKETCH_SPREAD = 0.8;

const CURVE_OPTIONS = [
  { value: 'global', label: 'Global' },
  { value: 'local', label: 'Local' },
] as const;

export function PositionCurveCard({ overview }: { overview: IncomeOverview }): ReactElement {
  const [curveName, setCurveName] = useState<'global' | 'local'>('global');
  const { home, globalPercentile, localPercentile } = overview;
  const curve =
    curveName === 'global'
      ? { percentile: globalPercentile, incomeSpread: GLOBAL_SKETCH_SPREAD, scope: 'worldwide' }
      : {
          percentile: localPercentile,
          incomeSpread: home.incomeSpread,
          scope: describeLocalScope(home.place),
        };

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="subheading" style={styles.title}>
          Where you stand
        </AppText>
        <SegmentedControl
          label="Curve"
          options={CURVE_OPTIONS}
          value={curveName}
          onChange={setCurveName}
          style={styles.control}
        />
      </SplitRow>
      <DistributionCurve {...curve} />
      <AppText variant="small" color="textSecondary">
        A sketch of modelled incomes {curve.scope}.{' '}
        {isRange(curve.percentile)
          ? 'With no verified data, yours could be anywhere in the gold part.'
          : 'The shaded part sits below yours.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Beside the title the control keeps its size; on a line of its own it fills the width.
  title: { flexGrow: 100 },
  control: { flexGrow: 1 },
});
