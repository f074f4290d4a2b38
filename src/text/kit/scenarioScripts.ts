import { getChangeDirection } from '@/text/change';
import type { ScenarioId } from '@/types/kitAnalysis';

import { formatPeriodPay, formatRemoteDays, type KitContext } from './kitContext';

/** Rounding an income up to three significant digits adds less than this fraction to it. */
const MAX_ROUNDING_GAIN = 0.01;

/** Sample sentences in the user's voice. `followUp` answers a refusal of `opening`. */
export interface ScenarioScript {
  opening: string;
  followUp: string;
}

/** Returns whether the balanced scenario does no more than hold Life-Hour after inflation. */
export function isBalancedSetByInflation({ terms, scenarios }: KitContext): boolean {
  return terms.inflation > 0 && scenarios.balanced.result.realLifeHourChange < MAX_ROUNDING_GAIN;
}

function isTimeAdded({ offerResult }: KitContext): boolean {
  return getChangeDirection(offerResult.annualHoursChange, 0) === 'increase';
}

function writeAcceptanceScript(context: KitContext, pay: string): ScenarioScript {
  if (context.facts.isPayCut) {
    return {
      opening: `At ${pay}, I would be trading some pay for time. Could we put the new schedule in writing?`,
      followUp: 'Could we try it for three months, with the option to go back to today’s terms?',
    };
  }
  return {
    opening: `Thank you for the offer of ${pay}. Could we confirm it in writing, with the hours and duties?`,
    followUp: 'Could we note what is agreed so far, and set a date to settle the rest?',
  };
}

function writeTimeFollowUp(context: KitContext): string {
  const { timeAlternatives, facts, formatter } = context;
  const { maxWeeklyHours, minRemoteDays } = timeAlternatives;
  const options = [
    maxWeeklyHours && `a week of at most ${formatter.formatNumber(maxWeeklyHours, 1)} hours`,
    minRemoteDays && formatRemoteDays(minRemoteDays),
  ].filter(Boolean);
  if (options.length > 0) {
    return `If the pay is fixed, could we agree on ${options.join(', or on ')}?`;
  }
  return isTimeAdded(context) && !facts.isPayCut
    ? 'If the pay is fixed, could my schedule stay closer to what it is today?'
    : 'If the pay is fixed for now, could we agree on a date to review it?';
}

function writeCautiousScript(context: KitContext, pay: string): ScenarioScript {
  if (context.offerPosition !== 'below') return writeAcceptanceScript(context, pay);
  const addedHours = context.formatter.formatNumber(context.offerResult.annualHoursChange);
  const reason = isTimeAdded(context)
    ? `The new terms take ${addedHours} more hours of my time a year.`
    : 'The offer lowers what I earn for my time.';
  return {
    opening: `${reason} To keep my pay for each hour where it is, I am asking for ${pay}.`,
    followUp: writeTimeFollowUp(context),
  };
}

function writeBalancedOpening(context: KitContext, pay: string): string {
  const { terms, facts, formatter } = context;
  if (isBalancedSetByInflation(context)) {
    const timeClause = isTimeAdded(context) ? ', and the job takes more time' : '';
    return `Prices are up about ${formatter.formatPercent(terms.inflation)}${timeClause}. At ${pay}, an hour of my time would buy what it did before.`;
  }
  if (facts.isPromotion) {
    return `I am glad to be offered the role. For the responsibility that comes with it, I had ${pay} in mind.`;
  }
  return facts.isPayCut
    ? `I would still bring the same experience to the job. With that in mind, is there room for ${pay}?`
    : `I appreciate the offer. Given how my work has grown since my pay was last set, is there room for ${pay}?`;
}

function writeBalancedScript(context: KitContext, pay: string): ScenarioScript {
  const cautiousPay = formatPeriodPay(context, context.scenarios.cautious.income);
  return {
    opening: writeBalancedOpening(context, pay),
    followUp: `Could we start at ${cautiousPay}, and set a date now to review the rest?`,
  };
}

function writeAmbitiousScript(context: KitContext, pay: string): ScenarioScript {
  const balancedPay = formatPeriodPay(context, context.scenarios.balanced.income);
  const basis = context.facts.isPromotion
    ? 'the full scope of the new role'
    : 'my results as well as my hours';
  return {
    opening: `I would like my pay to reflect ${basis}. I have brought examples, and I am asking for ${pay}.`,
    followUp: `What would I need to show to reach that figure? Until then, is ${balancedPay} possible?`,
  };
}

const SCRIPT_WRITERS = {
  cautious: writeCautiousScript,
  balanced: writeBalancedScript,
  ambitious: writeAmbitiousScript,
};

export function writeScenarioScript(context: KitContext, id: ScenarioId): ScenarioScript {
  return SCRIPT_WRITERS[id](context, formatPeriodPay(context, context.scenarios[id].income));
}
