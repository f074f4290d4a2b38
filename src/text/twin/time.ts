import type { Quota } from '@/services/api/twinTypes';

/** Each function takes an ISO timestamp and uses the phone's time zone. */
export interface TimeFormatter {
  formatTime: (timestamp: string) => string;
  formatDay: (timestamp: string) => string;
  formatDayAndTime: (timestamp: string) => string;
}

export function createTimeFormatter(languageTag: string): TimeFormatter {
  function formatTime(timestamp: string): string {
    return new Date(timestamp).toLocaleTimeString(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
    });
  }

  function formatDay(timestamp: string): string {
    const date = new Date(timestamp);
    const now = new Date();
    if (date.toDateString() === now.toDateString()) return 'today';
    const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
    return date.toLocaleDateString(languageTag, { day: 'numeric', month: 'short', year });
  }

  return {
    formatTime,
    formatDay,
    formatDayAndTime: (timestamp) => `${formatDay(timestamp)} at ${formatTime(timestamp)}`,
  };
}

export function describeQuota(
  { remaining, limit, resetsAt }: Quota,
  noun: 'Waves' | 'questions',
  { formatTime }: TimeFormatter,
): string {
  return `${remaining} of ${limit} ${noun} left · resets at ${formatTime(resetsAt)}`;
}
