import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/apiError';
import type { Room } from '@/services/api/twinTypes';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { pressControl } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import {
  buildActiveHub,
  buildMessage,
  buildRoom,
  FIRST_PROMPT,
  MATCH_ID,
  ROOM_ID,
  SECOND_PROMPT,
} from '../support/twinFactories';

const receivedPrompt = buildMessage(1, { roomId: ROOM_ID, templateId: FIRST_PROMPT.id });
const sentPrompt = { ...receivedPrompt, sender: 'you' } as const;
const guestRoom = buildRoom({ role: 'guest', kitId: null, messages: [receivedPrompt] });

async function enterRoom(room: Room) {
  const { id, role, kitId } = room;
  const context = await renderTwinHub(
    buildActiveHub({ openRoom: { id, role, kitId, unansweredCount: 0 } }),
  );
  context.apiClient.getRoom.mockResolvedValue(room);
  await pressControl(/Decision Room/);
  return context;
}

describe.each([buildRoom(), guestRoom])('the $role', (room) => {
  test('gets a label for every control', async () => {
    await enterRoom(room);

    expectAccessibleControls();
  });

  test('sees that inputs are not shared', async () => {
    await enterRoom(room);

    expect(screen.getByText('Inputs not shared')).toBeOnTheScreen();
  });

  test('can close the room after a confirmation', async () => {
    const { apiClient } = await enterRoom(room);

    await pressControl('Close room');
    await pressControl('Close for good');

    expect(apiClient.closeRoom.mock.calls).toEqual([[ROOM_ID]]);
  });
});

test('the buyer is proposed the next unsent prompt', async () => {
  const { emitter } = await enterRoom(buildRoom({ messages: [sentPrompt] }));

  await pressControl('Choose a prompt');
  await pressControl('Send prompt');

  expect(emitter.sendMessage).toHaveBeenCalledWith(SECOND_PROMPT.id);
});

test('the buyer has nothing to send after the last prompt', async () => {
  const lastPrompt = { ...sentPrompt, id: 2, templateId: SECOND_PROMPT.id };

  await enterRoom(buildRoom({ messages: [sentPrompt, lastPrompt] }));

  expect(screen.getByText('Prompt 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a prompt' })).toBeNull();
});

test('the guest replies with a fixed reply', async () => {
  const { emitter } = await enterRoom(guestRoom);

  await pressControl('1 prompt to answer');
  await pressControl('Yes.', 'radio');
  await pressControl('Send reply');

  expect(emitter.sendMessage).toHaveBeenCalledWith('room.experience.yes');
});

test('the guest cannot send a prompt', async () => {
  await enterRoom(guestRoom);

  expect(screen.queryByRole('button', { name: 'Choose a prompt' })).toBeNull();
});

test('a room that the other member closes takes no more replies', async () => {
  const { apiClient, emitEvent } = await enterRoom(guestRoom);
  await pressControl('1 prompt to answer');
  apiClient.getRoom.mockResolvedValue({ ...guestRoom, state: 'closed' });

  await emitEvent('room:state', { roomId: ROOM_ID, matchId: MATCH_ID, state: 'closed' });

  expect(getAnnouncements()).toContain('This room is closed.');
  expect(screen.queryByRole('button', { name: /reply/i })).toBeNull();
});

test('a room ends with its match', async () => {
  const { apiClient, emitEvent } = await enterRoom(guestRoom);
  apiClient.getRoom.mockRejectedValue(new ApiError('room_not_found'));

  await emitEvent('match:update', { matchId: MATCH_ID, state: 'ended' });

  expect(screen.getByRole('heading', { name: 'This match has ended' })).toBeOnTheScreen();
});
