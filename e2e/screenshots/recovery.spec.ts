import { expect, type Page, test } from '@playwright/test';

import { buildProfile } from '../../test/support/factories';
import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function restartWithDecisionsText(page: Page, text: string) {
  await page.evaluate((value) => localStorage.setItem('wagedial/decisions', value), text);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
}

test.beforeEach(({ page }) => openApp(page, { profile: buildProfile() }));

test('unreadable data', async ({ page }) => {
  await restartWithDecisionsText(page, '{"version":1,');
  await captureScreen(page, 'recovery-unreadable');

  await getButton(page, 'Erase what cannot be read').click();
  await captureScreen(page, 'recovery-erase');
});

test('newer data', async ({ page }) => {
  await restartWithDecisionsText(page, '{"version":2,"data":{}}');
  await captureScreen(page, 'recovery-newer');
});

test('full disk', async ({ page }) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'recovery-full-disk');
});
