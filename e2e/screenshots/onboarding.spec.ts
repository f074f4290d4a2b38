import { test } from '@playwright/test';

import { buildProfile } from '../../test/support/factories';
import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePlace } from '../support/places';

test('onboarding', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'welcome');

  await getButton(page, 'Get started').click();
  await captureScreen(page, 'method-limits');

  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'home-setup-empty');

  await choosePlace(page, 'Home place', 'New York');
  await captureScreen(page, 'home-setup');

  await choosePlace(page, 'Home place', 'Ho Chi Minh');
  await captureScreen(page, 'home-setup-unprofiled');

  await getButton(page, 'Go to My View').click();
  await captureScreen(page, 'my-view-empty');
});

test('home settings', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Home, currency and household').click();
  await captureScreen(page, 'home-settings');

  await choosePlace(page, 'Home place', 'Berlin');
  await captureScreen(page, 'home-settings-new-country');

  await getButton(page, /^Currency:/).click();
  await page.getByRole('searchbox', { name: 'Search a currency' }).fill('EUR');
  await getButton(page, 'Choose').click();
  await captureScreen(page, 'home-settings-new-currency');
});
