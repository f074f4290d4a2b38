import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/apiError';
import type { MatchSummary } from '@/services/api/twinTypes';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { TIMESTAMP } from '../support/factories';
import { pressControl } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import {
  buildActiveHub,
  buildMatchSummary,
  buildOptedOutHub,
  buildPendingHub,
  MATCH_ID,
} from '../support/twinFactories';

const endedMatch = buildMatchSummary({ id: 'match-0', state: 'ended', endedAt: TIMESTAMP });

async function openSafety(matches: MatchSummary[], hub = buildActiveHub()) {
  const context = await renderTwinHub(hub);
  context.apiClient.listRecentMatches.mockResolvedValue(matches);
  await pressControl('Safety and recent matches');
  return context;
}

describe.each([
  { screenName: 'the hub', openScreen: () => renderTwinHub(buildActiveHub()) },
  { screenName: 'Safety', openScreen: () => openSafety([buildMatchSummary()]) },
])('on $screenName', ({ openScreen }) => {
  test('Leave ends the match after a confirmation', async () => {
    const { apiClient } = await openScreen();

    await pressControl('Leave');
    await pressControl('Leave match');

    expect(apiClient.leaveMatch.mock.calls).toEqual([[MATCH_ID]]);
    expect(getAnnouncements()).toContain('You left the match');
  });

  test('Block blocks the member after a confirmation', async () => {
    const { apiClient } = await openScreen();

    await pressControl('Block');
    await pressControl('Block member');

    expect(apiClient.blockTwin.mock.calls).toEqual([[MATCH_ID]]);
  });

  test('Report sends the reason and does not block', async () => {
    const { apiClient } = await openScreen();

    await pressControl('Report');
    await pressControl('Seems under 18', 'radio');
    await pressControl('Send report');

    expect(apiClient.reportTwin).toHaveBeenCalledWith(MATCH_ID, 'seems_under_18');
    expect(apiClient.blockTwin).not.toHaveBeenCalled();
  });
});

test('a report can also block', async () => {
  const { apiClient } = await renderTwinHub(buildActiveHub());

  await pressControl('Report');
  await pressControl('Spam', 'radio');
  await pressControl('Also block this member', 'checkbox');
  await pressControl('Send report');

  expect(apiClient.blockTwin).toHaveBeenCalledWith(MATCH_ID);
});

test('a failed block keeps its dialog open, with the cause', async () => {
  const { apiClient } = await renderTwinHub(buildActiveHub());
  apiClient.blockTwin.mockRejectedValue(new ApiError('offline'));
  apiClient.getHub.mockRejectedValue(new ApiError('offline'));

  await pressControl('Block');
  await pressControl('Block member');

  expect(screen.getByRole('alert')).toHaveTextContent(/Offline — try again later/);
  expect(screen.getByRole('button', { name: 'Block member' })).toBeEnabled();
});

test('a match made while the dialog is open is not the one blocked', async () => {
  const { apiClient, emitEvent } = await renderTwinHub(buildActiveHub());
  await pressControl('Block');
  apiClient.getHub.mockResolvedValue(buildPendingHub({ id: 'match-2' }));
  await emitEvent('match:update', { matchId: 'match-2', state: 'pending' });

  await pressControl('Block member');

  expect(apiClient.blockTwin.mock.calls).toEqual([[MATCH_ID]]);
});

test('the member of an ended match can be blocked after withdrawal', async () => {
  const { apiClient } = await openSafety([endedMatch], buildOptedOutHub());

  await pressControl(/^Block: member matched/);
  await pressControl('Block member');

  expect(apiClient.blockTwin).toHaveBeenCalledWith(endedMatch.id);
});

test('labels every control', async () => {
  await openSafety([endedMatch]);

  expectAccessibleControls();
});

test('a recent match shows that its member was blocked and reported', async () => {
  await openSafety([{ ...endedMatch, blockedByYou: true, reportedByYou: true }]);

  expect(screen.getByRole('button', { name: /^Blocked/ })).toBeDisabled();
  expect(screen.getByText('Reported')).toBeOnTheScreen();
});

test('the Safety button of the thread opens Safety', async () => {
  await renderTwinHub(buildActiveHub());
  await pressControl('Open thread');

  await pressControl('Safety');

  expect(screen.getByRole('heading', { name: 'Recent matches' })).toBeOnTheScreen();
});
