import { useHub } from './useTwinQueries';

/** Counts what awaits the user: a first Wave, and each unanswered question or room prompt. */
export function useTwinBadgeCount(): number {
  const match = useHub().data?.match;
  if (!match) return 0;
  if (match.state === 'pending') return match.youWaved ? 0 : 1;
  return match.unansweredCount + (match.openRoom?.unansweredCount ?? 0);
}
