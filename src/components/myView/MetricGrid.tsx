import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ComponentProps, ReactElement } from 'react';

import { getBounds } from '@/calculations/estimate';
import { getPositionBounds } from '@/calculations/positionPrecision';
import { Columns } from '@/components/Columns';
import { useFormatter } from '@/hooks/useFormatter';
import {
  buildBuyingPowerFormula,
  buildHouseholdFormula,
} from '@/text/formulas/buyingPowerFormulas';
import {
  buildGlobalPositionFormula,
  buildLocalPositionFormula,
} from '@/text/formulas/positionFormulas';
import { describeHousehold } from '@/text/household';
import { describeLocalScope, describePosition } from '@/text/position';
import type { Estimate } from '@/types/estimate';
import type { Formula } from '@/types/formula';
import type { IncomeOverview } from '@/types/incomeOverview';
import type { Household } from '@/types/profile';

import { MetricCard } from './MetricCard';

/** Puts the reference index of 100 in the middle of the meter. */
const DEFAULT_INDEX_METER_MAX = 200;

interface PositionCardProps extends Pick<
  ComponentProps<typeof MetricCard>,
  'title' | 'icon' | 'onPress'
> {
  percentile: Estimate;
  scope: string;
}

function PositionCard({ percentile, scope, ...cardProps }: PositionCardProps): ReactElement {
  const { prefix, figure, suffix = 'of' } = describePosition(percentile, useFormatter());
  return (
    <MetricCard
      {...cardProps}
      tone="info"
      prefix={prefix}
      figure={figure}
      caption={`${suffix} modelled earners ${scope}`}
      meterBounds={getPositionBounds(percentile)}
      meterMax={100}
    />
  );
}

interface MetricGridProps {
  overview: IncomeOverview;
  householdSize: Household;
  onExplain: (formula: Formula) => void;
}

export function MetricGrid({ overview, householdSize, onExplain }: MetricGridProps): ReactElement {
  const formatter = useFormatter();
  const { home, globalPercentile, localPercentile, buyingPower, household } = overview;
  const indexMeterMax = Math.max(
    DEFAULT_INDEX_METER_MAX,
    getBounds(buyingPower).max,
    getBounds(household?.buyingPower ?? 0).max,
  );

  return (
    <>
      <Columns>
        <PositionCard
          title="Global position"
          icon={Globe}
          percentile={globalPercentile}
          scope="worldwide"
          onPress={() => onExplain(buildGlobalPositionFormula(overview, formatter))}
        />
        <PositionCard
          title="Local position"
          icon={MapPin}
          percentile={localPercentile}
          scope={describeLocalScope(home.place)}
          onPress={() => onExplain(buildLocalPositionFormula(overview, formatter))}
        />
      </Columns>
      <Columns>
        <MetricCard
          title="Buying Power"
          tone="positive"
          icon={ShoppingBasket}
          figure={formatter.formatNumber(buyingPower)}
          caption="where US median pay scores 100"
          meterBounds={getBounds(buyingPower)}
          meterMax={indexMeterMax}
          onPress={() => onExplain(buildBuyingPowerFormula(overview, formatter))}
        />
        {household && (
          <MetricCard
            title="Household"
            tone="positive"
            icon={House}
            figure={formatter.formatNumber(household.buyingPower)}
            caption={`Buying Power for ${describeHousehold(householdSize)}`}
            meterBounds={getBounds(household.buyingPower)}
            meterMax={indexMeterMax}
            onPress={() => onExplain(buildHouseholdFormula(overview, household, formatter))}
          />
        )}
      </Columns>
    </>
  );
}
