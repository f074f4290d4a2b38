import type { TwinApi } from '@/services/api/twinApi';
import type {
  Catalogue,
  CurrentMatch,
  Hub,
  JourneyBand,
  MatchSummary,
  MessagePage,
  Quota,
  Room,
  TwinMessage,
} from '@/services/api/twinTypes';

import { TIMESTAMP } from './factories';

export const MATCH_ID = 'match-1';
export const ROOM_ID = 'room-1';

/** The band of `buildProfile()`. */
export const JOURNEY_BAND: JourneyBand = {
  incomeBand: 9,
  region: 'North America',
  careerStage: 'mid',
};

function buildQuestion(id: string, text: string) {
  const replies = [
    { id: `${id}.yes`, text: 'Yes.' },
    { id: `${id}.decline`, text: 'I would rather not say.' },
  ];
  return { id, text, replies };
}

export const RAISE_QUESTION = buildQuestion('raise.asked', 'Have you asked for a raise?');
export const COMMUTE_QUESTION = buildQuestion('time.commute', 'Is your commute long?');
export const FIRST_PROMPT = buildQuestion('room.experience', 'Have you faced this choice?');
export const SECOND_PROMPT = buildQuestion('room.decision', 'Would you accept?');

const CATALOGUE: Catalogue = {
  topics: [
    { id: 'raise', title: 'Asking for a raise', questions: [RAISE_QUESTION] },
    { id: 'time', title: 'Time and commute', questions: [COMMUTE_QUESTION] },
  ],
  roomPrompts: [FIRST_PROMPT, SECOND_PROMPT],
};

/** A quota that resets tomorrow at 19:00 in the time zone of the test process. */
export function buildQuota(remaining: number, limit: number): Quota {
  return {
    remaining,
    limit,
    resetsAt: new Date(new Date().setHours(24 + 19, 0, 0, 0)).toISOString(),
  };
}

/** An opted-in member who is waiting for a match. */
export function buildHub(overrides: Partial<Hub> = {}): Hub {
  return {
    optIn: true,
    eligible: true,
    suspended: false,
    journeyBand: JOURNEY_BAND,
    match: null,
    lastMatchEndedAt: null,
    waveQuota: buildQuota(2, 3),
    ...overrides,
  };
}

export function buildOptedOutHub(overrides: Partial<Hub> = {}): Hub {
  return buildHub({ optIn: false, eligible: false, journeyBand: null, ...overrides });
}

export function buildActiveHub(matchOverrides: Partial<CurrentMatch> = {}): Hub {
  return buildHub({
    match: {
      id: MATCH_ID,
      state: 'active',
      createdAt: TIMESTAMP,
      expiresAt: null,
      youWaved: true,
      twinWaved: true,
      twinJourneyBand: { incomeBand: 7, region: 'Europe', careerStage: 'senior' },
      journeysCompared: false,
      questionQuota: buildQuota(10, 10),
      unansweredCount: 0,
      openRoom: null,
      ...matchOverrides,
    },
  });
}

export function buildPendingHub(matchOverrides: Partial<CurrentMatch> = {}): Hub {
  return buildActiveHub({
    state: 'pending',
    expiresAt: '2027-01-11T09:00:00.000Z',
    youWaved: false,
    twinWaved: false,
    twinJourneyBand: null,
    ...matchOverrides,
  });
}

/** The twin's unanswered RAISE_QUESTION. */
export function buildMessage(id: number, overrides: Partial<TwinMessage> = {}): TwinMessage {
  return {
    id,
    matchId: MATCH_ID,
    roomId: null,
    kind: 'question',
    templateId: RAISE_QUESTION.id,
    sender: 'twin',
    awaitsReply: true,
    replyToId: null,
    sentAt: TIMESTAMP,
    ...overrides,
  };
}

/** The other member's "Yes." to `question`. */
export function buildReply(id: number, question: TwinMessage): TwinMessage {
  return {
    ...question,
    id,
    kind: 'reply',
    templateId: `${question.templateId}.yes`,
    sender: question.sender === 'you' ? 'twin' : 'you',
    awaitsReply: false,
    replyToId: question.id,
  };
}

/** `messages` is newest first. */
export function buildPage(
  messages: TwinMessage[],
  overrides: Partial<MessagePage> = {},
): MessagePage {
  const unansweredQuestions = messages.filter(({ awaitsReply }) => awaitsReply).reverse();
  return { messages, unansweredQuestions, nextBefore: null, ...overrides };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: ROOM_ID,
    matchId: MATCH_ID,
    state: 'open',
    role: 'buyer',
    kitId: 'kit-1',
    promptIds: [FIRST_PROMPT.id, SECOND_PROMPT.id],
    messages: [],
    ...overrides,
  };
}

export function buildMatchSummary(overrides: Partial<MatchSummary> = {}): MatchSummary {
  return {
    id: MATCH_ID,
    state: 'active',
    createdAt: TIMESTAMP,
    endedAt: null,
    blockedByYou: false,
    reportedByYou: false,
    ...overrides,
  };
}

/** Every call is a mock that succeeds, for an account that has not opted in. */
export function createMockTwinApi(): TwinApi {
  return {
    getHub: jest.fn().mockResolvedValue(buildOptedOutHub()),
    optIn: jest.fn().mockResolvedValue(buildHub()),
    optOut: jest.fn().mockResolvedValue(buildOptedOutHub()),
    getCatalogue: jest.fn().mockResolvedValue(CATALOGUE),
    listMessages: jest.fn().mockResolvedValue(buildPage([])),
    sendWave: jest.fn().mockResolvedValue(buildMessage(1, { kind: 'wave', sender: 'you' })),
    compareJourneys: jest
      .fn()
      .mockResolvedValue(buildMessage(1, { kind: 'journey', sender: 'you' })),
    sendMessage: jest.fn().mockResolvedValue(buildMessage(1, { sender: 'you' })),
    openRoom: jest.fn().mockResolvedValue(buildRoom()),
    getRoom: jest.fn().mockResolvedValue(buildRoom()),
    closeRoom: jest.fn().mockResolvedValue(buildRoom({ state: 'closed' })),
    listRecentMatches: jest.fn().mockResolvedValue([]),
    leaveMatch: jest.fn().mockResolvedValue(undefined),
    blockTwin: jest.fn().mockResolvedValue(undefined),
    reportTwin: jest.fn().mockResolvedValue(undefined),
  };
}
