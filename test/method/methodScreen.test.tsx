import { screen } from '@testing-library/react-native';

import { PROFILED_PLACES } from '@/data/places';

import { expectAccessibleControls } from '../support/accessibility';
import { buildJakartaProfile } from '../support/placeFactories';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

beforeEach(async () => {
  await renderApp({ profile: buildJakartaProfile() });
  await pressControl('Settings');
  await pressControl('Method and limits');
});

test('labels every control', () => {
  expectAccessibleControls();
});

test('a topic expands to its formulas', async () => {
  await pressControl('Life-Hour');

  expect(screen.getByText('Take-home pay ÷ hours a year')).toBeOnTheScreen();
});

test('credits a source for every profile', async () => {
  await pressControl('Pay in the seven profiles');

  const uncreditedPlaces = PROFILED_PLACES.filter(
    ({ name }) => !screen.queryByText(new RegExp(`^${name}`)),
  );

  expect(uncreditedPlaces).toEqual([]);
});

test('states the income limit of the user’s currency', () => {
  expect(screen.getByText(/Up to IDR\s1,000,000,000,000/)).toBeOnTheScreen();
});

test('shows the version of the app', () => {
  expect(screen.getByText('Wagedial version 2.3.4')).toBeOnTheScreen();
});
