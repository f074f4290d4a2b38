import { screen } from '@testing-library/react-native';

import { profileStore } from '@/store/profileStore';
import type { Profile } from '@/types/profile';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildIncome, buildProfile } from '../support/factories';
import { chooseHomeCurrency, chooseHomePlace } from '../support/homeFields';
import { pressControl, renderApp } from '../support/renderApp';

async function openHomeSettings(profile: Profile) {
  await renderApp({ profile });
  await pressControl('Settings');
  await pressControl('Home, currency and household');
}

test('without an income, the currency follows a new home', async () => {
  await openHomeSettings(buildProfile({ income: null }));
  await chooseHomePlace('Berlin');

  await pressControl('Save');

  expect(profileStore.getState().profile).toMatchObject({ homePlaceId: 'berlin', currency: 'EUR' });
});

describe('with a saved income', () => {
  beforeEach(() => openHomeSettings(buildProfile()));

  test('a new home leaves the income and its currency unchanged', async () => {
    await chooseHomePlace('Tokyo');

    await pressControl('Save and check income');

    expect(profileStore.getState().profile).toMatchObject({
      homePlaceId: 'tokyo',
      currency: 'USD',
      income: buildIncome(),
    });
  });

  test('a new country announces that the income keeps its currency', async () => {
    await chooseHomePlace('Tokyo');

    expect(getAnnouncements()).toContain('Your income stays in USD');
  });

  test('a new currency announces how the income will read', async () => {
    await chooseHomeCurrency('EUR');

    expect(getAnnouncements()).toContain('$60,000 a year will read as €60,000 a year');
  });

  test('saving a new currency opens the income form', async () => {
    await chooseHomeCurrency('EUR');

    await pressControl('Save and check income');

    expect(screen.getByRole('heading', { name: 'Your income' })).toBeOnTheScreen();
  });

  test('saving a new household returns to Settings', async () => {
    await pressControl('Increase Children');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    await pressControl('Increase Children');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
  });

  test('every control is labelled', () => {
    expectAccessibleControls();
  });
});
