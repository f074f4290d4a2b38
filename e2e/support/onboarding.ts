import type { Page } from '@playwright/test';

import { getButton } from './app';

export async function chooseHomePlace(page: Page, placeName: string) {
  await getButton(page, /^Home place:/).click();
  await page.getByRole('searchbox', { name: 'Search a place or country' }).fill(placeName);
  await getButton(page, 'Choose').click();
  await getButton(page, 'Choose').waitFor({ state: 'hidden' });
}

/** Goes from the Welcome screen to an empty My View. */
export async function completeOnboarding(page: Page, placeName: string) {
  await getButton(page, 'Get started').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
  await chooseHomePlace(page, placeName);
  await getButton(page, 'Go to My View').click();
}
