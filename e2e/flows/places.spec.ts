import { expect, test } from '@playwright/test';

import { buildProfile } from '../../test/support/factories';
import { buildOfferDecision } from '../../test/support/placeFactories';
import { getButton, getField, getText, openApp, openDecision } from '../support/app';
import { completeOnboarding } from '../support/onboarding';
import {
  choosePlace,
  closePlace,
  getPlaceSearchField,
  openOfferReader,
  openPlace,
  openPlaceSearch,
} from '../support/places';

test('a new user on monthly pay in Jakarta reads and saves an offer in Singapore', async ({
  page,
}) => {
  await openApp(page);
  await completeOnboarding(page, 'Jakarta');
  await getButton(page, 'Add income').click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await getField(page, 'Income before tax').fill('25.000.000');
  await getButton(page, 'Increase Payments a year').click();
  await getField(page, 'Tax rate').fill('10');
  await getButton(page, 'Save').click();

  await openOfferReader(page);
  await choosePlace(page, 'Place', 'Singapore');
  await getField(page, 'Pay before tax').fill('84,000');
  await getField(page, 'Tax rate').fill('15');
  await expect(getText(page, 'No result yet')).toBeVisible();
  await getButton(page, 'Start from national averages').click();

  // S$71,400 is Rp 899,860,079, divided by 3.4 to 1.91, less Rp 292,500,000.
  const expectedMoney = /^−IDR\s27,900,000 to \+IDR\s178,700,000$/;
  await expect(getText(page, 'The money could go either way')).toBeVisible();
  await expect(page.getByLabel(expectedMoney)).toBeVisible();
  await expect(getText(page, 'no verified data')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Visa' }).click();
  await getButton(page, 'Save as decision').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await page.reload();
  await openDecision(page, 'Offer in Singapore');
  await expect(page.getByLabel(expectedMoney)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Visa' })).toBeChecked();
});

test('a reversed price range blocks the result, and the corrected one survives a restart', async ({
  page,
}) => {
  await openApp(page, { profile: buildProfile() });
  await openPlace(page, 'Montevideo');
  await getField(page, 'Lowest price level').fill('1.2');
  await getField(page, 'Highest price level').fill('1.0');
  await getField(page, 'Tax rate').fill('22');
  await getField(page, 'Rent share').fill('30');
  await expect(getText(page, 'The lowest cannot be above the highest.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Montevideo/ })).toBeHidden();

  await getField(page, 'Lowest price level').fill('0.6');
  await getField(page, 'Highest price level').fill('0.8');
  await expect(page.getByRole('img', { name: /^Montevideo 112 to 151/ })).toBeVisible();

  await page.reload();
  await openPlace(page, 'Montevideo');
  await expect(getText(page, '78 to 106')).toBeVisible();
});

test('the Atlas scrolls from a search result to its last place', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await openPlaceSearch(page);
  await getPlaceSearchField(page).fill('united');
  await getButton(page, 'Show the full list').click();

  await getButton(page, /^Boston/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /^Washington/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a saved offer keeps its result after another place becomes home', async ({ page }) => {
  await openApp(page, { profile: buildProfile(), decisions: [buildOfferDecision()] });
  await openPlace(page, 'Tokyo');
  await getButton(page, 'Make this my home').click();
  await getButton(page, 'Make it home').click();
  await expect(getText(page, 'Japan · Your home')).toBeVisible();

  await closePlace(page);
  await openDecision(page, 'Studio offer');

  await expect(getText(page, '$60,000 a year in New York')).toBeVisible();
  await expect(getText(page, '+$22,238')).toBeVisible();
});
