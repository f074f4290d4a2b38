import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { preferencesStore } from '@/store/preferencesStore';

import { openSettings } from './openSettings';
import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { createTestServices } from '../support/createTestServices';
import {
  buildRecordedPurchase,
  createBuyerServices,
  DECISION,
  failApiCall,
} from '../support/purchases';
import { advanceTimers, pressControl } from '../support/renderApp';
import { buildHub } from '../support/twinFactories';

test('every control has a role and a label', async () => {
  await openSettings();

  expectAccessibleControls();
});

test('the home row states the place, currency and household', async () => {
  await openSettings();

  expect(screen.getByText('New York · USD · 2 adults and 1 child')).toBeOnTheScreen();
});

test('the switch hides amounts', async () => {
  await openSettings();

  await pressControl('Hide amounts', 'switch');

  expect(preferencesStore.getState().areAmountsHidden).toBe(true);
});

test('the Member Twin row shows the opt-in that the server holds', async () => {
  const services = createBuyerServices();
  jest.mocked(services.apiClient.getHub).mockResolvedValue(buildHub({ optIn: true }));

  await openSettings(services);

  expect(screen.getByRole('button', { name: 'Member Twin, On' })).toBeOnTheScreen();
});

test('the Privacy page says what outlives an account', async () => {
  await openSettings();

  await pressControl('Privacy');

  expect(screen.getByText(/^Blocks, reports and a suspension stay/)).toBeOnTheScreen();
});

describe('Restore purchases', () => {
  test.each([
    [[], 'No kits to restore'],
    [['first'], '1 kit restored'],
    [['first', 'second'], '2 kits restored'],
  ])('with kits for %j announces "%s"', async (decisionIds, expected) => {
    const { apiClient } = await openSettings();
    jest.mocked(apiClient.listPurchases).mockResolvedValue(decisionIds.map(buildRecordedPurchase));

    await pressControl('Restore purchases');

    expect(getAnnouncements()).toContain(expected);
  });

  test.each([
    ['offline', 'Offline — try again later'],
    ['limit', 'Limit reached, try tomorrow'],
    ['burst_limit', 'try again in a minute'],
    ['database_unavailable', 'Wagedial is unavailable right now'],
  ] as const)('failing with %s announces "%s"', async (errorCode, expected) => {
    const { apiClient } = await openSettings();
    failApiCall(apiClient.listPurchases, errorCode);

    await pressControl('Restore purchases');

    expect(getAnnouncements()).toContain(expected);
  });

  test('asks a signed-out user to sign in', async () => {
    await openSettings(createTestServices());

    await pressControl('Restore purchases');

    expect(screen.getByText('Sign in to restore')).toBeOnTheScreen();
  });
});

describe('a duplicate payment', () => {
  async function openSettingsWithDuplicate() {
    const services = createBuyerServices();
    await services.billing.buyKit(DECISION.id);
    failApiCall(services.apiClient.recordPurchase, 'duplicate_purchase');
    return openSettings(services);
  }

  test('is announced', async () => {
    await openSettingsWithDuplicate();
    await advanceTimers();

    expect(getAnnouncements()).toContain('You paid twice for one kit');
  });

  test('leads to the refund page of the store', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openSettingsWithDuplicate();

    await pressControl('Open the refund page');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });

  test('is finished only when its notice is dismissed', async () => {
    const { billing } = await openSettingsWithDuplicate();
    expect(await billing.restore()).toHaveLength(1);

    await pressControl('Dismiss');

    expect(await billing.restore()).toEqual([]);
  });
});
