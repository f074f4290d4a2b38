import type { Page } from '@playwright/test';

import { getButton } from './app';
import { choosePlace } from './places';

/** Goes from the Welcome screen to an empty My View. */
export async function completeOnboarding(page: Page, placeName: string) {
  await getButton(page, 'Get started').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
  await choosePlace(page, 'Home place', placeName);
  await getButton(page, 'Go to My View').click();
}
