import { expect, test } from '@playwright/test';

import { buildProfile } from '../../test/support/factories';
import { fillFields, getButton, getText, openApp } from '../support/app';
import { completeOnboarding } from '../support/onboarding';

test('a fresh install leads to an empty My View without numbers', async ({ page }) => {
  await openApp(page);

  await completeOnboarding(page, 'New York');

  await expect(getText(page, 'Add your income to begin.')).toBeVisible();
  await expect(getText(page, /\d/)).toHaveCount(0);
});

test('a household in New York sees its figures again after a restart', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page, 'New York');
  await getButton(page, 'Add income').click();
  await fillFields(page, { 'Income before tax': '60,000', 'Tax rate': '25' });
  await getButton(page, 'Increase Adults').click();
  await getButton(page, 'Increase Children').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Life-Hour: \$22\.06/)).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Global position: Top 17% /)).toBeVisible();
  await expect(getButton(page, /^Local position: Above 37 in 100 /)).toBeVisible();
  await expect(getButton(page, /^Buying Power: 87 /)).toBeVisible();
  await expect(getButton(page, /^Household: 48 /)).toBeVisible();
});

test('typical local pay narrows the position range in Manchester', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page, 'Manchester');
  await getButton(page, 'Add income').click();
  await fillFields(page, { 'Income before tax': '38000', 'Tax rate': '25' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Local position: Above 24–79 in 100 /)).toBeVisible();

  await getButton(page, 'Enter typical local pay').click();
  await fillFields(page, { 'Typical pay, lowest': '33000', 'Typical pay, highest': '38000' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Local position: Top 40–50% /)).toBeVisible();
});

test('with motion on, the count-up ends at the new Life-Hour after a save', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { profile: buildProfile() });
  await getButton(page, 'Edit').click();
  await fillFields(page, { 'Income before tax': '50000' });

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Life-Hour:/)).toContainText('$18.38');
});
