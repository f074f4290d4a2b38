import type { Member } from '@/services/api/twinTypes';
import type { ColorName, Tone } from '@/theme';

/** Gold is the user and violet is the twin. Each name is both a tone and a colour. */
export const MEMBER_TINTS = {
  you: 'accent',
  twin: 'model',
} as const satisfies Record<Member, Tone & ColorName>;
