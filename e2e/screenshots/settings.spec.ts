import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { DEV_STORAGE_KEYS } from '../../dev/storageKeys';
import { buildProfile } from '../../test/support/factories';
import { signIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { getButton, getField, getText, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { recordKit } from '../support/purchases';

test.beforeEach(async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await getButton(page, 'Settings').click();
});

test('signed out', async ({ page, context }) => {
  await captureScreen(page, 'settings-signed-out');

  await context.setOffline(true);
  await getButton(page, 'Sign in with Google').click();
  await getButton(page, 'Ada').click();
  await expect(getText(page, 'Offline — try again later')).toBeVisible();
  await captureScreen(page, 'settings-sign-in-offline');

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'settings-privacy');
});

test('signed in', async ({ page }) => {
  await signIn(page);
  await captureScreen(page, 'settings-signed-in');

  await getButton(page, 'Clear local data').click();
  await captureScreen(page, 'settings-clear');
});

test('deletion', async ({ page }) => {
  await signIn(page);
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete');

  await page.route(`${API_URL}/account`, (route) => route.abort());
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();
  await captureScreen(page, 'settings-delete-failed');

  await page.route(`${API_URL}/account`, (route) => route.fulfill({ status: 401 }));
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'Your account may already be deleted')).toBeVisible();
  await captureScreen(page, 'settings-delete-unconfirmed');
});

test('duplicate payment', async ({ page }) => {
  const { sessionToken } = await signIn(page);
  const { purchaseId, decisionId } = await recordKit(sessionToken, randomUUID());
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: DEV_STORAGE_KEYS.unfinishedPurchases,
    value: JSON.stringify([{ purchaseId: `${purchaseId}-2`, decisionId, state: 'purchased' }]),
  });

  await getButton(page, 'Restore purchases').click();
  await expect(getButton(page, 'Open the refund page')).toBeVisible();
  await captureScreen(page, 'settings-duplicate-payment');
});
