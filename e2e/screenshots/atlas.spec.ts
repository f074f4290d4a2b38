import { test } from '@playwright/test';

import { buildIncome, buildPay, buildProfile } from '../../test/support/factories';
import { buildJakartaProfile, buildPlaceAssumptions } from '../../test/support/placeFactories';
import { getButton, getField, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getPlaceSearchField, openPlace, openPlaceSearch } from '../support/places';

test('the list', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await openTab(page, 'Atlas');
  await captureScreen(page, 'atlas');

  await page.getByRole('radio', { name: 'With profile' }).click();
  await captureScreen(page, 'atlas-profiles');

  await openPlaceSearch(page);
  await getPlaceSearchField(page).fill('Atlantis');
  await getPlaceSearchField(page).press('Enter');
  await captureScreen(page, 'atlas-no-results');
});

test('a search', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await openPlaceSearch(page);
  await captureScreen(page, 'search-empty');

  await getPlaceSearchField(page).fill('Atlantis');
  await captureScreen(page, 'search-no-results');

  await getPlaceSearchField(page).fill('united');
  await captureScreen(page, 'search-results');

  await getButton(page, 'Show the full list').click();
  await captureScreen(page, 'atlas-results');
});

test('a place with a profile', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await openPlace(page, 'Tokyo');
  await captureScreen(page, 'place-profile');

  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'place-hidden');

  await getButton(page, 'Make this my home').click();
  await captureScreen(page, 'place-make-home');
});

test('a place without a profile', async ({ page }) => {
  await openApp(page, { profile: buildProfile(), assumptions: [buildPlaceAssumptions()] });
  await openPlace(page, 'Montevideo');
  await captureScreen(page, 'place-assumptions');

  await getField(page, 'Lowest price level').fill('1.2');
  await getField(page, 'Lowest price level').blur();
  await captureScreen(page, 'place-invalid');
});

test('a place before an income is entered', async ({ page }) => {
  await openApp(page, { profile: buildProfile({ income: null }) });
  await openPlace(page, 'Mumbai');
  await captureScreen(page, 'place-no-income');
});

test('the home place', async ({ page }) => {
  await openApp(page, { profile: buildJakartaProfile() });
  await openPlace(page, 'Jakarta');
  await captureScreen(page, 'place-home');
});

test('a place with long values', async ({ page }) => {
  const income = buildIncome({ pay: buildPay(8_000_000, { period: 'month' }) });
  await openApp(page, { profile: buildProfile({ homePlaceId: 'washington-dc', income }) });
  await openPlace(page, 'Ho Chi Minh City');
  await captureScreen(page, 'place-empty');

  await getButton(page, 'Start from national averages').click();
  await getField(page, 'Tax rate').fill('20');
  await captureScreen(page, 'place-long');
});

test('the method page', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Method and limits').click();
  await getButton(page, 'Life-Hour').click();
  await getButton(page, 'Country figures').click();
  await captureScreen(page, 'method');
});
