import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton, getText } from '../support/app';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { recordKit } from '../support/purchases';
import { openBuyerHub, requestRoom, ROOM_PROFILE } from '../support/room';
import { type ApiMember, openHub, selectOption, test } from '../support/twin';

async function createActiveMatch(members: ApiMember[]) {
  for (const { apiClient } of members) {
    await apiClient.optIn({ incomeBand: 5, region: 'North America', careerStage: 'mid' });
  }
  for (const { apiClient } of members) await apiClient.sendWave();
}

test('the buyer', async ({ page, member, twin }) => {
  await openBuyerHub(page, member);
  await requestRoom(page);
  await captureScreen(page, 'room-refused');

  await createActiveMatch([member, twin]);
  await getButton(page, 'Go to Member Twin').click();
  await expect(getText(page, 'Active match')).toBeVisible();
  await requestRoom(page);
  await captureScreen(page, 'room-confirmation');

  await getButton(page, 'Open the room').click();
  await expect(getButton(page, 'Choose a prompt')).toBeVisible();
  await captureScreen(page, 'room-empty');

  await getButton(page, 'Choose a prompt').click();
  await captureScreen(page, 'room-prompt');
});

test('the buyer of a closed room', async ({ page, member, twin }) => {
  await createActiveMatch([member, twin]);
  await openBuyerHub(page, member);
  await requestRoom(page);
  await getButton(page, 'Open the room').click();
  await getButton(page, 'Close room').click();
  await captureWithText(page, 'Close this room?', 'room-close-confirmation');

  await getButton(page, 'Close for good').click();
  await expect(getButton(page, 'Close for good')).toBeHidden();
  await captureWithText(page, 'Nothing to read', 'room-closed-empty');

  await getButton(page, 'Back').click();
  await captureWithText(page, 'Read room', 'room-closed-in-kit');

  const { match } = await twin.apiClient.getHub();
  assert(match);
  await twin.apiClient.leaveMatch(match.id);
  await getButton(page, 'Read room').click();
  await captureWithText(page, 'This match has ended', 'room-gone');
});

test('the guest', async ({ page, member, twin }) => {
  await createActiveMatch([member, twin]);
  const { kitId } = await recordKit(twin.sessionToken, randomUUID());
  await twin.apiClient.openRoom(kitId);
  await twin.apiClient.sendMessage('room.experience');
  await member.apiClient.sendMessage('room.experience.recently');
  await twin.apiClient.sendMessage('room.priority');
  await openHub(page, member, { profile: ROOM_PROFILE });
  await expect(getText(page, 'Active match')).toBeVisible();
  await captureScreen(page, 'room-in-hub');

  await getButton(page, 'Your twin opened a Decision Room').click();
  await expect(getText(page, 'Prompt 2 of 6')).toBeVisible();
  await captureScreen(page, 'room-guest');

  await getButton(page, '1 prompt to answer').click();
  await selectOption(page, 'What it does to my free time.');
  await captureScreen(page, 'room-reply');

  await getButton(page, 'Close room').click();
  await getButton(page, 'Close for good').click();
  await expect(getButton(page, 'Close for good')).toBeHidden();
  await captureScreen(page, 'room-closed');
});

test('clearing local data while opted in', async ({ page, member, twin }) => {
  await createActiveMatch([member, twin]);
  await openHub(page, member, { profile: ROOM_PROFILE });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Clear local data').click();
  await captureWithText(page, 'Member Twin stays on', 'settings-clear-opted-in');
});
