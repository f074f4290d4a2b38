import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createPurchaseApi } from '@/services/api/purchaseApi';
import { sendHttpRequest } from '@/services/api/sendRequest';

import { API_URL } from './addresses';
import { getButton, getText, openApp, openDecision } from './app';
import type { DevSettings } from '../../dev/devSettings';
import { DEV_STORAGE_KEYS } from '../../dev/storageKeys';
import { buildProfile, buildRaiseDecision } from '../../test/support/factories';

export const BUY_LABEL = 'Buy kit for $9.99';
export const PURCHASES_URL = `${API_URL}/purchases`;

function createAuthenticatedApi(sessionToken: string) {
  return createPurchaseApi((request) => sendHttpRequest(API_URL, request, sessionToken));
}

/** Records a kit on the server only, as if it had been bought on another phone. */
export function recordKit(sessionToken: string, decisionId: string) {
  return createAuthenticatedApi(sessionToken).recordPurchase({
    store: 'google_play',
    purchaseId: `test-purchase:${decisionId}:${randomUUID()}`,
    decisionId,
  });
}

export function listRecordedKits(sessionToken: string) {
  return createAuthenticatedApi(sessionToken).listPurchases();
}

/** Call it before `openApp`. */
export async function presetDevSettings(page: Page, settings: Partial<DevSettings>) {
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: DEV_STORAGE_KEYS.settings,
    value: JSON.stringify({ state: settings, version: 0 }),
  });
}

/** Launches the app, signed out, with the saved `decision`, and opens its Kit Purchase. */
export async function openKitPurchase(page: Page, decision = buildRaiseDecision()) {
  await openApp(page, { profile: buildProfile(), decisions: [decision] });
  await openDecision(page, decision.name);
  await getButton(page, 'Buy kit').click();
  await expect(getText(page, 'One kit, one decision')).toBeVisible();
}

/** Starts signed in on Kit Purchase, and ends on Kit Detail. */
export async function buyKit(page: Page) {
  await getButton(page, BUY_LABEL).click();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
}

/** Starts and ends on a tab, signed in. */
export async function restorePurchases(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, /kits? restored/)).toBeVisible();
  await expect(getButton(page, 'Restore purchases')).toBeEnabled();
  await getButton(page, 'Back').click();
}
