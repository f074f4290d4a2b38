import { screen } from '@testing-library/react-native';

import { profileStore } from '@/store/profileStore';

import { expectAccessibleControls } from '../support/accessibility';
import { chooseHomeCurrency, chooseHomePlace } from '../support/homeFields';
import { pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
});

test('Welcome labels every control', () => {
  expectAccessibleControls();
});

describe('the method limits', () => {
  beforeEach(() => pressControl('Get started'));

  test('label every control', () => {
    expectAccessibleControls();
  });

  test('cannot be passed without the acknowledgment', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('the home setup', () => {
  beforeEach(async () => {
    await pressControl('Get started');
    await pressControl(/^I understand/, 'checkbox');
    await pressControl('Continue');
  });

  test('labels every control', () => {
    expectAccessibleControls();
  });

  test('cannot be finished without a home place', () => {
    expect(screen.getByRole('button', { name: 'Go to My View' })).toBeDisabled();
  });

  test('changes the currency with the home place', async () => {
    await chooseHomePlace('Berlin');

    await chooseHomePlace('Tokyo');

    expect(screen.getByRole('button', { name: /^Currency:/ })).toHaveTextContent(/JPY/);
  });

  test('keeps a currency that the user chose', async () => {
    await chooseHomePlace('Berlin');
    await chooseHomeCurrency('CHF');

    await chooseHomePlace('Tokyo');

    expect(screen.getByRole('button', { name: /^Currency:/ })).toHaveTextContent(/CHF/);
  });

  test('says that a home without a profile gives ranges', async () => {
    await chooseHomePlace('Manchester');

    expect(screen.getByText(/you will see ranges/)).toBeOnTheScreen();
  });

  test('saves the home, currency and household, and no income', async () => {
    await chooseHomePlace('Berlin');
    await pressControl('Increase Adults');
    await pressControl('Increase Children');

    await pressControl('Go to My View');

    expect(profileStore.getState().profile).toMatchObject({
      homePlaceId: 'berlin',
      currency: 'EUR',
      adults: 2,
      children: 1,
      income: null,
    });
  });
});
