import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/apiError';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { setOnline } from '../support/account';
import { buildProfile, TIMESTAMP } from '../support/factories';
import { advanceTimers, openTab, pressControl, renderApp } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import {
  buildActiveHub,
  buildHub,
  buildMessage,
  buildOptedOutHub,
  buildPendingHub,
  buildQuota,
  MATCH_ID,
  ROOM_ID,
} from '../support/twinFactories';

const OFFLINE_TITLE = 'Offline — try again later';

test('labels every control while signed out', async () => {
  await renderApp({ profile: buildProfile() });

  await openTab('Twin');

  expectAccessibleControls();
});

test('offers sign-in while signed out', async () => {
  await renderApp({ profile: buildProfile() });

  await openTab('Twin');

  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
});

test('signing in does not opt in', async () => {
  const { apiClient } = await renderApp({ profile: buildProfile() });
  await openTab('Twin');

  await pressControl('Sign in with Apple');

  expect(await screen.findByRole('switch', { name: 'Take part in Member Twin' })).not.toBeChecked();
  expect(apiClient.optIn).not.toHaveBeenCalled();
});

describe.each([
  { state: 'loading', hub: new Promise<never>(jest.fn()), text: 'One moment' },
  { state: 'opted out', hub: buildOptedOutHub(), text: 'Off. Nobody can find you.' },
  { state: 'waiting', hub: buildHub(), text: 'No eligible member yet' },
  { state: 'newly matched', hub: buildPendingHub(), text: 'You have a twin' },
  {
    state: 'awaiting the twin',
    hub: buildPendingHub({ youWaved: true }),
    text: 'Waiting for a Wave back',
  },
  {
    state: 'awaiting the user',
    hub: buildPendingHub({ twinWaved: true }),
    text: 'Your twin waved',
  },
  { state: 'active', hub: buildActiveHub(), text: 'Active match' },
  {
    state: 'ended',
    hub: buildHub({ lastMatchEndedAt: TIMESTAMP }),
    text: 'Your last match has ended',
  },
  {
    state: 'suspended',
    hub: buildOptedOutHub({ suspended: true }),
    text: 'This account cannot take part',
  },
])('when $state', ({ hub, text }) => {
  test(`shows "${text}"`, async () => {
    await renderTwinHub(hub);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('labels every control', async () => {
    await renderTwinHub(hub);

    expectAccessibleControls();
  });
});

test('announces a match as it is made', async () => {
  const { apiClient, emitEvent } = await renderTwinHub(buildHub());
  apiClient.getHub.mockResolvedValue(buildPendingHub());

  await emitEvent('match:update', { matchId: MATCH_ID, state: 'pending' });

  expect(getAnnouncements()).toContain('You have a twin');
});

test('a pending match has no thread and no journeys', async () => {
  await renderTwinHub(buildPendingHub());

  expect(screen.queryByRole('button', { name: /Open thread|Compare journeys/ })).toBeNull();
});

test('a Wave updates the quota, shown with its local reset time', async () => {
  const { apiClient } = await renderTwinHub(buildActiveHub());
  apiClient.getHub.mockResolvedValue({ ...buildActiveHub(), waveQuota: buildQuota(1, 3) });

  await pressControl('Wave');

  expect(apiClient.sendWave).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 of 3 Waves left · resets at 7:00 PM')).toBeOnTheScreen();
});

test('announces the daily limit when a Wave is refused', async () => {
  const { apiClient } = await renderTwinHub(buildActiveHub());
  apiClient.sendWave.mockRejectedValue(new ApiError('limit'));

  await pressControl('Wave');

  expect(getAnnouncements()).toContain('Limit reached, try tomorrow');
});

test('Compare journeys shows both bands', async () => {
  const { apiClient } = await renderTwinHub(buildActiveHub());
  apiClient.getHub.mockResolvedValue(buildActiveHub({ journeysCompared: true }));

  await pressControl('Compare journeys');

  expect(apiClient.compareJourneys).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('img', { name: 'You: income band 9 of 10' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Twin: income band 7 of 10' })).toBeOnTheScreen();
});

describe('the tab badge', () => {
  test('counts unanswered questions and room prompts on any tab', async () => {
    const { apiClient, emitEvent } = await renderTwinHub(buildActiveHub());
    const openRoom = { id: ROOM_ID, role: 'guest', kitId: null, unansweredCount: 1 } as const;
    await openTab('Decide');
    apiClient.getHub.mockResolvedValue(buildActiveHub({ unansweredCount: 2, openRoom }));

    await emitEvent('message:new', buildMessage(1));

    expect(screen.getByLabelText('Twin, 3 waiting for you')).toBeOnTheScreen();
  });

  test('counts a match that awaits the first Wave of the user', async () => {
    await renderTwinHub(buildPendingHub());

    expect(screen.getByLabelText('Twin, 1 waiting for you')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('airplane mode is announced', async () => {
    await renderTwinHub(buildActiveHub());

    await setOnline(false);
    await advanceTimers();

    expect(screen.getByRole('heading', { name: OFFLINE_TITLE })).toBeOnTheScreen();
    expect(getAnnouncements()).toContain(OFFLINE_TITLE);
  });

  test('Try again restores the hub once the server answers', async () => {
    const { apiClient, emitEvent } = await renderTwinHub(buildActiveHub());
    apiClient.getHub.mockRejectedValueOnce(new ApiError('offline'));
    await emitEvent('connect');

    await pressControl('Try again');

    expect(screen.getByText('Active match')).toBeOnTheScreen();
  });

  test('a failed Wave is not sent after reconnecting', async () => {
    const { apiClient, emitEvent } = await renderTwinHub(buildActiveHub());
    apiClient.sendWave.mockRejectedValueOnce(new ApiError('offline'));
    await pressControl('Wave');

    await emitEvent('connect');
    await advanceTimers(60_000);

    expect(apiClient.sendWave).toHaveBeenCalledTimes(1);
  });
});
