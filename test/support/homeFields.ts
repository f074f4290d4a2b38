import { fillField, pressControl } from './renderApp';

export async function chooseHomePlace(placeName: string) {
  await pressControl(/^Home place:/);
  await fillField('Search a place or country', placeName);
  await pressControl('Choose');
}

export async function chooseHomeCurrency(currencyCode: string) {
  await pressControl(/^Currency:/);
  await fillField('Search a currency', currencyCode);
  await pressControl('Choose');
}
