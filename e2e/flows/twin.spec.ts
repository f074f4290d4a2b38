import { expect } from '@playwright/test';

import { buildProfile } from '../../test/support/factories';
import { getButton, getField, getText } from '../support/app';
import {
  activateMatch,
  askQuestion,
  getOptInSwitch,
  openHub,
  optIn,
  selectOption,
  sendReply,
  test,
} from '../support/twin';

/** In income band 9. */
const storedData = { profile: buildProfile() };

test.beforeEach(({ page, member }) => openHub(page, member, storedData));

test('a new member starts opted out, and finds nobody after opting in alone', async ({ page }) => {
  await expect(getOptInSwitch(page)).not.toBeChecked();
  await expect(getButton(page, 'Wave')).toBeHidden();
  const optInRequest = page.waitForRequest('**/twin/optin');

  await optIn(page);

  await expect(getText(page, 'No eligible member yet')).toBeVisible();
  expect((await optInRequest).postDataJSON()).toEqual({
    optIn: true,
    isAdult: true,
    journeyBand: { incomeBand: 9, region: 'North America', careerStage: 'mid' },
  });
});

test('in airplane mode the hub says so, and the Raise Test works', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(getText(page, 'Offline — try again later')).toBeVisible();

  await getButton(page, 'Test a raise').click();
  await getField(page, 'Income with raise').fill('66000');

  await expect(getText(page, '+10%')).toBeVisible();
});

test.describe('in an active match', () => {
  test.beforeEach(async ({ page, twinPage, twin }) => {
    await openHub(twinPage, twin, storedData);
    await activateMatch([page, twinPage]);
  });

  test('both members compare journeys and exchange a question live', async ({ page, twinPage }) => {
    await getButton(page, 'Compare journeys').click();
    await expect(twinPage.getByRole('img', { name: 'Twin: income band 9 of 10' })).toBeVisible();

    await getButton(page, 'Open thread').click();
    await askQuestion(page, 'Have you ever asked for a raise?');
    await expect(twinPage.getByRole('tab', { name: 'Twin, 1 waiting for you' })).toBeVisible();
    await getButton(twinPage, 'Open thread').click();
    await sendReply(twinPage, 'Yes, more than once.');

    await expect(getText(page, 'Yes, more than once.')).toBeVisible();
    await expect(getText(page, '9 of 10 questions left')).toBeVisible();
  });

  test('the fourth Wave of a day is refused and not delivered', async ({ page, twinPage }) => {
    for (const remainingCount of [1, 0]) {
      await getButton(page, 'Wave').click();
      await expect(getText(page, `${remainingCount} of 3 Waves left`)).toBeVisible();
    }

    await getButton(page, 'Wave').click();

    await expect(getText(page, 'Limit reached, try tomorrow')).toBeVisible();
    await getButton(twinPage, 'Open thread').click();
    await expect(twinPage.getByText(/^Your twin waved/)).toHaveCount(3);
  });

  test('a block closes the thread of the other member, who can still report', async ({
    page,
    twinPage,
  }) => {
    await getButton(twinPage, 'Open thread').click();

    await getButton(page, 'Block').click();
    await getButton(page, 'Block member').click();

    await expect(getText(page, 'No eligible member yet')).toBeVisible();
    await expect(getText(twinPage, 'This match has ended')).toBeVisible();
    await getButton(twinPage, 'Safety').click();
    await getButton(twinPage, /^Report: /).click();
    await selectOption(twinPage, 'Spam');
    await getButton(twinPage, 'Send report').click();
    await expect(getText(twinPage, 'Reported')).toBeVisible();
  });
});
