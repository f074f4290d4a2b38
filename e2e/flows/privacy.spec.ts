import { expect, type Page, type Request, test } from '@playwright/test';

import { signIn } from '../support/account';
import { API_URL, PREVIEW_URL } from '../support/addresses';
import { fillFields, getButton, getField, getText, openApp } from '../support/app';
import { completeOnboarding } from '../support/onboarding';
import { closePlace, openOfferReader, openPlace } from '../support/places';
import { buyKit, openKitPurchase, restorePurchases } from '../support/purchases';
import { openRaiseTest } from '../support/raise';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function isNetworkRequest(request: Request) {
  return request.url().startsWith('http') && !request.url().startsWith(PREVIEW_URL);
}

/** Collects each distinct request and socket, with every UUID replaced by a placeholder. */
function recordTraffic(page: Page) {
  const traffic = new Set<string>();

  function addEntry(text: string) {
    const entry = text.replace(API_URL, '').replace(UUID_PATTERN, 'ID');
    traffic.add(entry.trim());
  }

  page.on('request', (request) => {
    if (!isNetworkRequest(request)) return;
    addEntry(`${request.method()} ${request.url()} ${request.postData() ?? ''}`);
  });
  page.on('websocket', (socket) => addEntry(`SOCKET ${socket.url()}`));
  return traffic;
}

async function pressButtons(page: Page, labels: string[]) {
  for (const label of labels) await getButton(page, label).click();
}

test('a signed-out tour of every free screen makes no request', async ({ page }) => {
  const traffic = recordTraffic(page);
  await openApp(page);
  await completeOnboarding(page, 'New York');

  await getButton(page, 'Add income').click();
  await fillFields(page, { 'Income before tax': '60000' });
  await pressButtons(page, ['Save', 'Share']);
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Share card').click()]);
  await getButton(page, 'Back').click();

  for (const placeName of ['Berlin', 'Montevideo']) {
    await openPlace(page, placeName);
    await closePlace(page);
  }

  await openRaiseTest(page);
  await fillFields(page, { 'Income with raise': '66000' });
  await pressButtons(page, ['Save as decision', 'Save', 'Share', 'Back', 'Back']);

  await openOfferReader(page);
  await fillFields(page, { 'Pay before tax': '70000' });
  await pressButtons(page, ['Save as decision', 'Save', 'Back', 'Compare', 'Back', 'Settings']);

  for (const label of ['Home, currency and household', 'Privacy', 'Method and limits']) {
    await pressButtons(page, [label, 'Back']);
  }
  await pressButtons(page, ['Restore purchases', 'Member Twin']);
  await pressButtons(page, ['Settings', 'Clear local data', 'Clear data']);
  await expect(getButton(page, 'Get started')).toBeVisible();

  expect([...traffic]).toEqual([]);
});

test('buying, editing and restoring a kit sends only IDs and tokens', async ({ page }) => {
  const traffic = recordTraffic(page);
  await openKitPurchase(page);
  await signIn(page);
  await buyKit(page);

  await getField(page, 'Your plan').fill('Ask for 58,700 on Monday.');
  await pressButtons(page, ['Export PDF', 'Back', 'Back']);
  await restorePurchases(page);
  await pressButtons(page, ['Settings', 'Sign out']);
  await expect(getText(page, 'Not signed in')).toBeVisible();

  await expect
    .poll(() => [...traffic].sort())
    .toEqual([
      'DELETE /auth/session',
      'GET /purchases',
      'GET /twin/match',
      'POST /auth/session {"provider":"apple","identityToken":"test-login:ID"}',
      'POST /purchases {"purchaseId":"test-purchase:ID:ID","decisionId":"ID","store":"google_play"}',
      'POST /purchases/check {"decisionId":"ID"}',
    ]);
});
