import { expect, type Page } from '@playwright/test';

import { API_PORT } from './addresses';
import { buildStorageEntries, type StoredData } from '../../test/support/storedData';

/** Launches the app on `storedData`. A later `page.reload()` restarts it on what it has saved. */
export async function openApp(page: Page, storedData: StoredData = {}) {
  await page.addInitScript((entries) => {
    if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, buildStorageEntries(storedData));
  await page.goto(`/?apiPort=${API_PORT}`);
  await expect(page.getByRole('img', { name: 'Wagedial', exact: true })).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds the first match on the current screen. Other screens stay mounted, but hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Fills each field by its label, and leaves it. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
    await getField(page, label).blur();
  }
}

export async function openDecision(page: Page, name: string) {
  await openTab(page, 'Decide');
  await getButton(page, new RegExp(`^${name}`)).click();
}
