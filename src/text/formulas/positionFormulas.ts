import { isRange } from '@/calculations/estimate';
import { MODELLED_COUNTRY_COUNT } from '@/calculations/position';
import { formatMedianMultiple } from '@/text/incomeLens';
import { describePosition, formatPosition } from '@/text/position';
import type { Estimate } from '@/types/estimate';
import type { Formula, FormulaStep } from '@/types/formula';
import type { HomeModel, IncomeOverview } from '@/types/incomeOverview';
import type { Formatter } from '@/utils/formatter';

import {
  buildConversionSteps,
  buildMedianStep,
  buildPriceLevelStep,
  listHomeNotes,
} from './commonParts';

function buildRankStep(percentile: Estimate, detail: string, formatter: Formatter): FormulaStep {
  return {
    label: 'Earners below you',
    detail,
    value: `${describePosition(percentile, formatter).rank} in 100`,
  };
}

function describeCurve({ incomeSpread }: HomeModel, formatter: Formatter): string {
  return `On a lognormal curve with a spread of ${formatter.formatNumber(incomeSpread, 3)}`;
}

export function buildGlobalPositionFormula(
  overview: IncomeOverview,
  formatter: Formatter,
): Formula {
  const { home, grossIncomeUsd, usdExchangeRate, pppIncome, globalPercentile } = overview;
  const priceLevelStep = buildPriceLevelStep(home, formatter);

  return {
    name: 'Your global position',
    numerator: [{ text: formatter.formatWholeMoney(grossIncomeUsd, 'USD') }],
    denominator: [{ text: priceLevelStep.value, highlight: 'first' }],
    relation: '→',
    result: formatPosition(globalPercentile, formatter),
    steps: [
      ...buildConversionSteps(
        usdExchangeRate,
        { amount: grossIncomeUsd, currency: 'USD' },
        formatter,
      ),
      priceLevelStep,
      {
        label: 'Pay at US prices',
        detail: 'Your pay before tax ÷ the price level',
        value: formatter.formatWholeMoney(pppIncome, 'USD'),
      },
      buildRankStep(
        globalPercentile,
        `Across ${MODELLED_COUNTRY_COUNT} countries, weighted by population`,
        formatter,
      ),
    ],
    notes: [
      'This is a rank among modelled earners: each country is a curve with its GDP per person as the median. Household surveys, which count everyone, rank the same income higher.',
      ...listHomeNotes(home),
    ],
    isUnverified: isRange(globalPercentile),
  };
}

/** Returns pay ÷ median pay, which the local position and the Income Lens both start from. */
function buildMedianFraction(
  { home, localIncome, localExchangeRate }: IncomeOverview,
  formatter: Formatter,
): Pick<Formula, 'numerator' | 'denominator' | 'steps' | 'isUnverified'> {
  const { currency } = home.place.country;
  const medianStep = buildMedianStep(home, formatter);
  return {
    numerator: [{ text: formatter.formatWholeMoney(localIncome, currency) }],
    denominator: [{ text: medianStep.value, highlight: 'first' }],
    steps: [
      ...buildConversionSteps(localExchangeRate, { amount: localIncome, currency }, formatter),
      medianStep,
    ],
    isUnverified: isRange(home.medianIncome),
  };
}

export function buildLocalPositionFormula(overview: IncomeOverview, formatter: Formatter): Formula {
  const { home, localPercentile } = overview;
  const fraction = buildMedianFraction(overview, formatter);

  return {
    ...fraction,
    name: 'Your local position',
    relation: '→',
    result: formatPosition(localPercentile, formatter),
    steps: [
      ...fraction.steps,
      buildRankStep(localPercentile, describeCurve(home, formatter), formatter),
    ],
    notes: [
      'Half of the modelled earners get less than the median. The spread says how far apart low and high pay are.',
      ...listHomeNotes(home),
    ],
  };
}

export function buildIncomeLensFormula(overview: IncomeOverview, formatter: Formatter): Formula {
  const { home, incomeLens } = overview;
  const { currency } = home.place.country;
  const fraction = buildMedianFraction(overview, formatter);

  return {
    ...fraction,
    name: 'Times the median',
    relation: '=',
    result: formatMedianMultiple(incomeLens.medianMultiple, formatter),
    steps: [
      ...fraction.steps,
      {
        label: 'A quarter earn under',
        detail: describeCurve(home, formatter),
        value: formatter.formatWholeMoney(incomeLens.lowerQuartile, currency),
      },
      {
        label: 'A quarter earn over',
        detail: 'The middle half lies in between',
        value: formatter.formatWholeMoney(incomeLens.upperQuartile, currency),
      },
    ],
    notes: [
      'For each other place, the model reads the pay at your position from that place’s own curve. It is not what you would be offered there.',
      ...listHomeNotes(home),
    ],
  };
}
