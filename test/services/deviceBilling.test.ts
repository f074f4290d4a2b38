import { createDeviceBilling } from '@/services/device/deviceBilling';

const mockGetNativeModule = jest.fn();

jest.mock('../../modules/store-billing', () => ({
  get StoreBilling() {
    return mockGetNativeModule();
  },
}));

const billing = createDeviceBilling('decision_kit');

test('a purchase names the product and the decision', async () => {
  const purchaseProduct = jest.fn();
  mockGetNativeModule.mockReturnValue({ purchaseProduct });

  await billing.buyKit('decision-id');

  expect(purchaseProduct).toHaveBeenCalledWith('decision_kit', 'decision-id');
});

describe('without the native module', () => {
  beforeEach(() => {
    mockGetNativeModule.mockReturnValue(null);
  });

  test('billing is unavailable', async () => {
    await expect(billing.isAvailable()).resolves.toBe(false);
  });

  test('there are no unfinished purchases', async () => {
    await expect(billing.restore()).resolves.toEqual([]);
  });
});
