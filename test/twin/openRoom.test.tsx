import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/apiError';
import type { Hub } from '@/services/api/twinTypes';
import { kitStore } from '@/store/kitStore';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildKit, buildProfile, buildRaiseDecision } from '../support/factories';
import { advanceTimers, openTab, pressControl, renderApp } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import {
  buildActiveHub,
  buildHub,
  buildOptedOutHub,
  buildPendingHub,
  buildRoom,
  MATCH_ID,
  ROOM_ID,
} from '../support/twinFactories';

const decision = buildRaiseDecision();
const kit = buildKit(decision.id);

function buildHubWithRoom(kitId: string) {
  return buildActiveHub({ openRoom: { id: ROOM_ID, role: 'buyer', kitId, unansweredCount: 0 } });
}

async function openKitDetail() {
  await openTab('Decide');
  await pressControl(/, Kit purchased, /);
}

async function renderKitDetail(hub: Hub, roomUsed = false) {
  const context = await renderTwinHub(hub, { decisions: [decision], kits: [{ ...kit, roomUsed }] });
  await openKitDetail();
  return context;
}

test('the confirmation labels every control', async () => {
  await renderKitDetail(buildActiveHub());

  await pressControl('Open room');

  expectAccessibleControls();
});

test('asks for a confirmation before it uses the only room of the kit', async () => {
  const { apiClient } = await renderKitDetail(buildActiveHub());

  await pressControl('Open room');

  expect(screen.getByRole('heading', { name: 'Open this kit’s only room?' })).toBeOnTheScreen();
  expect(apiClient.openRoom).not.toHaveBeenCalled();
});

test('opens the room once it is confirmed', async () => {
  const { apiClient } = await renderKitDetail(buildActiveHub());

  await pressControl('Open room');
  await pressControl('Open the room');
  await advanceTimers();

  expect(apiClient.openRoom.mock.calls).toEqual([[kit.id]]);
  expect(await screen.findByText('Inputs not shared')).toBeOnTheScreen();
});

test('returns to the room while it is open', async () => {
  await renderKitDetail(buildHubWithRoom(kit.id), true);

  await pressControl('Go to room');

  expect(screen.getByText('Inputs not shared')).toBeOnTheScreen();
});

test.each([
  { hub: buildOptedOutHub(), reason: /Member Twin is switched off/ },
  { hub: buildOptedOutHub({ suspended: true }), reason: /is suspended/ },
  { hub: buildHub(), reason: /No eligible member has been found/ },
  { hub: buildPendingHub(), reason: /once you have both waved/ },
  { hub: buildHubWithRoom('other-kit'), reason: /Another room is open/ },
  { hub: buildActiveHub(), roomUsed: true, reason: /This kit has used its room/ },
])('refuses with the reason $reason', async ({ hub, roomUsed, reason }) => {
  await renderKitDetail(hub, roomUsed);

  await pressControl('Open room');

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open the room' })).toBeNull();
});

test('refuses without a request while signed out', async () => {
  const { apiClient } = await renderApp({
    profile: buildProfile(),
    decisions: [decision],
    kits: [kit],
  });
  await openKitDetail();

  await pressControl('Open room');

  expect(screen.getByText(/Sign in and switch on Member Twin/)).toBeOnTheScreen();
  expect(apiClient.getHub).not.toHaveBeenCalled();
});

test.each([
  { errorCode: 'offline', title: 'Offline — try again later', roomUsed: false },
  { errorCode: 'room_already_used', title: 'This kit has used its room', roomUsed: true },
] as const)(
  'a failure with $errorCode leaves roomUsed $roomUsed',
  async ({ errorCode, title, roomUsed }) => {
    const { apiClient } = await renderKitDetail(buildActiveHub());
    apiClient.openRoom.mockRejectedValue(new ApiError(errorCode));

    await pressControl('Open room');
    await pressControl('Open the room');

    expect(getAnnouncements()).toContain(title);
    expect(kitStore.getState().kits).toMatchObject([{ roomUsed }]);
  },
);

test('stores the ID of the room that it opens', async () => {
  await renderKitDetail(buildActiveHub());

  await pressControl('Open room');
  await pressControl('Open the room');

  expect(kitStore.getState().kits).toMatchObject([{ roomId: ROOM_ID }]);
});

describe('a room that the guest has closed', () => {
  async function renderClosedRoomKit() {
    const context = await renderKitDetail(buildHubWithRoom(kit.id));
    context.apiClient.getHub.mockResolvedValue(buildActiveHub());
    context.apiClient.getRoom.mockResolvedValue(buildRoom({ state: 'closed' }));
    await context.emitEvent('room:state', { roomId: ROOM_ID, matchId: MATCH_ID, state: 'closed' });
    return context;
  }

  test('can be read from its kit', async () => {
    const { apiClient } = await renderClosedRoomKit();

    await pressControl('Read room');

    expect(apiClient.getRoom).toHaveBeenCalledWith(ROOM_ID);
    expect(screen.getByText(/^This room is closed/)).toBeOnTheScreen();
  });

  test('has an empty state without messages', async () => {
    await renderClosedRoomKit();

    await pressControl('Read room');

    expect(screen.getByText('This room closed before a prompt was sent.')).toBeOnTheScreen();
  });

  test('is gone once its match has ended', async () => {
    const { apiClient } = await renderClosedRoomKit();
    apiClient.getRoom.mockRejectedValue(new ApiError('room_not_found'));

    await pressControl('Read room');

    expect(screen.getByRole('heading', { name: 'This match has ended' })).toBeOnTheScreen();
  });

  test('asks a signed-out user to sign in', async () => {
    const kits = [{ ...kit, roomUsed: true, roomId: ROOM_ID }];
    await renderApp({ profile: buildProfile(), decisions: [decision], kits });
    await openKitDetail();

    await pressControl('Read room');

    expect(screen.getByRole('heading', { name: 'Sign in to read this room' })).toBeOnTheScreen();
  });
});
