import { expect, type Page } from '@playwright/test';

import { buildProfile } from '../../test/support/factories';
import { signIn } from '../support/account';
import { getButton, getText, openApp, openTab } from '../support/app';
import { createServerProcess } from '../support/serverProcess';
import { activateMatch, askQuestion, sendReply, test } from '../support/twin';

const FIRST_QUESTION = 'Have you ever asked for a raise?';
const FIRST_REPLY = 'Yes, once.';
const SECOND_QUESTION = 'Has your pay kept up with prices?';
const OFFLINE_TITLE = 'Offline — try again later';

const server = createServerProcess();

test.beforeAll(() => server.startServer('--reset'));
test.afterAll(() => server.killServer());

async function openThreads(pages: Page[]) {
  for (const page of pages) {
    await openApp(page, { profile: buildProfile() });
    await page.goto(`/?apiPort=${server.port}`);
    await openTab(page, 'Twin');
    await signIn(page);
  }
  await activateMatch(pages);
  for (const page of pages) await getButton(page, 'Open thread').click();
}

/** Asserts the whole text of the questions and replies in each thread, oldest first. */
async function expectThreads(pages: Page[], expectedTexts: string[]) {
  for (const page of pages) {
    const titles = page.getByText(/^(You|Twin) (asked|replied)$/);
    const texts = titles.locator('xpath=following-sibling::*[last()]');
    await expect(texts).toHaveText([...expectedTexts].reverse());
  }
}

test('a conversation continues after the server is killed and restarted', async ({
  page,
  twinPage,
}) => {
  await openThreads([page, twinPage]);
  await askQuestion(page, FIRST_QUESTION);
  await expectThreads([page, twinPage], [FIRST_QUESTION]);

  await server.killServer();
  await askQuestion(page, SECOND_QUESTION);
  await expect(getText(page, OFFLINE_TITLE)).toBeVisible();
  await server.startServer();

  await sendReply(twinPage, FIRST_REPLY);
  await expectThreads([page, twinPage], [FIRST_QUESTION, FIRST_REPLY]);
  await getButton(page, 'Send question').click();
  await expectThreads([page, twinPage], [FIRST_QUESTION, FIRST_REPLY, SECOND_QUESTION]);
});

test('a phone that was offline receives the messages that it missed', async ({
  page,
  twinPage,
}) => {
  await openThreads([page, twinPage]);
  await askQuestion(page, FIRST_QUESTION);
  await expectThreads([page, twinPage], [FIRST_QUESTION]);

  await page.context().setOffline(true);
  await expect(getText(page, OFFLINE_TITLE)).toBeVisible();
  await sendReply(twinPage, FIRST_REPLY);
  await askQuestion(twinPage, SECOND_QUESTION);
  await page.context().setOffline(false);

  await expectThreads([page, twinPage], [FIRST_QUESTION, FIRST_REPLY, SECOND_QUESTION]);
});

test('a question whose connection drops before its ack appears once', async ({
  page,
  twinPage,
}) => {
  let droppedAckCount = 0;
  await page.routeWebSocket(/socket\.io/, (pageSocket) => {
    pageSocket.connectToServer().onMessage((frame) => {
      // Both the question's message:new event and its ack contain the template ID.
      if (!frame.includes('"raise.asked"')) return pageSocket.send(frame);
      if (!frame.includes('"ok"')) return;
      droppedAckCount += 1;
      return pageSocket.close();
    });
  });
  await openThreads([page, twinPage]);

  await askQuestion(page, FIRST_QUESTION);
  await sendReply(twinPage, FIRST_REPLY);

  await expectThreads([page, twinPage], [FIRST_QUESTION, FIRST_REPLY]);
  expect(droppedAckCount).toBe(1);
});
