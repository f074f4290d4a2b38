import { ApiError, type ApiErrorCode } from '@/services/api/apiError';

interface ErrorText {
  kind: 'offline' | 'limit' | 'refusal' | 'failure';
  title: string;
  message: string;
}

export const OFFLINE_TITLE = 'Offline — try again later';

const UNEXPECTED_ERROR_TEXT: ErrorText = {
  kind: 'failure',
  title: 'That did not work',
  message: 'Please try again in a moment.',
};

const OUTAGE_TEXT: ErrorText = {
  kind: 'failure',
  title: 'Wagedial is unavailable right now',
  message: 'The problem is on our side. Try again in a few minutes.',
};

export const SIGNED_OUT_TEXT = buildRefusal(
  'You were signed out',
  'Sign in again to continue. Everything on this phone is still here.',
);

function buildRefusal(title: string, message: string): ErrorText {
  return { kind: 'refusal', title, message };
}

const TEXT_BY_ERROR_CODE: Record<ApiErrorCode, ErrorText> = {
  offline: {
    kind: 'offline',
    title: OFFLINE_TITLE,
    message: 'This needs a connection. Nothing is waiting to be sent.',
  },
  server_unavailable: OUTAGE_TEXT,
  database_unavailable: OUTAGE_TEXT,
  internal_error: OUTAGE_TEXT,
  invalid_request: buildRefusal('That was not accepted', 'Update Wagedial, then try again.'),
  limit: {
    kind: 'limit',
    title: 'Limit reached, try tomorrow',
    message: 'This is a safety limit. Nothing is charged.',
  },
  burst_limit: {
    kind: 'limit',
    title: 'Too many tries, try again in a minute',
    message: 'This is a safety limit. Nothing is charged.',
  },

  unauthorized: SIGNED_OUT_TEXT,
  session_expired: SIGNED_OUT_TEXT,
  identity_refused: buildRefusal('Sign-in was not accepted', 'Please try signing in again.'),
  identity_provider_unavailable: {
    kind: 'failure',
    title: 'Sign-in is unavailable right now',
    message: 'Your sign-in provider is not answering. Try again in a few minutes.',
  },

  decision_has_kit: buildRefusal(
    'This decision already has a kit',
    'Use Restore purchases to bring it to this phone.',
  ),
  duplicate_purchase: buildRefusal(
    'You paid twice for one kit',
    'One payment is enough. Ask the store to refund the second one.',
  ),
  purchase_claimed: buildRefusal(
    'This kit belongs to another account',
    'Sign in with the Apple or Google account that bought it, then restore purchases.',
  ),
  purchase_pending: buildRefusal(
    'The store is still confirming the payment',
    'Your kit arrives as soon as it does. You will not pay again.',
  ),
  purchase_refused: buildRefusal(
    'The purchase was refused',
    'The store did not confirm this payment. If you were charged, ask it for a refund.',
  ),
  store_unavailable: {
    kind: 'failure',
    title: 'The store is not answering',
    message: 'Try again in a few minutes. No payment is lost.',
  },

  suspended: buildRefusal(
    'Member Twin is closed for this account',
    'It was suspended after a report. Your kits and calculations still work.',
  ),
  no_match: buildRefusal('This match has ended', 'Nothing was sent.'),
  match_not_active: buildRefusal(
    'This needs an active match',
    'A match is active once you have both waved.',
  ),
  match_not_found: buildRefusal('This match is no longer available', 'Nothing was changed.'),
  unknown_template: buildRefusal('That message is no longer offered', 'Choose another one.'),
  question_repeated: buildRefusal('You have already asked that', 'Choose another question.'),
  no_question_to_answer: buildRefusal('That question is closed', 'It already has its reply.'),

  kit_not_found: buildRefusal(
    'This kit belongs to another account',
    'Sign in with the Apple or Google account that bought it.',
  ),
  not_room_buyer: buildRefusal('Your twin leads this room', 'You can reply to each prompt, free.'),
  room_already_open: buildRefusal(
    'Another room is open',
    'Close it first. This kit keeps its room.',
  ),
  room_already_used: buildRefusal('This kit has used its room', 'Each kit opens one room, once.'),
  room_not_found: buildRefusal('This room is no longer available', 'Nothing was sent.'),
  room_not_open: buildRefusal('This room is closed', 'Nothing was sent.'),
};

export function describeError(error: unknown): ErrorText {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_TEXT;
  // A newer server can send an errorCode that this release does not know.
  return TEXT_BY_ERROR_CODE[error.errorCode] ?? UNEXPECTED_ERROR_TEXT;
}
