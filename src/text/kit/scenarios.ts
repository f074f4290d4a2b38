import { getChangeDirection } from '@/text/change';
import { SCENARIO_IDS, type ScenarioId } from '@/types/kitAnalysis';

import { describeIncomeUnit, type KitContext } from './kitContext';
import {
  isBalancedSetByInflation,
  type ScenarioScript,
  writeScenarioScript,
} from './scenarioScripts';

export const SCENARIO_LABELS: Record<ScenarioId, string> = {
  cautious: 'Cautious',
  balanced: 'Balanced',
  ambitious: 'Ambitious',
};

export const SCRIPT_LABELS: Record<keyof ScenarioScript, string> = {
  opening: 'One way to open',
  followUp: 'If the answer is no',
};

export interface ScenarioText extends ScenarioScript {
  id: ScenarioId;
  label: string;
  amount: string;
  unit: string;
  /** The change in gross pay from today. */
  headlineRaise: string;
  outcome: string;
  /** Marks its figure with double asterisks. */
  extraTakeHome: string;
}

function describeDirection({ formatter }: KitContext, change: number): string {
  if (getChangeDirection(change) === 'unchanged') return 'holds';
  return `${change > 0 ? 'rises' : 'falls'} ${formatter.formatPercent(Math.abs(change))}`;
}

function describeLifeHourChange(context: KitContext, id: ScenarioId): string {
  const { realLifeHourChange } = context.scenarios[id].result;
  const basis = context.terms.inflation === 0 ? '' : ' after inflation';
  return `Your Life-Hour ${describeDirection(context, realLifeHourChange)}${basis}.`;
}

function describeCautiousOutcome(context: KitContext): string {
  const { offerPosition, offerResult, terms } = context;
  if (offerPosition === 'below') {
    const schedule = offerResult.annualHoursChange === 0 ? '' : ' on the new schedule';
    return `Keeps today’s Life-Hour${schedule}${terms.inflation > 0 ? ', before inflation' : ''}.`;
  }
  const nominalChange = describeDirection(context, offerResult.lifeHourChange);
  const realChange = describeDirection(context, offerResult.realLifeHourChange);
  const inflationClause = terms.inflation === 0 ? '' : `; after inflation, it ${realChange}`;
  return `Takes the offer as it is. Your Life-Hour ${nominalChange}${inflationClause}.`;
}

function describeOutcome(context: KitContext, id: ScenarioId): string {
  if (id === 'cautious') return describeCautiousOutcome(context);
  if (id === 'balanced' && isBalancedSetByInflation(context)) {
    const rate = context.formatter.formatPercent(context.terms.inflation);
    return `Keeps today’s Life-Hour after ${rate} inflation.`;
  }
  return describeLifeHourChange(context, id);
}

function describeScenario(context: KitContext, id: ScenarioId): ScenarioText {
  const { scenarios, offeredIncome, currency, formatter } = context;
  const { income, result, extraNetIncome } = scenarios[id];
  return {
    id,
    label: SCENARIO_LABELS[id],
    amount: formatter.formatWholeMoney(income, currency),
    unit: describeIncomeUnit(context, income),
    headlineRaise: formatter.formatPercentChange(result.headlineRaise),
    outcome: describeOutcome(context, id),
    extraTakeHome:
      income === offeredIncome
        ? '**No extra** take-home pay over the offer.'
        : `**${formatter.formatMoneyChange(extraNetIncome, currency)}** take-home a year over the offer.`,
    ...writeScenarioScript(context, id),
  };
}

export function describeScenarios(context: KitContext): ScenarioText[] {
  return SCENARIO_IDS.map((id) => describeScenario(context, id));
}
