import { findKit, isPurchasePending, kitStore } from '@/store/kitStore';

import { buildRaiseDecision } from '../support/factories';
import { buildOfferDecision } from '../support/placeFactories';
import {
  buildRecordedPurchase,
  createBuyerServices,
  DECISION,
  failApiCall,
  restartPurchaseManager,
  startPurchaseManager,
} from '../support/purchases';

const HOUR_MS = 3_600_000;

jest.useFakeTimers();

test('a purchase stores a kit that is bound to its figures', async () => {
  const manager = await startPurchaseManager(createBuyerServices());

  await manager.buyKit(DECISION.id);

  expect(kitStore.getState()).toMatchObject({
    kits: [{ decisionId: DECISION.id, figuresBoundAt: new Date().toISOString() }],
    pendingDecisionIds: [],
  });
});

test.each(['success', 'cancel'] as const)(
  'a double tap opens one payment sheet when the outcome is %s',
  async (outcome) => {
    const services = createBuyerServices(outcome);
    const manager = await startPurchaseManager(services);

    await Promise.all([manager.buyKit(DECISION.id), manager.buyKit(DECISION.id)]);

    expect(services.billing.buyKit).toHaveBeenCalledTimes(1);
  },
);

test.each(['success', 'pending'] as const)(
  'a purchase with the outcome %s blocks a second payment',
  async (outcome) => {
    const services = createBuyerServices(outcome);
    const manager = await startPurchaseManager(services);
    await manager.buyKit(DECISION.id);

    await manager.buyKit(DECISION.id);

    expect(services.billing.buyKit).toHaveBeenCalledTimes(1);
  },
);

test('an undelivered payment blocks a second payment', async () => {
  const services = createBuyerServices();
  const manager = await startPurchaseManager(services);
  failApiCall(services.apiClient.recordPurchase, 'store_unavailable');
  await expect(manager.buyKit(DECISION.id)).rejects.toThrow('store_unavailable');

  await expect(manager.buyKit(DECISION.id)).resolves.toBe('pending');
  expect(services.billing.buyKit).toHaveBeenCalledTimes(1);
});

test('a kit that the account already owns is delivered without a payment', async () => {
  const services = createBuyerServices();
  const manager = await startPurchaseManager(services);
  failApiCall(services.apiClient.checkPurchase, 'decision_has_kit');
  jest.mocked(services.apiClient.listPurchases).mockResolvedValue([buildRecordedPurchase()]);

  await manager.buyKit(DECISION.id);

  expect(findKit(DECISION.id)).toBeDefined();
  expect(services.billing.buyKit).not.toHaveBeenCalled();
});

test.each(['purchase_claimed', 'offline'] as const)(
  'no payment starts when the check fails with %s',
  async (errorCode) => {
    const services = createBuyerServices();
    const manager = await startPurchaseManager(services);
    failApiCall(services.apiClient.checkPurchase, errorCode);

    await expect(manager.buyKit(DECISION.id)).rejects.toThrow(errorCode);
    expect(services.billing.buyKit).not.toHaveBeenCalled();
  },
);

test('a payment that Google Play declines is no longer pending', async () => {
  const services = createBuyerServices('pending');
  const manager = await startPurchaseManager(services);
  await manager.buyKit(DECISION.id);

  await services.billing.declinePendingPurchases();
  await manager.recoverPurchases();

  expect(isPurchasePending(DECISION.id)).toBe(false);
});

test.each([
  { hourCount: 23, expected: true },
  { hourCount: 25, expected: false },
])(
  'an App Store approval request is pending=$expected after $hourCount hours',
  async ({ hourCount, expected }) => {
    const services = createBuyerServices();
    services.billing.store = 'app_store';
    jest.mocked(services.billing.buyKit).mockResolvedValue({ status: 'pending' });
    const manager = await startPurchaseManager(services);
    await manager.buyKit(DECISION.id);

    jest.advanceTimersByTime(hourCount * HOUR_MS);
    const restartedManager = await restartPurchaseManager(services);
    await restartedManager.recoverPurchases();

    expect(isPurchasePending(DECISION.id)).toBe(expected);
  },
);

test.each([
  ['an offer', buildOfferDecision()],
  ['a draft', buildRaiseDecision({ terms: null })],
])('no payment starts for %s', async (_name, decision) => {
  const services = createBuyerServices();
  const manager = await startPurchaseManager(services, [decision]);

  await expect(manager.buyKit(decision.id)).rejects.toThrow('not a saved raise or promotion');
  expect(services.billing.buyKit).not.toHaveBeenCalled();
});
