import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { DEV_STORAGE_KEYS } from '../../dev/storageKeys';
import { buildProfile, buildRaiseDecision } from '../../test/support/factories';
import { signIn } from '../support/account';
import { getButton, getText, openApp, openTab } from '../support/app';
import { dropNextResponse } from '../support/network';
import { exportKitPdf } from '../support/pdf';
import {
  BUY_LABEL,
  buyKit,
  listRecordedKits,
  openKitPurchase,
  PURCHASES_URL,
  recordKit,
  restorePurchases,
} from '../support/purchases';
import { test } from '../support/twin';

/** Resolves to null until the fake store has taken a payment. */
function readUnfinishedPurchases(page: Page) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? 'null'),
    DEV_STORAGE_KEYS.unfinishedPurchases,
  );
}

/** A second payment would remain in the store as an unfinished duplicate. */
async function expectOneFinishedPurchase(page: Page, sessionToken: string) {
  await expect.poll(() => readUnfinishedPurchases(page)).toEqual([]);
  expect(await listRecordedKits(sessionToken)).toHaveLength(1);
}

test('a bought decision is marked as purchased and exports a two-page PDF', async ({ page }) => {
  await openKitPurchase(page);
  await signIn(page);
  await buyKit(page);

  await page.reload();
  await openTab(page, 'Decide');
  await getButton(page, /^Team lead raise, Kit purchased/).click();
  const { pageTexts } = await exportKitPdf(page, { width: 612, height: 792 });

  expect(pageTexts).toHaveLength(2);
});

test('a double tap buys one kit', async ({ page }) => {
  await openKitPurchase(page);
  const { sessionToken } = await signIn(page);

  // Both presses arrive before the button can render as disabled.
  await getButton(page, BUY_LABEL).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expectOneFinishedPurchase(page, sessionToken);
});

test('a connection that drops after the payment delivers the kit on reconnect', async ({
  page,
  context,
}) => {
  await openKitPurchase(page);
  const { sessionToken } = await signIn(page);
  await page.route(
    PURCHASES_URL,
    async (route) => {
      await context.setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, BUY_LABEL).click();
  await expect(getText(page, 'Your payment is safe')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expectOneFinishedPurchase(page, sessionToken);
});

test('a purchase whose response is lost is delivered once', async ({ page }) => {
  await openKitPurchase(page);
  const { sessionToken } = await signIn(page);
  await dropNextResponse(page, PURCHASES_URL);

  await buyKit(page);

  await expectOneFinishedPurchase(page, sessionToken);
});

test('an app that is closed after the payment delivers the kit at launch', async ({ page }) => {
  await openKitPurchase(page);
  const { sessionToken } = await signIn(page);
  await page.route(PURCHASES_URL, () => page.reload(), { times: 1 });

  await getButton(page, BUY_LABEL).click();

  await expect(getText(page, 'Your kit is ready')).toBeVisible();
  await expectOneFinishedPurchase(page, sessionToken);
});

test('restoring twice on an empty phone gives one kit, no charge and a prompt', async ({
  page,
}) => {
  await openApp(page, { profile: buildProfile() });
  await openTab(page, 'Twin');
  const { sessionToken } = await signIn(page);
  await recordKit(sessionToken, randomUUID());

  await restorePurchases(page);
  await restorePurchases(page);

  await openTab(page, 'Decide');
  await expect(getButton(page, /^Restored kit/)).toHaveCount(1);
  await getButton(page, /^Restored kit/).click();
  await expect(getButton(page, 'Enter the figures')).toBeVisible();
  expect(await readUnfinishedPurchases(page)).toBeNull();
});

test('another account cannot buy for a decision that already has a kit', async ({
  page,
  member,
}) => {
  const decision = buildRaiseDecision();
  await openKitPurchase(page, decision);
  await recordKit(member.sessionToken, decision.id);
  await signIn(page);

  await getButton(page, BUY_LABEL).click();

  await expect(getText(page, 'This kit belongs to another account')).toBeVisible();
  expect(await readUnfinishedPurchases(page)).toBeNull();
});
