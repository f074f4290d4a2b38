import { test } from '@playwright/test';

import { buildIncome, buildPay, buildProfile } from '../../test/support/factories';
import { fillFields, getButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('first income in an unprofiled home', async ({ page }) => {
  const profile = buildProfile({
    homePlaceId: 'manchester',
    currency: 'GBP',
    adults: 1,
    income: null,
  });
  await openApp(page, { profile });
  await getButton(page, 'Add income').click();
  await captureScreen(page, 'income-empty');

  await fillFields(page, { 'Income before tax': '38000' });
  await getButton(page, 'Work it out from my take-home pay').click();
  await fillFields(page, { 'Take-home pay': '2500' });
  await captureScreen(page, 'income-take-home');
});

test('editing an income', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'income-filled');

  await fillFields(page, { 'Round-trip commute': '330', 'Income before tax': '60.000' });
  await captureScreen(page, 'income-invalid');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'income-unsaved');
});

test('long monthly amounts', async ({ page }) => {
  const income = buildIncome({
    pay: buildPay(300_000_000, { period: 'month', paymentsPerYear: 13 }),
  });
  await openApp(page, {
    profile: buildProfile({ homePlaceId: 'jakarta', currency: 'IDR', income }),
  });
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'income-long-values');

  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'income-hidden');
});
