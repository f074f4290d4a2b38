import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

export async function openRaiseTest(page: Page) {
  await openTab(page, 'Decide');
  await getButton(page, 'Test a raise').click();
}
