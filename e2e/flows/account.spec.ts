import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { buildProfile, buildRaiseDecision } from '../../test/support/factories';
import { signIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { getButton, getField, getText, openApp, openTab } from '../support/app';
import { dropNextResponse } from '../support/network';
import { completeOnboarding } from '../support/onboarding';
import { listRecordedKits, recordKit } from '../support/purchases';
import { getOptInSwitch, test } from '../support/twin';

const JOURNEY_BAND = { incomeBand: 1, region: 'Europe', careerStage: 'mid' } as const;

function listStoredKeys(page: Page) {
  return page.evaluate(() =>
    Object.keys({ ...localStorage, ...sessionStorage })
      .filter((key) => key.startsWith('wagedial/'))
      .sort(),
  );
}

async function deleteAccount(page: Page) {
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();
}

async function expectEmptyPhone(page: Page) {
  await expect(getButton(page, 'Get started')).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);
}

test.beforeEach(async ({ page, member }) => {
  await openApp(page, { profile: buildProfile(), decisions: [buildRaiseDecision()] });
  await getButton(page, 'Settings').click();
  await signIn(page, member.subject);
});

test('after a deletion, a sign-in finds no match, kit or local data', async ({
  page,
  member,
  twin,
}) => {
  await recordKit(member.sessionToken, randomUUID());
  await member.apiClient.optIn(JOURNEY_BAND);
  expect((await twin.apiClient.optIn(JOURNEY_BAND)).match).not.toBeNull();

  await deleteAccount(page);

  await expectEmptyPhone(page);
  await completeOnboarding(page, 'Berlin');
  await openTab(page, 'Twin');
  const { sessionToken } = await signIn(page, member.subject);
  await expect(getOptInSwitch(page)).not.toBeChecked();
  expect((await twin.apiClient.getHub()).match).toBeNull();
  expect(await listRecordedKits(sessionToken)).toEqual([]);
});

test('a deletion without a connection leaves local data intact', async ({ page, context }) => {
  const expectedKeys = await listStoredKeys(page);
  await context.setOffline(true);

  await deleteAccount(page);

  await expect(getText(page, 'Nothing was removed from this phone.')).toBeVisible();
  expect(await listStoredKeys(page)).toEqual(expectedKeys);
});

test('a deletion whose response is lost can still clear the phone', async ({ page }) => {
  await dropNextResponse(page, `${API_URL}/account`);
  await deleteAccount(page);
  await expect(getText(page, 'Nothing was removed from this phone.')).toBeVisible();

  await getButton(page, 'Delete for good').click();
  await getButton(page, 'Clear data').click();

  await expectEmptyPhone(page);
});

test('"Clear local data" leaves no key and returns to onboarding', async ({ page }) => {
  await getButton(page, 'Clear local data').click();
  await getButton(page, 'Clear data').click();

  await expectEmptyPhone(page);
});

test('a user stays signed in after a restart on the next day', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  const renewal = page.waitForResponse(`${API_URL}/auth/refresh`);

  await page.reload();
  await getButton(page, 'Settings').click();

  expect((await renewal).status()).toBe(200);
  await expect(getButton(page, 'Member Twin, Off')).toBeVisible();
});
