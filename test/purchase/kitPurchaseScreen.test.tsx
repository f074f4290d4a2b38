import { act, screen } from '@testing-library/react-native';

import { BUY_LABEL, expectKitDetail, openKitPurchase } from './openKitPurchase';
import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { setOnline } from '../support/account';
import { createTestServices } from '../support/createTestServices';
import { buildJobTerms, buildRaiseDecision, buildRaiseTerms } from '../support/factories';
import { buildRecordedPurchase, createBuyerServices, failApiCall } from '../support/purchases';
import { pressControl } from '../support/renderApp';

const UNCHANGED_TIME_NOTICE = 'Your threshold will equal today’s pay';

test('every control has a role and a label', async () => {
  await openKitPurchase();

  expectAccessibleControls();
});

test('names the decision that the kit is for', async () => {
  await openKitPurchase();

  expect(screen.getByText('Team lead raise')).toBeOnTheScreen();
  expect(screen.getByText(/^\$50,000 to \$55,000/)).toBeOnTheScreen();
});

test('repeats the disclaimers', async () => {
  await openKitPurchase();

  const disclaimers = screen.getAllByText(/No match|No priority|No guaranteed reply|not advice/);
  expect(disclaimers).toHaveLength(4);
});

test('"Hide amounts" hides the pay but not the price', async () => {
  await openKitPurchase();

  await pressControl('Hide amounts');

  expect(screen.queryByText(/5[05],000/)).toBeNull();
  expect(screen.getByText('$9.99')).toBeOnTheScreen();
});

test.each([
  { weeklyHours: 40, expectedCount: 1 },
  { weeklyHours: 45, expectedCount: 0 },
])(
  'shows $expectedCount unchanged-time notices for $weeklyHours new weekly hours',
  async ({ weeklyHours, expectedCount }) => {
    const terms = buildRaiseTerms({ newJob: buildJobTerms({ weeklyHours }) });

    await openKitPurchase(createBuyerServices(), buildRaiseDecision({ terms }));

    expect(screen.queryAllByText(UNCHANGED_TIME_NOTICE)).toHaveLength(expectedCount);
  },
);

test('signing in stays on the screen and offers the kit', async () => {
  await openKitPurchase(createTestServices());
  expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();

  await pressControl('Sign in with Apple');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('a purchase opens Kit Detail', async () => {
  await openKitPurchase();

  await pressControl(BUY_LABEL);

  expectKitDetail();
});

test('the button is disabled while the store is working', async () => {
  const { billing } = await openKitPurchase();
  jest.mocked(billing.buyKit).mockReturnValue(new Promise(jest.fn()));

  await pressControl(BUY_LABEL);

  expect(screen.getByRole('button', { name: 'Completing your purchase…' })).toBeDisabled();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['error', 'The purchase did not go through'],
  ['pending', 'Waiting for approval'],
] as const)('the store outcome %s announces "%s"', async (outcome, expected) => {
  await openKitPurchase(createBuyerServices(outcome));

  await pressControl(BUY_LABEL);

  expect(getAnnouncements()).toContain(expected);
});

test('a refused payment shows the refusal and the refund page', async () => {
  const { apiClient } = await openKitPurchase();
  failApiCall(apiClient.recordPurchase, 'purchase_refused');

  await pressControl(BUY_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/The purchase was refused/);
  expect(screen.getByRole('button', { name: 'Open the refund page' })).toBeOnTheScreen();
});

test('without billing, the kit cannot be bought', async () => {
  await openKitPurchase(createBuyerServices('unavailable'));

  expect(screen.getByText('Not available in your region.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy kit' })).toBeDisabled();
});

test('offline, the kit cannot be bought', async () => {
  await openKitPurchase();

  await setOnline(false);

  expect(screen.getByText('Offline — try again later')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
});

test('a price that failed to load can be requested again', async () => {
  const services = createBuyerServices();
  jest.spyOn(services.billing, 'getKitPrice').mockRejectedValueOnce(new Error('NETWORK_ERROR'));
  await openKitPurchase(services);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('a duplicate payment opens the existing kit and points to the refund', async () => {
  const { apiClient } = await openKitPurchase();
  failApiCall(apiClient.recordPurchase, 'duplicate_purchase');
  jest.mocked(apiClient.listPurchases).mockResolvedValue([buildRecordedPurchase()]);

  await pressControl(BUY_LABEL);

  expectKitDetail();
  expect(screen.getByText('Open Settings to ask the store for a refund.')).toBeOnTheScreen();
});

test('a 401 leaves no message after the next sign-in', async () => {
  const { apiClient, sessionStore } = await openKitPurchase();
  failApiCall(apiClient.checkPurchase, 'unauthorized');
  await pressControl(BUY_LABEL);
  await act(() => sessionStore.clearSession({ isRevoked: true }));

  await pressControl('Sign in with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('returning to a pending purchase shows its status in place of the description', async () => {
  await openKitPurchase(createBuyerServices('pending'));

  for (const label of [BUY_LABEL, 'Back', 'Back', /^Team lead raise/]) await pressControl(label);

  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.queryByText('What is inside')).toBeNull();
});

describe('the figures of a pending purchase', () => {
  beforeEach(async () => {
    await openKitPurchase(createBuyerServices('pending'));
    for (const label of [BUY_LABEL, 'Back', 'Back', /^Team lead raise/]) await pressControl(label);
    await pressControl('See the figures');
  });

  test('can be read', () => {
    expect(screen.getByLabelText('Life-Hour: $18.38 today, $18.09 with the raise')).toBeVisible();
  });

  test('lead back to the status of the purchase', async () => {
    await pressControl('Kit status');

    expect(screen.getByText('Waiting for approval')).toBeVisible();
  });
});
