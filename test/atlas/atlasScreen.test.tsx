import { screen } from '@testing-library/react-native';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search a place or country';

function listRowLabels() {
  const rows = screen.queryAllByRole('button', { name: /, (profile|assumptions only)/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

beforeEach(async () => {
  await renderApp({ profile: buildProfile() });
  await openTab('Atlas');
});

test('labels every control', () => {
  expectAccessibleControls();
});

test('renders only part of the 120 places at first', () => {
  expect(listRowLabels()[0]).toBe('Abidjan, Côte d’Ivoire, assumptions only');
  expect(listRowLabels().length).toBeLessThan(120);
});

test('a search lists matching places with their badges', async () => {
  await fillField(SEARCH_LABEL, 'japan');

  expect(listRowLabels()).toEqual(['Osaka, Japan, assumptions only', 'Tokyo, Japan, profile']);
});

test('announces the number of matches', async () => {
  await fillField(SEARCH_LABEL, 'germany');

  expect(getAnnouncements()).toContain('4 places found');
});

test('marks the home place', async () => {
  await fillField(SEARCH_LABEL, 'nyc');

  expect(listRowLabels()).toEqual(['New York, United States, profile, home']);
});

test.each([
  { filter: 'With profile', expectedCount: 7 },
  { filter: 'Oceania', expectedCount: 5 },
])('the filter "$filter" lists $expectedCount places', async ({ filter, expectedCount }) => {
  await pressControl(filter, 'radio');

  expect(listRowLabels()).toHaveLength(expectedCount);
});

test('a search without matches says what to try', async () => {
  await fillField(SEARCH_LABEL, 'atlantis');

  expect(screen.getByText('Try its country, or the nearest large city.')).toBeOnTheScreen();
});

test('offers to remove a filter that hides every match', async () => {
  await pressControl('Oceania', 'radio');
  await fillField(SEARCH_LABEL, 'munchen');

  await pressControl('Remove the filter');

  expect(listRowLabels()).toEqual(['Munich, Germany, assumptions only']);
});
