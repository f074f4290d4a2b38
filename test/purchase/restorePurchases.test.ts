import { decisionStore } from '@/store/decisionStore';
import { findKit, kitStore, saveKit } from '@/store/kitStore';

import { buildKit, TIMESTAMP } from '../support/factories';
import {
  buildRecordedPurchase,
  createBuyerServices,
  DECISION,
  startPurchaseManager,
} from '../support/purchases';

function createOwnerServices(purchases = [buildRecordedPurchase()]) {
  const services = createBuyerServices();
  jest.mocked(services.apiClient.listPurchases).mockResolvedValue(purchases);
  return services;
}

test('restoring twice on an empty phone gives one kit and one decision without figures', async () => {
  const manager = await startPurchaseManager(createOwnerServices(), []);

  await Promise.all([manager.restorePurchases(), manager.restorePurchases()]);

  expect(kitStore.getState().kits).toMatchObject([
    { decisionId: DECISION.id, figuresBoundAt: null },
  ]);
  expect(decisionStore.getState().decisions).toMatchObject([{ id: DECISION.id, terms: null }]);
});

test('restored decisions have distinct names', async () => {
  const purchases = [buildRecordedPurchase('first'), buildRecordedPurchase('second')];
  const manager = await startPurchaseManager(createOwnerServices(purchases), []);

  await manager.restorePurchases();

  const names = decisionStore.getState().decisions.map(({ name }) => name);
  expect(names).toEqual(['Restored kit 2', 'Restored kit']);
});

test('a decision that is still on the phone stays unchanged', async () => {
  const manager = await startPurchaseManager(createOwnerServices());

  await manager.restorePurchases();

  expect(decisionStore.getState().decisions).toEqual([DECISION]);
});

test('an existing kit keeps its plan and notes', async () => {
  const manager = await startPurchaseManager(createOwnerServices());
  const userText = { plan: 'Open with the launch.', notes: { scope: 'Two more reports' } };
  await saveKit(buildKit(DECISION.id, userText));

  await manager.restorePurchases();

  expect(findKit(DECISION.id)).toMatchObject(userText);
});

test.each([
  { state: 'erased', decisions: [], expected: null },
  { state: 'stored', decisions: [DECISION], expected: TIMESTAMP },
])(
  'a kit whose decision is $state has figuresBoundAt $expected',
  async ({ decisions, expected }) => {
    const manager = await startPurchaseManager(createOwnerServices(), decisions);
    await saveKit(buildKit(DECISION.id, { figuresBoundAt: TIMESTAMP }));

    await manager.restorePurchases();

    expect(findKit(DECISION.id)?.figuresBoundAt).toBe(expected);
  },
);

test('a restored kit keeps the ID of its room', async () => {
  const purchases = [{ ...buildRecordedPurchase(), roomUsed: true, roomId: 'room-1' }];
  const manager = await startPurchaseManager(createOwnerServices(purchases), []);

  await manager.restorePurchases();

  expect(findKit(DECISION.id)?.roomId).toBe('room-1');
});

test('a used room stays used on a new phone', async () => {
  const purchases = [{ ...buildRecordedPurchase(), roomUsed: true }];
  const manager = await startPurchaseManager(createOwnerServices(purchases), []);

  await manager.restorePurchases();

  expect(findKit(DECISION.id)?.roomUsed).toBe(true);
});

test('a purchase that only the store knows is restored too', async () => {
  const services = createOwnerServices([]);
  const manager = await startPurchaseManager(services, []);
  await services.billing.buyKit(DECISION.id);

  await expect(manager.restorePurchases()).resolves.toEqual({
    deliveredCount: 1,
    unfinishedPurchases: [],
  });
});

test('kits are restored while the store fails', async () => {
  const services = createOwnerServices();
  const manager = await startPurchaseManager(services, []);
  jest.spyOn(services.billing, 'restore').mockRejectedValue(new Error('BILLING_UNAVAILABLE'));

  await expect(manager.restorePurchases()).resolves.toMatchObject({ deliveredCount: 1 });
});
