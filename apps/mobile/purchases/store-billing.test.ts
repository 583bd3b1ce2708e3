import { Platform } from 'react-native';

import { storeBilling } from './store-billing';

// The library's own JavaScript runs; only its native module is replaced.
const mockListeners = new Map();
const mockStore = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  getAvailableItems: jest.fn(),
  finishTransaction: jest.fn(),
  consumePurchaseAndroid: jest.fn(),
  addListener: (event, listener) => {
    mockListeners.set(event, listener);
    return { remove: () => mockListeners.delete(event) };
  },
};
jest.mock('../../../node_modules/expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: mockStore,
  getNativeModule: () => mockStore,
}));

const SELLER = '6f1c2a52-0c0e-4a57-9d0e-3f5b7f0f8a11';
const emit = (event, payload) => mockListeners.get(event)(payload);

let purchases = 0;
const aPurchase = (changes = {}) => ({
  id: `transaction-${++purchases}`,
  transactionId: `transaction-${purchases}`,
  productId: 'credits_20',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  quantity: 1,
  isAutoRenewing: false,
  transactionDate: 1_800_000_000_000,
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  ...changes,
});
const storeAnswers = (event, payload) =>
  mockStore.requestPurchase.mockImplementation(
    async () => void setTimeout(() => emit(event, payload)),
  );

beforeEach(() => {
  Object.values(mockStore).forEach((method) => method.mockReset?.());
  mockStore.initConnection.mockResolvedValue(true);
});
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ios', 'appStore', 'getPendingTransactionsIOS', 'finishTransaction'],
  ['android', 'play', 'getAvailableItems', 'consumePurchaseAndroid'],
])('on %s', (platform, store, unfinished, finisher) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test("lists the packs that the store has, at the store's prices", async () => {
    mockStore.fetchProducts.mockResolvedValue([
      { id: 'credits_60', platform, displayPrice: '9,99 €' },
    ]);
    expect(await storeBilling(SELLER).listPacks()).toEqual([
      { id: 'credits_60', credits: 60, price: '9,99 €' },
    ]);
  });

  test("buys in the seller's name, and finishes only when told to", async () => {
    storeAnswers('purchase-updated', aPurchase());
    const billing = storeBilling(SELLER);
    const receipt = await billing.buy('credits_20');

    expect(receipt).toEqual({ store, receipt: 'token' });
    expect(JSON.stringify(mockStore.requestPurchase.mock.calls)).toContain(SELLER);
    expect(mockStore[finisher]).not.toHaveBeenCalled();
    expect(mockListeners.size).toBe(0);
    await billing.finish(receipt);
    expect(mockStore[finisher]).toHaveBeenCalledTimes(1);
  });

  test('offers a paid purchase again after a restart, but not an unpaid one', async () => {
    mockStore[unfinished].mockResolvedValue([
      aPurchase({ purchaseToken: 'paid' }),
      aPurchase({ purchaseToken: 'unpaid', purchaseState: 'pending' }),
    ]);
    expect(await storeBilling(SELLER).pending()).toEqual([{ store, receipt: 'paid' }]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'awaitingPayment'],
  ])('%s is no error', async (code, outcome) => {
    storeAnswers('purchase-error', { code, message: code });
    expect(await storeBilling(SELLER).buy('credits_20')).toBe(outcome);
  });

  test('says so when the store fails or is missing', async () => {
    mockStore.requestPurchase.mockRejectedValue({ code: 'service-error', message: 'Down' });
    await expect(storeBilling(SELLER).buy('credits_20')).rejects.toThrow("couldn't complete");
    mockStore.initConnection.mockRejectedValue(new Error('Billing is unavailable'));
    await expect(storeBilling(SELLER).listPacks()).rejects.toThrow("Couldn't reach the app store");
  });
});
