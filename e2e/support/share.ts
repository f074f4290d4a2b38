import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Presses "Share card". The browser preview downloads the image instead of opening a sheet. */
export async function downloadShareCard(page: Page) {
  const downloadPromise = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Share card').click();
  return downloadPromise;
}
