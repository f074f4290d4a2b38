import { formatRemoteDays, type KitContext } from './kitContext';

const MAX_TOPIC_COUNT = 3;

function listTopicSteps({ facts, terms, formatter }: KitContext): string[] {
  const { currentJob, newJob, inflation } = terms;
  const { formatNumber, formatPercent } = formatter;
  const currentHours = formatNumber(currentJob.weeklyHours, 2);
  const newHours = formatNumber(newJob.weeklyHours, 2);
  const addedMinutes = formatNumber(newJob.commuteMinDaily - currentJob.commuteMinDaily);
  const lostRemoteDays = formatRemoteDays(currentJob.remoteDaysWeek - newJob.remoteDaysWeek);
  return [
    facts.hasMoreHours && `Walk through the move from ${currentHours} to ${newHours} hours.`,
    facts.hasFewerHours && `Agree on what fits into ${newHours} hours.`,
    facts.hasFewerRemoteDays && `Explain what losing ${lostRemoteDays} changes.`,
    facts.hasLongerCommute && `Mention the extra ${addedMinutes} min of daily travel.`,
    facts.isPayCut && 'Ask how long the lower pay applies.',
    facts.isBelowInflation && `Set the offer beside ${formatPercent(inflation)} inflation.`,
    facts.isAboveThreshold && 'Check what is expected in return.',
  ]
    .filter((step) => step !== false)
    .slice(0, MAX_TOPIC_COUNT);
}

/**
 * Returns the plan that a kit starts with, one step per line. It contains no amount, because an
 * edited plan is stored as text and would keep that amount after a counter-offer.
 */
export function writeFirstPlan(context: KitContext): string {
  const { facts, offerPosition, timeAlternatives } = context;
  const hasTimeAlternative =
    offerPosition === 'below' && Object.values(timeAlternatives).some((value) => value !== null);
  return [
    facts.isPromotion
      ? 'Open with what I bring to the new role.'
      : 'Open with how my work has changed.',
    'Show my two strongest results.',
    ...listTopicSteps(context),
    'Name my figure, then listen.',
    hasTimeAlternative
      ? 'If pay is fixed, turn to my schedule.'
      : 'If pay is fixed, ask what else can move.',
    'Agree on next steps and a date.',
  ].join('\n');
}
