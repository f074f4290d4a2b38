import { expect } from '@playwright/test';

import { getButton, getText } from '../support/app';
import { openBuyerHub, requestRoom, ROOM_PROFILE } from '../support/room';
import { activateMatch, openHub, sendReply, test } from '../support/twin';

test('a kit opens one room, which stays readable, and never a second', async ({
  page,
  twinPage,
  member,
  twin,
}) => {
  const kit = await openBuyerHub(page, member);
  await openHub(twinPage, twin, { profile: ROOM_PROFILE });
  await activateMatch([page, twinPage]);

  await requestRoom(page);
  await getButton(page, 'Open the room').click();
  await getButton(page, 'Choose a prompt').click();
  await getButton(page, 'Send prompt').click();

  await getButton(twinPage, 'Your twin opened a Decision Room').click();
  await expect(getText(twinPage, 'Inputs not shared')).toBeVisible();
  await sendReply(twinPage, 'Yes, quite recently.');
  await expect(getText(page, 'Yes, quite recently.')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Go to room')).toBeVisible();
  await getButton(twinPage, 'Close room').click();
  await getButton(twinPage, 'Close for good').click();
  await expect(getText(twinPage, 'This room is closed.')).toBeVisible();

  await getButton(page, 'Read room').click();
  await expect(getText(page, 'This room is closed.')).toBeVisible();
  await expect(getText(page, 'Yes, quite recently.')).toBeVisible();
  await expect(member.apiClient.openRoom(kit.id)).rejects.toThrow('room_already_used');
});
