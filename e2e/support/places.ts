import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

export function getPlaceSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search a place or country' });
}

export async function openPlaceSearch(page: Page) {
  await openTab(page, 'Atlas');
  await getButton(page, 'Search a place or country').click();
}

export async function openPlace(page: Page, placeName: string) {
  await openPlaceSearch(page);
  await getPlaceSearchField(page).fill(placeName);
  await getButton(page, new RegExp(`^${placeName}`)).click();
}

/** Goes back from a place that `openPlace` opened, through the search, to the Atlas. */
export async function closePlace(page: Page) {
  await getButton(page, 'Back').click();
  await getPlaceSearchField(page).waitFor();
  await getButton(page, 'Back').click();
}

export async function openOfferReader(page: Page) {
  await openTab(page, 'Decide');
  await getButton(page, 'Read an offer').click();
}

/** Chooses a place in the PlacePicker labelled `pickerLabel`. */
export async function choosePlace(page: Page, pickerLabel: string, placeName: string) {
  await getButton(page, new RegExp(`^${pickerLabel}:`)).click();
  await getPlaceSearchField(page).fill(placeName);
  await getButton(page, 'Choose').click();
  await getButton(page, 'Choose').waitFor({ state: 'hidden' });
}
