import { expect, type Page, test } from '@playwright/test';

import {
  buildJobTerms,
  buildPay,
  buildRaiseDecision,
  buildRaiseTerms,
} from '../../test/support/factories';
import { signIn } from '../support/account';
import { getButton, getText, openDecision } from '../support/app';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { BUY_LABEL, openKitPurchase, presetDevSettings, PURCHASES_URL } from '../support/purchases';

async function startPurchase(page: Page) {
  await openKitPurchase(page);
  await signIn(page);
  await getButton(page, BUY_LABEL).click();
}

test('before a payment', async ({ page, context }) => {
  await openKitPurchase(page);
  await captureScreen(page, 'purchase-signed-out');

  await signIn(page);
  await captureWithText(page, BUY_LABEL, 'purchase-price');

  await getButton(page, 'Hide amounts').click();
  await context.setOffline(true);
  await captureWithText(page, 'Offline — try again later', 'purchase-offline-amounts-hidden');
});

test('unavailable, with long values and unchanged time', async ({ page }) => {
  await presetDevSettings(page, { purchaseOutcome: 'unavailable' });
  const terms = buildRaiseTerms({
    currentJob: buildJobTerms({ pay: buildPay(888_888_888_888) }),
    newJob: buildJobTerms({ pay: buildPay(999_999_999_999) }),
  });
  const name = 'Promotion to regional head of customer operations in Jakarta';
  await openKitPurchase(page, buildRaiseDecision({ name, currency: 'IDR', terms }));
  await captureWithText(page, 'Not available in your region.', 'purchase-unavailable-long');
});

for (const [purchaseOutcome, expectedText, state] of [
  ['priceLoading', 'Getting the store price…', 'price-loading'],
  ['priceError', 'The store is not answering', 'store-failed'],
] as const) {
  test(state, async ({ page }) => {
    await presetDevSettings(page, { purchaseOutcome });
    await openKitPurchase(page);
    await signIn(page);
    await captureWithText(page, expectedText, `purchase-${state}`);
  });
}

for (const [purchaseOutcome, expectedText] of [
  ['pending', 'Waiting for approval'],
  ['cancel', 'Purchase cancelled'],
  ['error', 'The purchase did not go through'],
  ['refused', 'The purchase was refused'],
] as const) {
  test(`outcome ${purchaseOutcome}`, async ({ page }) => {
    await presetDevSettings(page, { purchaseOutcome });
    await startPurchase(page);
    await captureWithText(page, expectedText, `purchase-${purchaseOutcome}`);
  });
}

test('in progress, then timed out', async ({ page }) => {
  await page.route(PURCHASES_URL, () => undefined);
  await startPurchase(page);
  await captureWithText(page, 'Completing your purchase…', 'purchase-in-progress');
  await captureWithText(page, 'Your payment is safe', 'purchase-delayed');
});

test('returning to a pending purchase', async ({ page }) => {
  await presetDevSettings(page, { purchaseOutcome: 'pending' });
  await startPurchase(page);
  await expect(getText(page, 'Waiting for approval')).toBeVisible();

  await page.reload();
  await openDecision(page, 'Team lead raise');
  await captureWithText(page, 'Waiting for approval', 'purchase-pending-reopened');
});
