import { expect, test } from '@playwright/test';

import { buildDecisionProfile } from '../../test/support/decisionFactories';
import { buildRaiseDecision } from '../../test/support/factories';
import { fillFields, getButton, getField, getText, openApp, openTab } from '../support/app';
import { openKitDetail } from '../support/kitDetail';

test('a user duplicates a raise, edits the copy and compares the two', async ({ page }) => {
  await openApp(page, { profile: buildDecisionProfile(), decisions: [buildRaiseDecision()] });
  await openTab(page, 'Decide');
  await getButton(page, 'Options for Team lead raise').click();
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Options for Team lead raise (copy)').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill('Same hours');
  await getButton(page, 'Save').click();

  await getButton(page, /^Same hours, Saved/).click();
  await fillFields(page, { 'Weekly hours with raise': '40' });
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Compare').click();

  const name = 'Life-Hour. Today: $18.38. Same hours: $20.22. Team lead raise: $18.09.';
  await expect(page.getByRole('img', { name })).toBeVisible();
});

test('notes and the plan survive a counter-offer and a restart', async ({ page, context }) => {
  await openKitDetail(page);
  await context.setOffline(true);
  await getField(page, /^Are the extra hours/).pressSequentially('Until June');
  await getField(page, 'Your plan').fill('Name my figure first.');

  await getButton(page, 'Edit the figures').click();
  await fillFields(page, { 'Weekly hours with raise': '40' });
  await getButton(page, 'Save and open kit').click();
  await expect(getText(page, '$5,000 above')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await openTab(page, 'Decide');
  await getButton(page, /^Team lead raise, Kit purchased/).click();
  await expect(getField(page, /^Are the extra hours/)).toHaveValue('Until June');
  await expect(getField(page, 'Your plan')).toHaveValue('Name my figure first.');
});
