import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { clearLocalData } from '@/services/accountActions';
import type { Services } from '@/services/services';
import { kitStore } from '@/store/kitStore';

import {
  buildRecordedPurchase,
  createBuyerServices,
  DECISION,
  failApiCall,
  restartPurchaseManager,
  startPurchaseManager,
} from '../support/purchases';

const STEPS = ['checkPurchase', 'buyKit', 'recordPurchase', 'finishPurchase'] as const;
const CRASH_POINTS = STEPS.flatMap((step) => [`before ${step}`, `after ${step}`]);

/** Launches the app and buys the kit. No code runs past `crashPoint`, not even error handlers. */
async function buyUntilCrash(services: Services, crashPoint: string | null) {
  const { apiClient, billing } = services;
  let reportCrash: () => void;
  const crash = new Promise<void>((resolve) => (reportCrash = resolve));

  async function passCheckpoint(checkpoint: string) {
    if (checkpoint === crashPoint) await new Promise(() => reportCrash());
  }

  function wrapStep<Input, Output>(step: string, runStep: (input: Input) => Promise<Output>) {
    return async (input: Input) => {
      await passCheckpoint(`before ${step}`);
      const output = await runStep(input);
      await passCheckpoint(`after ${step}`);
      return output;
    };
  }

  const manager = await restartPurchaseManager({
    ...services,
    apiClient: {
      ...apiClient,
      checkPurchase: wrapStep('checkPurchase', apiClient.checkPurchase),
      recordPurchase: wrapStep('recordPurchase', apiClient.recordPurchase),
    },
    billing: {
      ...billing,
      buyKit: wrapStep('buyKit', billing.buyKit),
      finishPurchase: wrapStep('finishPurchase', billing.finishPurchase),
    },
  });
  await Promise.race([manager.buyKit(DECISION.id), crash]);
}

async function expectPaidAndDeliveredOnce(services: Services) {
  await restartPurchaseManager(services);
  expect(services.billing.buyKit).toHaveBeenCalledTimes(1);
  expect(kitStore.getState()).toMatchObject({
    kits: [{ decisionId: DECISION.id }],
    pendingDecisionIds: [],
  });
  expect(await services.billing.restore()).toEqual([]);
}

test.each(CRASH_POINTS.slice(CRASH_POINTS.indexOf('after buyKit')))(
  'the next launch delivers the kit after a crash %s',
  async (crashPoint) => {
    const services = createBuyerServices();
    await startPurchaseManager(services);
    await buyUntilCrash(services, crashPoint);

    const manager = await restartPurchaseManager(services);
    await manager.recoverPurchases();

    await expectPaidAndDeliveredOnce(services);
  },
);

test('buying again after any series of crashes pays once and delivers once', async () => {
  const crashSeries = fc.array(fc.constantFrom(...CRASH_POINTS), { maxLength: 6 });
  const property = fc.asyncProperty(crashSeries, async (crashPoints) => {
    await AsyncStorage.clear();
    const services = createBuyerServices();
    await startPurchaseManager(services);

    for (const crashPoint of [...crashPoints, null]) await buyUntilCrash(services, crashPoint);

    await expectPaidAndDeliveredOnce(services);
  });
  await fc.assert(property, { seed: 1 });
});

test('a transaction stays unfinished when its kit cannot be written', async () => {
  const services = createBuyerServices();
  const manager = await startPurchaseManager(services);
  const saveState = jest.spyOn(kitStore, 'saveState').mockResolvedValue(false);

  await expect(manager.buyKit(DECISION.id)).rejects.toThrow('Could not write');
  saveState.mockRestore();

  expect(await services.billing.restore()).toHaveLength(1);
});

test.each(['purchase_refused', 'purchase_claimed', 'purchase_pending'] as const)(
  'a transaction stays unfinished when the server answers %s',
  async (errorCode) => {
    const services = createBuyerServices();
    const manager = await startPurchaseManager(services);
    failApiCall(services.apiClient.recordPurchase, errorCode);

    await expect(manager.buyKit(DECISION.id)).rejects.toThrow(errorCode);
    await manager.recoverPurchases();

    expect(await services.billing.restore()).toHaveLength(1);
  },
);

test('a response that arrives after "Clear local data" writes nothing', async () => {
  const services = createBuyerServices();
  const manager = await startPurchaseManager(services);
  jest.mocked(services.apiClient.recordPurchase).mockImplementation(async () => {
    await clearLocalData(services);
    return buildRecordedPurchase();
  });

  await expect(manager.buyKit(DECISION.id)).rejects.toThrow('unauthorized');

  expect(await AsyncStorage.getItem('wagedial/kits')).toBeNull();
});
