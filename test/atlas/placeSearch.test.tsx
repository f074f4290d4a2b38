import { screen } from '@testing-library/react-native';

import { searchPlaces } from '@/data/places';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { listAtlasRowLabels, SEARCH_LABEL } from '../support/places';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp';

function listSuggestions() {
  return screen.queryAllByRole('button', { name: /, / });
}

beforeEach(async () => {
  await renderApp({ profile: buildProfile() });
  await openTab('Atlas');
  await pressControl(SEARCH_LABEL);
});

test('labels every control', () => {
  expectAccessibleControls();
});

test.each(['', '  '])('the blank query %j suggests places with a profile', async (query) => {
  await fillField(SEARCH_LABEL, query);

  expect(screen.getAllByRole('button', { name: / · profile$/ })).toHaveLength(5);
});

test('marks only the matches that have a profile', async () => {
  await fillField(SEARCH_LABEL, 'japan');

  const [firstRow, secondRow] = listSuggestions();
  expect(firstRow).toHaveTextContent('Osaka, Japan');
  expect(secondRow).toHaveTextContent('Tokyo, Japan · profile');
});

test('names a city-state once', async () => {
  await fillField(SEARCH_LABEL, 'singapore');

  expect(screen.getByRole('button', { name: 'Singapore' })).toBeOnTheScreen();
});

test('lists at most five matches', async () => {
  await fillField(SEARCH_LABEL, 'united');

  expect(listSuggestions()).toHaveLength(5);
});

test('does not offer the full list when all five matches are shown', async () => {
  await fillField(SEARCH_LABEL, 'san');

  expect(listSuggestions()).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Show the full list' })).toBeNull();
});

test('announces the number of all matches, not of the listed ones', async () => {
  await fillField(SEARCH_LABEL, 'united');

  expect(getAnnouncements()).toContain(`${searchPlaces('united').length} places found`);
});

test('"Show the full list" lists every match in the Atlas, in order', async () => {
  await fillField(SEARCH_LABEL, 'india');

  await pressControl('Show the full list');

  expect(listAtlasRowLabels()).toEqual(
    searchPlaces('india').map(({ name }) => expect.stringContaining(name)),
  );
});

test('a query without matches says what to try', async () => {
  await fillField(SEARCH_LABEL, 'atlantis');

  expect(screen.getByText('Try its country, or the nearest large city.')).toBeOnTheScreen();
});

test('"Clear search" empties the field and then hides', async () => {
  await fillField(SEARCH_LABEL, 'japan');

  await pressControl('Clear search');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Clear search' })).toBeNull();
});

test('going back from a place keeps the query', async () => {
  await fillField(SEARCH_LABEL, 'japan');
  await pressControl(/^Tokyo/);

  await pressControl('Back');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('japan');
});

test('"Back" leaves the Atlas list as it was', async () => {
  await fillField(SEARCH_LABEL, 'japan');

  await pressControl('Back');

  expect(listAtlasRowLabels()[0]).toMatch(/^Abidjan/);
});
