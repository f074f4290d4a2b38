import {
  calculateAnnualCommuteHours,
  calculateLifeHour,
  calculateWorkdayHours,
  MINUTES_PER_HOUR,
} from '@/calculations/job';
import type { IncomeOverview } from '@/types/incomeOverview';
import type { WorkSchedule } from '@/types/job';
import type { Formatter } from '@/utils/formatter';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface WorkdayDurations {
  work: string;
  commute: string;
  rest: string;
}

function formatDuration(totalMinutes: number, { formatHours, formatNumber }: Formatter): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${formatNumber(minutes)} min`;
  return minutes === 0 ? formatHours(hours) : `${formatHours(hours)} ${formatNumber(minutes)} min`;
}

/** Returns the parts of one workday, such as "15 h 30 min". They add up to 24 hours. */
export function describeWorkday(schedule: WorkSchedule, formatter: Formatter): WorkdayDurations {
  const { work, commute } = calculateWorkdayHours(schedule);
  const workMinutes = Math.round(work * MINUTES_PER_HOUR);
  const occupiedMinutes = Math.round((work + commute) * MINUTES_PER_HOUR);
  return {
    work: formatDuration(workMinutes, formatter),
    commute: formatDuration(occupiedMinutes - workMinutes, formatter),
    rest: formatDuration(MINUTES_PER_DAY - occupiedMinutes, formatter),
  };
}

export function describeCommuteEffect(
  { job, lifeHour, currency }: IncomeOverview,
  formatter: Formatter,
): { title: string; message: string } {
  const commuteHours = calculateAnnualCommuteHours(job);
  if (commuteHours === 0) {
    return {
      title: 'No time lost to commuting',
      message: 'With no journey to work, your Life-Hour counts working hours only.',
    };
  }
  const workOnlyRate = formatter.formatMoney(
    calculateLifeHour({ ...job, commuteMinDaily: 0 }),
    currency,
  );
  return {
    title: `${formatter.formatNumber(commuteHours, commuteHours < 10 ? 1 : 0)} hours a year commuting`,
    message: `Work alone comes to ${workOnlyRate} an hour. With your commute, it is ${formatter.formatMoney(lifeHour, currency)}.`,
  };
}
