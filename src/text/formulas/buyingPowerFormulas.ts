import {
  BUYING_POWER_REFERENCE,
  CHILD_WEIGHT,
  FURTHER_ADULT_WEIGHT,
  REFERENCE_NET_INCOME_USD,
} from '@/calculations/buyingPower';
import { isRange } from '@/calculations/estimate';
import type { Formula, FormulaStep } from '@/types/formula';
import type { HouseholdBuyingPower, IncomeOverview } from '@/types/incomeOverview';
import type { Formatter } from '@/utils/formatter';

import {
  buildConversionSteps,
  buildNetIncomeStep,
  buildPriceLevelStep,
  listHomeNotes,
} from './commonParts';

function buildReferenceStep(formatter: Formatter): FormulaStep {
  const { medianIncome, taxRate, dataYear } = BUYING_POWER_REFERENCE;
  const grossMedian = formatter.formatWholeMoney(medianIncome, 'USD');
  return {
    label: 'US median take-home',
    detail: `${grossMedian} in ${dataYear}, less ${formatter.formatPercent(taxRate)} tax`,
    value: formatter.formatWholeMoney(REFERENCE_NET_INCOME_USD, 'USD'),
    highlight: 'second',
  };
}

/** Returns the fraction that turns `netIncomeUsd` into an index. */
function buildIndexFraction(
  netIncomeUsd: number,
  { home, usdExchangeRate }: IncomeOverview,
  formatter: Formatter,
): Omit<Formula, 'name' | 'result' | 'notes'> {
  const priceLevelStep = buildPriceLevelStep(home, formatter);
  const referenceStep = buildReferenceStep(formatter);
  const isUnverified = isRange(home.priceLevel);

  return {
    numerator: [{ text: `${formatter.formatWholeMoney(netIncomeUsd, 'USD')} × 100` }],
    denominator: [
      {
        text: isUnverified ? `(${priceLevelStep.value})` : priceLevelStep.value,
        highlight: 'first',
      },
      { text: ' × ' },
      { text: referenceStep.value, highlight: 'second' },
    ],
    relation: '=',
    steps: [
      ...buildConversionSteps(
        usdExchangeRate,
        { amount: netIncomeUsd, currency: 'USD' },
        formatter,
      ),
      priceLevelStep,
      referenceStep,
    ],
    isUnverified,
  };
}

export function buildBuyingPowerFormula(overview: IncomeOverview, formatter: Formatter): Formula {
  const fraction = buildIndexFraction(overview.netIncomeUsd, overview, formatter);
  return {
    ...fraction,
    name: 'Your Buying Power',
    result: formatter.formatNumber(overview.buyingPower),
    steps: [buildNetIncomeStep(overview, formatter), ...fraction.steps],
    notes: [
      'At 100, your take-home pay buys what median US take-home pay buys in the US.',
      ...listHomeNotes(overview.home),
    ],
  };
}

export function buildHouseholdFormula(
  overview: IncomeOverview,
  household: HouseholdBuyingPower,
  formatter: Formatter,
): Formula {
  const { currency, netIncome, home } = overview;
  const fraction = buildIndexFraction(household.netIncomeUsd, overview, formatter);
  const equivalenceScale = formatter.formatNumber(household.equivalenceScale, 1);
  const otherAdultsIncome = household.netIncome - netIncome;
  const incomeDetail =
    otherAdultsIncome > 0
      ? `Yours + ${formatter.formatWholeMoney(otherAdultsIncome, currency)} from other adults`
      : 'Your take-home pay alone';

  return {
    ...fraction,
    name: 'Household-adjusted Buying Power',
    denominator: [...fraction.denominator, { text: ` × ${equivalenceScale}` }],
    result: formatter.formatNumber(household.buyingPower),
    steps: [
      {
        label: 'Household take-home',
        detail: incomeDetail,
        value: formatter.formatWholeMoney(household.netIncome, currency),
      },
      ...fraction.steps,
      {
        label: 'Household needs',
        detail: `1 for you, ${formatter.formatNumber(FURTHER_ADULT_WEIGHT, 1)} for each other adult, ${formatter.formatNumber(CHILD_WEIGHT, 1)} for each child`,
        value: equivalenceScale,
      },
    ],
    notes: [
      'People who live together share costs, so each further person counts for less than one.',
      ...listHomeNotes(home),
    ],
  };
}
