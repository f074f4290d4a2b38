import type { Hub } from '@/services/api/twinTypes';
import type { Kit } from '@/types/kit';

interface RoomRefusal {
  title: string;
  message: string;
}

function describeMissingMatch(reason: string): RoomRefusal {
  return {
    title: 'A room needs an active twin',
    message: `${reason} Your kit keeps its room for later.`,
  };
}

/** Says why `kit` cannot open its room. Without `hub`, the decision is left to the server. */
export function findRoomRefusal(
  kit: Kit,
  isSignedIn: boolean,
  hub: Hub | undefined,
): RoomRefusal | null {
  if (kit.roomId !== null && !isSignedIn) {
    return {
      title: 'Sign in to read this room',
      message: 'Use the sign-in that opened it. A room can be read for as long as its match lasts.',
    };
  }
  if (kit.roomUsed) {
    return {
      title: 'This kit has used its room',
      message: 'Each kit opens one room, once. Questions in Member Twin stay free.',
    };
  }
  if (!isSignedIn) return describeMissingMatch('Sign in and switch on Member Twin first.');
  if (hub === undefined) return null;
  if (hub.suspended) return describeMissingMatch('Member Twin is suspended for this account.');
  if (!hub.optIn) return describeMissingMatch('Member Twin is switched off.');
  if (hub.match === null) return describeMissingMatch('No eligible member has been found yet.');
  if (hub.match.state === 'pending') {
    return describeMissingMatch('Your match becomes active once you have both waved.');
  }
  if (hub.match.openRoom !== null) {
    return {
      title: 'Another room is open',
      message: 'A match has one open room at a time. This kit keeps its room for later.',
    };
  }
  return null;
}
