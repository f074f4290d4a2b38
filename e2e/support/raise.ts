import type { Page } from '@playwright/test';

import { getButton, getField, openTab } from './app';

export async function openRaiseTest(page: Page) {
  await openTab(page, 'Decide');
  await getButton(page, 'Test a raise').click();
}

export async function openDecision(page: Page, name: string) {
  await openTab(page, 'Decide');
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** Fills each field by its label, and leaves it. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
    await getField(page, label).blur();
  }
}
