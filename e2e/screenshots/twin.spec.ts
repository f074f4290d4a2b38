import { expect } from '@playwright/test';

import { buildIncome, buildPay, buildProfile } from '../../test/support/factories';
import { buildOptedOutHub, JOURNEY_BAND } from '../../test/support/twinFactories';
import { getButton, getText, openApp, openTab } from '../support/app';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { type ApiMember, getOptInSwitch, openHub, selectOption, test } from '../support/twin';

const HUB_URL = '**/twin/match';
const TWIN_BAND = { incomeBand: 10, region: 'Latin America', careerStage: 'senior' } as const;
const storedData = { profile: buildProfile() };

async function createPendingMatch(member: ApiMember, twin: ApiMember) {
  await member.apiClient.optIn(JOURNEY_BAND);
  await twin.apiClient.optIn(TWIN_BAND);
}

async function createActiveMatch(member: ApiMember, twin: ApiMember) {
  await createPendingMatch(member, twin);
  await twin.apiClient.sendWave();
  await member.apiClient.sendWave();
}

test('signed out and offline', async ({ page }) => {
  await openApp(page, storedData);
  await openTab(page, 'Twin');
  await captureScreen(page, 'twin-signed-out');

  await page.context().setOffline(true);
  await captureWithText(page, 'Still works offline', 'twin-offline');
});

test('loading, unreachable and suspended', async ({ page, member }) => {
  await page.route(HUB_URL, () => undefined);
  await openHub(page, member, storedData);
  await captureWithText(page, 'One moment', 'twin-loading');
  await captureWithText(page, 'Still works offline', 'twin-unreachable');

  await page.route(HUB_URL, (route) =>
    route.fulfill({ json: buildOptedOutHub({ suspended: true }) }),
  );
  await page.reload();
  await openTab(page, 'Twin');
  await captureWithText(page, 'This account cannot take part', 'twin-suspended');
});

test('not eligible', async ({ page, member }) => {
  await openHub(page, member, { profile: buildProfile({ income: null }) });
  await captureWithText(page, 'Add your income to take part', 'twin-not-eligible');
});

test('opting in', async ({ page, member }) => {
  await openHub(page, member, storedData);
  await captureWithText(page, 'Nobody can find you', 'twin-opted-out');

  await getOptInSwitch(page).click();
  await getButton(page, 'Take part').click();
  await captureScreen(page, 'twin-opt-in-invalid');

  await selectOption(page, 'Mid');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'twin-opt-in');

  await getButton(page, 'Take part').click();
  await captureWithText(page, 'No eligible member yet', 'twin-waiting');
});

test('pending match', async ({ page, member, twin }) => {
  await createPendingMatch(member, twin);
  await openHub(page, member, storedData);
  await captureWithText(page, 'You have a twin', 'twin-pending');

  await member.apiClient.sendWave();
  await captureWithText(page, 'Waiting for a Wave back', 'twin-pending-you-waved');
});

test('a Wave from the twin, after an income change', async ({ page, member, twin }) => {
  await createPendingMatch(member, twin);
  await twin.apiClient.sendWave();
  const income = buildIncome({ pay: buildPay(150_000) });
  await openHub(page, member, { profile: buildProfile({ income }) });
  await captureWithText(page, 'Your journey has changed', 'twin-pending-twin-waved');
});

test('active match and thread', async ({ page, member, twin }) => {
  await createActiveMatch(member, twin);
  await openHub(page, member, storedData);
  await captureWithText(page, 'Active match', 'twin-active-new');

  await getButton(page, 'Compare journeys').click();
  await member.apiClient.sendMessage('raise.asked');
  await member.apiClient.sendMessage('raise.outcome');
  await twin.apiClient.sendMessage('raise.asked.often');
  await twin.apiClient.sendMessage('raise.evidence');
  await captureWithText(page, '1 question to answer', 'twin-active');

  await getButton(page, 'Open thread').click();
  await captureWithText(page, 'Twin replied', 'twin-thread');

  await getButton(page, 'Ask a question').click();
  await selectOption(page, 'Have you ever asked for a raise?');
  await captureScreen(page, 'twin-thread-question');

  await getButton(page, 'Hide choices').click();
  await getButton(page, '1 question to answer').click();
  await captureScreen(page, 'twin-thread-reply');

  await getButton(page, 'Hide choices').click();
  await page.context().setOffline(true);
  await captureWithText(page, 'Offline — try again later', 'twin-thread-offline');

  await twin.apiClient.optOut();
  await page.context().setOffline(false);
  await captureWithText(page, 'This match has ended', 'twin-thread-ended');

  await getButton(page, 'Back to Member Twin').click();
  await captureWithText(page, 'Your last match has ended', 'twin-ended');
});

test('Wave limit', async ({ page, member, twin }) => {
  await createActiveMatch(member, twin);
  await member.apiClient.sendWave();
  await member.apiClient.sendWave();
  await openHub(page, member, storedData);
  await getButton(page, 'Wave').click();
  await captureWithText(page, 'Limit reached, try tomorrow', 'twin-wave-limit');
});

test('safety', async ({ page, member, twin }) => {
  await createActiveMatch(member, twin);
  await openHub(page, member, storedData);
  await getButton(page, 'Safety and recent matches').click();
  await captureWithText(page, 'Your current match', 'twin-safety');

  await getButton(page, 'Block').click();
  await captureScreen(page, 'twin-safety-block');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Report').click();
  await selectOption(page, 'Seems fake');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'twin-safety-report');

  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Report sent')).toBeVisible();
  await expect(getText(page, 'Report sent')).toBeHidden();
  await captureScreen(page, 'twin-safety-recent');
});
