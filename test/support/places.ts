import { fillField, openTab, pressControl } from './renderApp';

const SEARCH_LABEL = 'Search a place or country';

export async function openPlace(placeName: string) {
  await openTab('Atlas');
  await fillField(SEARCH_LABEL, placeName);
  await pressControl(new RegExp(`^${placeName}, .*(profile|assumptions only)`));
}

export async function chooseOfferPlace(placeName: string) {
  await pressControl(/^Place:/);
  await fillField(SEARCH_LABEL, placeName);
  await pressControl('Choose');
}
