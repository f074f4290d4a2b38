import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from './renderApp';

export const SEARCH_LABEL = 'Search a place or country';

export function listAtlasRowLabels() {
  const rows = screen.queryAllByRole('button', { name: /, (profile|assumptions only)/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

export async function openPlace(placeName: string) {
  await openTab('Atlas');
  await pressControl(SEARCH_LABEL);
  await fillField(SEARCH_LABEL, placeName);
  await pressControl(new RegExp(`^${placeName}`));
}

export async function chooseOfferPlace(placeName: string) {
  await pressControl(/^Place:/);
  await fillField(SEARCH_LABEL, placeName);
  await pressControl('Choose');
}
