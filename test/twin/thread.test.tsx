import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { ApiError } from '@/services/api/apiError';
import type { MessagePage } from '@/services/api/twinTypes';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { setOnline } from '../support/account';
import { pressControl } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import {
  buildActiveHub,
  buildHub,
  buildMessage,
  buildPage,
  buildPendingHub,
  buildQuota,
  buildReply,
  COMMUTE_QUESTION,
  MATCH_ID,
  RAISE_QUESTION,
} from '../support/twinFactories';

const ownQuestion = buildMessage(1, { sender: 'you' });
const twinQuestion = buildMessage(2, { templateId: COMMUTE_QUESTION.id });

async function openThread(
  page: MessagePage | Promise<MessagePage> = buildPage([]),
  hub = buildActiveHub(),
) {
  const context = await renderTwinHub(hub);
  context.apiClient.listMessages.mockResolvedValue(page);
  await pressControl('Open thread');
  return context;
}

async function askCommuteQuestion() {
  await pressControl('Ask a question');
  await pressControl('Time and commute', 'radio');
  await pressControl(COMMUTE_QUESTION.text, 'radio');
  await pressControl('Send question');
}

describe('asking', () => {
  test('labels every control', async () => {
    await openThread();

    await pressControl('Ask a question');

    expectAccessibleControls();
  });

  test('offers no text field', async () => {
    await openThread();

    await pressControl('Ask a question');

    expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
  });

  test('sends the template ID over the socket only', async () => {
    const { apiClient, emitter } = await openThread();
    emitter.sendMessage.mockResolvedValue(ownQuestion);

    await askCommuteQuestion();

    expect(emitter.sendMessage).toHaveBeenCalledWith(COMMUTE_QUESTION.id);
    expect(apiClient.sendMessage).not.toHaveBeenCalled();
  });

  test('uses HTTP while the socket is disconnected', async () => {
    const { apiClient } = await openThread();

    await askCommuteQuestion();

    expect(apiClient.sendMessage).toHaveBeenCalledWith(COMMUTE_QUESTION.id);
  });

  test('announces a failure and keeps the selection', async () => {
    const { emitter } = await openThread();
    emitter.sendMessage.mockRejectedValue(new ApiError('offline'));

    await askCommuteQuestion();

    expect(getAnnouncements()).toContain('Offline — try again later');
    expect(screen.getByRole('radio', { name: COMMUTE_QUESTION.text })).toBeChecked();
  });

  test('cannot repeat an unanswered question', async () => {
    await openThread(buildPage([ownQuestion]));

    await pressControl('Ask a question');

    expect(screen.getByRole('radio', { name: RAISE_QUESTION.text })).toBeDisabled();
  });

  test('is refused, with the reset time, once the quota is used', async () => {
    await openThread(buildPage([]), buildActiveHub({ questionQuota: buildQuota(0, 10) }));

    await pressControl('Ask a question');

    expect(getAnnouncements()).toContain('Limit reached, try tomorrow');
    expect(screen.getByText('0 of 10 questions left · resets at 7:00 PM')).toBeOnTheScreen();
  });
});

describe('replying', () => {
  test('sends a reply of the selected question', async () => {
    const { emitter } = await openThread(buildPage([twinQuestion, buildMessage(1)]));

    await pressControl(`Reply to: ${COMMUTE_QUESTION.text}`);
    await pressControl('I would rather not say.', 'radio');
    await pressControl('Send reply');

    expect(emitter.sendMessage).toHaveBeenCalledWith('time.commute.decline');
  });

  test('reaches a question that is older than the loaded page', async () => {
    await openThread(buildPage([], { unansweredQuestions: [ownQuestion, twinQuestion] }));

    await pressControl('1 question to answer');

    expect(screen.getByRole('heading', { name: 'Choose a reply' })).toBeOnTheScreen();
    expect(screen.getByText(COMMUTE_QUESTION.text)).toBeOnTheScreen();
  });

  test('ends when the reply was stored although its ack was lost', async () => {
    const { apiClient, emitter } = await openThread(buildPage([twinQuestion]));
    emitter.sendMessage.mockRejectedValue(new ApiError('offline'));
    apiClient.listMessages.mockResolvedValue(buildPage([buildReply(3, twinQuestion)]));

    await pressControl('1 question to answer');
    await pressControl('Yes.', 'radio');
    await pressControl('Send reply');

    expect(screen.queryByRole('button', { name: 'Send reply' })).toBeNull();
  });

  test('quotes the question when another message lies between', async () => {
    await openThread(buildPage([buildReply(3, ownQuestion), twinQuestion]));

    expect(screen.getByText(RAISE_QUESTION.text)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  const reply = buildReply(2, ownQuestion);

  test('announce a new message', async () => {
    const { apiClient, emitEvent } = await openThread();
    apiClient.listMessages.mockResolvedValue(buildPage([twinQuestion]));

    await emitEvent('message:new', twinQuestion);

    expect(getAnnouncements()).toContain(`Twin asked: ${COMMUTE_QUESTION.text}`);
  });

  test('show a repeated event once', async () => {
    const { apiClient, emitEvent } = await openThread(buildPage([ownQuestion]));
    apiClient.listMessages.mockResolvedValue(buildPage([reply, ownQuestion]));

    await emitEvent('message:new', reply);
    await emitEvent('message:new', reply);

    expect(screen.getAllByText('Twin replied')).toHaveLength(1);
  });

  test('include what was missed before a reconnection', async () => {
    const { apiClient, emitEvent } = await openThread(buildPage([ownQuestion]));
    apiClient.listMessages.mockResolvedValue(buildPage([reply, ownQuestion]));

    await emitEvent('connect');

    expect(screen.getByText('Twin replied')).toBeOnTheScreen();
  });

  test('include a message that arrives during the first fetch', async () => {
    const { apiClient, emitEvent } = await openThread(new Promise(jest.fn()));
    apiClient.listMessages.mockResolvedValue(buildPage([reply, ownQuestion]));

    await emitEvent('message:new', reply);

    expect(screen.getByText('Twin replied')).toBeOnTheScreen();
  });

  test.each([
    { outcome: 'no new match', hub: buildHub() },
    { outcome: 'a new pending match', hub: buildPendingHub({ id: 'match-2' }) },
  ])('close the thread when its match ends with $outcome', async ({ hub }) => {
    const { apiClient, emitEvent } = await openThread();
    apiClient.getHub.mockResolvedValue(hub);

    await emitEvent('match:update', { matchId: MATCH_ID, state: 'ended' });

    expect(screen.getByRole('heading', { name: 'This match has ended' })).toBeOnTheScreen();
  });
});

test('loads earlier messages from the cursor of the last page', async () => {
  const { apiClient } = await openThread(buildPage([twinQuestion], { nextBefore: 2 }));
  apiClient.listMessages.mockResolvedValue(buildPage([ownQuestion]));

  await pressControl('Show earlier messages');

  expect(apiClient.listMessages).toHaveBeenLastCalledWith(MATCH_ID, 2);
  expect(screen.getByText(RAISE_QUESTION.text)).toBeOnTheScreen();
});

test('stays readable offline', async () => {
  await openThread(buildPage([ownQuestion]));

  await setOnline(false);

  expect(screen.getByRole('alert')).toHaveTextContent('Offline — try again later');
  expect(screen.getByText(RAISE_QUESTION.text)).toBeOnTheScreen();
});
