import { act, screen } from '@testing-library/react-native';

import { findKit } from '@/store/kitStore';

import { BUY_LABEL, expectKitDetail, openKitPurchase } from './openKitPurchase';
import { setOnline } from '../support/account';
import { buildProfile } from '../support/factories';
import { createBuyerServices, DECISION, failApiCall } from '../support/purchases';
import { advanceTimers, pressControl, renderApp, setAppState } from '../support/renderApp';

/** Pays while the server cannot be reached, then makes it reachable again. */
async function payDuringOutage() {
  const services = await openKitPurchase();
  const endOutage = failApiCall(services.apiClient.recordPurchase, 'offline');
  await pressControl(BUY_LABEL);
  endOutage();
  return services;
}

test('a kit that was paid for before the launch is delivered at launch', async () => {
  const services = createBuyerServices();
  await services.billing.buyKit(DECISION.id);

  await renderApp({ profile: buildProfile(), decisions: [DECISION] }, services);

  expect(findKit(DECISION.id)).toBeDefined();
  expect(screen.getByText('Your kit is ready')).toBeOnTheScreen();
});

test('a late approval opens the kit', async () => {
  const services = createBuyerServices('pending');
  await openKitPurchase(services);
  await pressControl(BUY_LABEL);

  await act(() => services.billing.approvePendingPurchases());
  await advanceTimers();

  expectKitDetail();
});

describe('a payment that could not be recorded', () => {
  test('is shown as safe, with no way to pay again', async () => {
    await payDuringOutage();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your payment is safe/);
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  test('is delivered by "Try again"', async () => {
    await payDuringOutage();

    await pressControl('Try again');

    expectKitDetail();
  });

  test('is delivered within 15 seconds without any action', async () => {
    await payDuringOutage();

    await advanceTimers(15_000);

    expectKitDetail();
  });

  test('is delivered on reconnect', async () => {
    await payDuringOutage();

    await setOnline(false);
    await setOnline(true);
    await advanceTimers();

    expectKitDetail();
  });

  test('is delivered on resume', async () => {
    await payDuringOutage();

    await setAppState('background');
    await setAppState('active');

    expectKitDetail();
  });

  test('is delivered after the next sign-in', async () => {
    const { sessionStore } = await payDuringOutage();
    await act(() => sessionStore.clearSession({ isRevoked: true }));

    await pressControl('Sign in with Apple');

    expectKitDetail();
  });
});
