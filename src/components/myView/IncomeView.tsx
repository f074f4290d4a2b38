import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';

import { calculateIncomeOverview } from '@/calculations/incomeOverview';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { FeatureRow } from '@/components/FeatureRow';
import { Footnote } from '@/components/Footnote';
import { FormulaButton } from '@/components/formula/FormulaButton';
import { RowCard } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { ESTIMATE_DISCLAIMER } from '@/text/disclaimer';
import { buildLifeHourFormula } from '@/text/formulas/lifeHourFormula';
import { buildIncomeLensFormula } from '@/text/formulas/positionFormulas';
import { describeExchangeRate } from '@/text/place';
import { describeCommuteEffect } from '@/text/workday';
import type { Formula } from '@/types/formula';
import type { Profile, ProfileIncome } from '@/types/profile';

import { HomeSummary } from './HomeSummary';
import { IncomeLensCard } from './IncomeLensCard';
import { LifeHourHero } from './LifeHourHero';
import { LowConfidenceNotice } from './LowConfidenceNotice';
import { MetricGrid } from './MetricGrid';
import { PositionCurveCard } from './PositionCurveCard';

interface IncomeViewProps {
  profile: Profile;
  income: ProfileIncome;
  onExplain: (formula: Formula) => void;
}

/** Memoized, so that opening a formula sheet does not redraw the artwork and charts. */
export const IncomeView = memo(function IncomeView({
  profile,
  income,
  onExplain,
}: IncomeViewProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const overview = calculateIncomeOverview(profile, income);
  const commuteEffect = describeCommuteEffect(overview, formatter);
  const exchangeRates = [overview.localExchangeRate, overview.usdExchangeRate]
    .filter((rate) => rate !== null)
    .map((rate) => describeExchangeRate(rate, formatter));

  function explainLifeHour(): void {
    onExplain(buildLifeHourFormula(overview, income.pay, formatter));
  }

  function editAssumptions(): void {
    navigation.navigate('Income', { showsAssumptionsFirst: true });
  }

  return (
    <Screen hero={<LifeHourHero overview={overview} onPress={explainLifeHour} />}>
      <HomeSummary home={overview.home} />
      <MetricGrid overview={overview} householdSize={profile} onExplain={onExplain} />
      {overview.home.confidence === 'low' && (
        <LowConfidenceNotice overview={overview} onEditAssumptions={editAssumptions} />
      )}
      <PositionCurveCard overview={overview} />
      <IncomeLensCard
        overview={overview}
        onExplain={() => onExplain(buildIncomeLensFormula(overview, formatter))}
      />
      <FormulaButton
        label={`${commuteEffect.title}. ${commuteEffect.message}`}
        onPress={explainLifeHour}
      >
        <RowCard>
          <FeatureRow icon={Route} tone="info" {...commuteEffect} />
        </RowCard>
      </FormulaButton>
      <Columns>
        <Button
          variant="secondary"
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate('Income')}
        />
        <Button
          label="Share"
          icon={Share}
          onPress={() => navigation.navigate('Share', { kind: 'position' })}
        />
      </Columns>
      <Footnote>{[...new Set(exchangeRates), ESTIMATE_DISCLAIMER].join('\n')}</Footnote>
    </Screen>
  );
});
