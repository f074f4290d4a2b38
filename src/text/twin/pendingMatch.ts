import type { CurrentMatch } from '@/services/api/twinTypes';

import type { TimeFormatter } from './time';

interface PendingMatchText {
  title: string;
  message: string;
  waveLabel: string;
}

export function describePendingMatch(
  { youWaved, twinWaved, expiresAt }: CurrentMatch,
  { formatDayAndTime }: TimeFormatter,
): PendingMatchText {
  const deadline = expiresAt === null ? '' : ` by ${formatDayAndTime(expiresAt)}`;

  if (youWaved) {
    return {
      title: 'Waiting for a Wave back',
      message: `Journeys and questions open if your twin waves${deadline}.`,
      waveLabel: 'Wave again',
    };
  }
  if (twinWaved) {
    return {
      title: 'Your twin waved',
      message: `Wave back${deadline} to open journeys and questions.`,
      waveLabel: 'Wave back',
    };
  }
  return {
    title: 'You have a twin',
    message: `Journeys and questions open if you both wave${deadline}.`,
    waveLabel: 'Wave',
  };
}
