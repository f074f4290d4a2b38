import { SCENARIO_IDS } from '@/types/kitAnalysis';
import type { LadderPoint, LadderTone } from '@/utils/ladderLayout';

import type { KitContext } from './kitContext';
import { SCENARIO_LABELS } from './scenarios';

export const LADDER_SCALE_NOTE = 'The scale shows the change from today’s pay.';

export interface LadderRow extends LadderPoint {
  label: string;
  amount: string;
  lifeHour: string;
}

/** Returns the scenarios, the offer, the threshold and today's pay, from highest to lowest. */
export function listLadderRows(context: KitContext): LadderRow[] {
  const { scenarios, offerResult, currentIncome, currency, formatter } = context;

  function createRow(label: string, tone: LadderTone, income: number, lifeHour: number): LadderRow {
    return {
      label,
      tone,
      change: income / currentIncome - 1,
      amount: formatter.formatWholeMoney(income, currency),
      lifeHour: `Life-Hour ${formatter.formatMoney(lifeHour, currency)}`,
    };
  }

  const offerTone = context.offerPosition === 'below' ? 'negative' : 'positive';
  return [
    ...SCENARIO_IDS.map((id) => {
      const { income, result } = scenarios[id];
      return createRow(SCENARIO_LABELS[id], 'positive', income, result.lifeHourAfter);
    }),
    createRow('The offer', offerTone, context.offeredIncome, offerResult.lifeHourAfter),
    createRow('Threshold', 'accent', context.thresholdIncome, offerResult.lifeHourBefore),
    createRow('Today', 'neutral', currentIncome, offerResult.lifeHourBefore),
  ].sort((first, second) => second.change - first.change);
}
