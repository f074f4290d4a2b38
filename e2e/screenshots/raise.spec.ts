import { test } from '@playwright/test';

import { formatRaiseValues } from '@/forms/raiseForm';

import {
  buildIncome,
  buildKit,
  buildPay,
  buildProfile,
  buildRaiseDecision,
  buildRaiseTerms,
} from '../../test/support/factories';
import { fillFields, getButton, getText, openApp, openDecision } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openRaiseTest } from '../support/raise';

test('without an income', async ({ page }) => {
  await openApp(page, {
    profile: buildProfile({ homePlaceId: 'madrid', currency: 'EUR', income: null }),
  });
  await openRaiseTest(page);
  await captureScreen(page, 'raise-empty');
});

test('a new raise', async ({ page }) => {
  await openApp(page, {
    profile: buildProfile({ income: buildIncome({ pay: buildPay(50_000) }) }),
  });
  await openRaiseTest(page);
  await fillFields(page, {
    Inflation: '5',
    'Weekly hours with raise': '45',
    'Income with raise': '55000',
  });
  await getText(page, 'More pay, less for each hour').waitFor();
  await captureScreen(page, 'raise-filled');

  await getButton(page, 'Save as decision').click();
  await captureScreen(page, 'raise-save');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });

  await fillFields(page, { 'Weekly hours with raise': '101', 'Income with raise': '55.000' });
  await getText(page, 'No result yet').waitFor();
  await captureScreen(page, 'raise-invalid');
});

test('long monthly amounts', async ({ page }) => {
  const income = buildIncome({
    pay: buildPay(300_000_000, { period: 'month', paymentsPerYear: 13 }),
  });
  await openApp(page, {
    profile: buildProfile({ homePlaceId: 'jakarta', currency: 'IDR', income }),
  });
  await openRaiseTest(page);
  await page.getByRole('radio', { name: '+10%' }).click();
  await getText(page, 'More pay, more for each hour').waitFor();
  await captureScreen(page, 'raise-long-values');

  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'raise-hidden');

  await getButton(page, /^Pay period/).click();
  await captureScreen(page, 'raise-pay-period');
});

test('unsaved edits of a kit whose today side is locked', async ({ page }) => {
  const context = { locale: { languageTag: 'en-US', decimalSeparator: '.' }, currency: 'USD' };
  const draftValues = formatRaiseValues(buildRaiseTerms({ inflation: 0.12 }), context);
  const decision = buildRaiseDecision({ draftValues });
  const kit = buildKit(decision.id, { figuresBoundAt: '2026-01-01T00:00:00.000Z' });
  await openApp(page, { profile: buildProfile(), decisions: [decision], kits: [kit] });
  await openDecision(page, decision.name);
  await getButton(page, 'Edit the figures').click();
  await captureScreen(page, 'raise-locked');
});
