import { fireEvent, screen } from '@testing-library/react-native';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { listAtlasRowLabels, SEARCH_LABEL } from '../support/places';
import { advanceTimers, openTab, pressControl, renderApp } from '../support/renderApp';

async function submitSearch(query: string) {
  await pressControl(SEARCH_LABEL);
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), query);
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await advanceTimers();
}

beforeEach(async () => {
  await renderApp({ profile: buildProfile() });
  await openTab('Atlas');
});

test('labels every control', () => {
  expectAccessibleControls();
});

test('renders only part of the 120 places at first', () => {
  expect(listAtlasRowLabels()[0]).toBe('Abidjan, Côte d’Ivoire, assumptions only');
  expect(listAtlasRowLabels().length).toBeLessThan(120);
});

test('a search lists matching places with their badges', async () => {
  await submitSearch('japan');

  expect(listAtlasRowLabels()).toEqual(['Osaka, Japan, assumptions only', 'Tokyo, Japan, profile']);
});

test('announces the number of matches', async () => {
  await submitSearch('germany');

  expect(getAnnouncements()).toContain('4 places found');
});

test('marks the home place', async () => {
  await submitSearch('nyc');

  expect(listAtlasRowLabels()).toEqual(['New York, United States, profile, home']);
});

test.each([
  { filter: 'With profile', expectedCount: 7 },
  { filter: 'Oceania', expectedCount: 5 },
])('the filter "$filter" lists $expectedCount places', async ({ filter, expectedCount }) => {
  await pressControl(filter, 'radio');

  expect(listAtlasRowLabels()).toHaveLength(expectedCount);
});

test('a search without matches says what to try', async () => {
  await submitSearch('atlantis');

  expect(screen.getByText('Try its country, or the nearest large city.')).toBeOnTheScreen();
});

test('offers to remove a filter that hides every match', async () => {
  await pressControl('Oceania', 'radio');
  await submitSearch('munchen');

  await pressControl('Remove the filter');

  expect(listAtlasRowLabels()).toEqual(['Munich, Germany, assumptions only']);
});

test('"Start a new search" opens an empty search field', async () => {
  await submitSearch('atlantis');

  await pressControl('Start a new search');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

describe('after a search', () => {
  beforeEach(() => submitSearch('japan'));

  test('"Clear search" lists every place again', async () => {
    await pressControl('Clear search');

    expect(listAtlasRowLabels()[0]).toMatch(/^Abidjan/);
  });

  test('the same search works again after it was cleared', async () => {
    await pressControl('Clear search');

    await submitSearch('japan');

    expect(listAtlasRowLabels()).toHaveLength(2);
  });

  test('the search field reopens with its query', async () => {
    await pressControl(`${SEARCH_LABEL}: japan`);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('japan');
  });

  test('the matches remain after a visit to another tab', async () => {
    await openTab('Decide');
    await openTab('Atlas');

    expect(listAtlasRowLabels()).toHaveLength(2);
  });

  test('a row opens its place', async () => {
    await pressControl(/^Tokyo/);

    expect(screen.getByText('Japan · Asia')).toBeOnTheScreen();
  });
});
