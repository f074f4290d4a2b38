import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openDecision } from '../support/app';
import { BUY_LABEL } from '../support/purchases';

async function operatePanel(page: Page, settingValues: string[], actionLabel: string) {
  await getButton(page, 'Development panel').click();
  for (const name of settingValues) await page.getByRole('radio', { name, exact: true }).click();
  await getButton(page, actionLabel).click();
}

test('the development panel drives a purchase on the fake API', async ({ page }) => {
  await page.goto('/');
  await operatePanel(page, ['fake', 'pending'], 'Berlin');
  await openDecision(page, 'Back to the office');
  await getButton(page, 'Buy kit').click();
  await getButton(page, 'Sign in with Google').click();
  await getButton(page, 'Ben').click();
  await expect(getButton(page, BUY_LABEL)).toBeVisible();

  await operatePanel(page, ['429'], 'Close');
  await getButton(page, BUY_LABEL).click();
  await expect(getText(page, 'Limit reached, try tomorrow')).toBeVisible();

  await operatePanel(page, ['200'], 'Close');
  await getButton(page, BUY_LABEL).click();
  await expect(getText(page, 'Waiting for approval')).toBeVisible();

  await operatePanel(page, [], 'Approve pending');
  await expect(getButton(page, 'Export PDF')).toBeVisible();
});
