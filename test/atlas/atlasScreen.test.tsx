import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { searchPlaces } from '@/data/places';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { advanceTimers, fillField, openTab, pressControl, renderApp } from '../support/renderApp';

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

describe('while the search field has focus', () => {
  async function typeQuery(query: string) {
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), query);
    await advanceTimers();
  }

  test('lists the four best matches and offers the rest', async () => {
    await typeQuery('united');

    expect(listRowLabels()).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Show the full list' })).toBeVisible();
  });

  test('lists only the matches when there are fewer than four', async () => {
    await typeQuery('japan');

    expect(listRowLabels()).toEqual(['Osaka, Japan, assumptions only', 'Tokyo, Japan, profile']);
  });

  test('does not offer the full list when it has exactly four places', async () => {
    await typeQuery('germany');

    expect(screen.queryByRole('button', { name: 'Show the full list' })).toBeNull();
  });

  test('announces the number of all matches, not of the listed ones', async () => {
    await typeQuery('united');

    expect(getAnnouncements()).toContain(`${searchPlaces('united').length} places found`);
  });

  test('leaving the field appends the remaining matches in order', async () => {
    await typeQuery('united states');

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'blur');
    await advanceTimers();

    expect(listRowLabels()).toEqual(
      searchPlaces('united states').map(({ name }) => expect.stringContaining(name)),
    );
  });

  test('dragging the list dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await typeQuery('united');

    fireEvent(screen.getByRole('button', { name: /^Boston/ }), 'scrollBeginDrag');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('"Clear search" empties the field and then hides', async () => {
    await typeQuery('japan');

    await pressControl('Clear search');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Clear search' })).toBeNull();
  });
});
