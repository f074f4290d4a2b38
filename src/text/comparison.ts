import { isFromAnotherHome } from '@/calculations/comparison';
import { calculateAnnualHours, countCommuteDays } from '@/calculations/job';
import { getPlace } from '@/data/places';
import type { Baseline } from '@/types/baseline';
import type { ComparedJob, DecisionChanges } from '@/types/comparison';
import type { Decision } from '@/types/decision';
import type { Estimate } from '@/types/estimate';
import type { Formatter } from '@/utils/formatter';

import { formatEstimatedChange } from './estimateDirection';
import { describeExchangeRate } from './place';

export interface ComparisonCell {
  text: string;
  /** Set for a change, whose sign selects the colour. */
  change?: Estimate;
}

export interface ComparisonRow {
  label: string;
  /** One per job; null where the figure does not apply. */
  cells: (ComparisonCell | null)[];
}

function isOffer({ changes }: ComparedJob): boolean {
  return changes !== null && changes.realLifeHourChange === null;
}

function isRaise(job: ComparedJob): boolean {
  return job.changes !== null && !isOffer(job);
}

function isPriceAdjusted({ netIncome, adjustedNetIncome }: ComparedJob): boolean {
  return adjustedNetIncome !== null && adjustedNetIncome !== netIncome;
}

function getMoneyChangeLabel(jobs: ComparedJob[]): string {
  if (!jobs.some(isOffer)) return 'Real Raise';
  return jobs.some(isRaise) ? 'Real Raise or money change' : 'Money change';
}

export function listComparisonRows(
  jobs: ComparedJob[],
  currency: string,
  formatter: Formatter,
): ComparisonRow[] {
  const { formatWholeMoney, formatHours, formatNumber } = formatter;

  function createValueRow(label: string, formatValue: (job: ComparedJob) => string): ComparisonRow {
    return { label, cells: jobs.map((job) => ({ text: formatValue(job) })) };
  }

  function createChangeRow(label: string, key: keyof DecisionChanges): ComparisonRow {
    const cells = jobs.map(({ changes }) => {
      const change = changes?.[key] ?? null;
      return change === null ? null : { text: formatEstimatedChange(change, formatter), change };
    });
    return { label, cells };
  }

  const rows = [
    createValueRow('Income', (job) => formatWholeMoney(job.grossIncome, currency)),
    createValueRow('Take-home', (job) => formatWholeMoney(job.netIncome, currency)),
    jobs.some(isPriceAdjusted) && {
      label: 'At home prices',
      cells: jobs.map(({ adjustedNetIncome }) =>
        adjustedNetIncome === null ? null : { text: formatWholeMoney(adjustedNetIncome, currency) },
      ),
    },
    createValueRow('Hours a week', ({ schedule }) => formatHours(schedule.weeklyHours, 2)),
    createValueRow('Commute', ({ schedule }) => `${formatNumber(schedule.commuteMinDaily)} min`),
    createValueRow('Days on site', ({ schedule }) => {
      return `${formatNumber(countCommuteDays(schedule))} of ${formatNumber(schedule.workdaysWeek)}`;
    }),
    createValueRow('Time a year', ({ schedule }) => formatHours(calculateAnnualHours(schedule), 0)),
    createChangeRow(getMoneyChangeLabel(jobs), 'moneyChange'),
    createChangeRow('Life-Hour', 'lifeHourChange'),
    jobs.some(isRaise) && createChangeRow('Life-Hour after inflation', 'realLifeHourChange'),
  ].filter((row) => row !== false);
  return rows.filter(({ cells }) => cells.some((cell) => cell !== null));
}

/** Says why a raise from another home has no Life-Hour or change. Null without such a raise. */
export function describeOtherHomeRaises(
  decisions: Decision[],
  baseline: Baseline,
): { title: string; message: string } | null {
  const placeNames = decisions
    .filter((decision) => decision.type !== 'offer')
    .filter((raise) => isFromAnotherHome(raise, baseline))
    .map(({ homePlaceId }) => getPlace(homePlaceId).name);
  if (placeNames.length === 0) return null;
  return {
    title: `A raise from ${[...new Set(placeNames)].join(' or ')} shows pay and hours only`,
    message: `It holds no prices, so we cannot say what it buys in ${getPlace(baseline.homePlaceId).name}. For its Life-Hour and changes, enter it in the Offer Reader.`,
  };
}

/** Returns the sentences that state what the comparison of `jobs` assumes. */
export function listComparisonNotes(jobs: ComparedJob[], formatter: Formatter): string[] {
  const exchangeRates = jobs.flatMap(({ exchangeRate }) => exchangeRate ?? []);
  return [
    'Amounts are for a year. Each decision is measured against your income as it is now, so its changes can differ from the saved result.',
    jobs.some(isOffer) &&
      'An offer’s money change is its take-home pay at home prices, with no inflation taken off.',
    ...new Set(
      exchangeRates.map((rate) => `Converted at ${describeExchangeRate(rate, formatter)}.`),
    ),
  ].filter((note) => note !== false);
}
