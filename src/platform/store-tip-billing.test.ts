import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { StoreTipBilling } from './store-tip-billing';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const PURCHASE = { id: 'order-1', productId: 'tip.small', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const TIP = { productId: 'tip.small', transactionId: 'order-1' };

const flushPromises = () => new Promise(setImmediate);
const emitUpdate = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

function purchaseTip(onRequest, billing = new StoreTipBilling()) {
  iap.requestPurchase.mockImplementation(async () => onRequest());
  return billing.purchase('tip.small');
}

async function createSubscribedBilling() {
  const billing = new StoreTipBilling();
  const onTip = jest.fn();
  const unsubscribe = billing.subscribeToDeferredTips(onTip);
  await flushPromises();
  return { billing, onTip, unsubscribe };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ id: 'tip.small' }]);
  iap.finishTransaction.mockResolvedValue(undefined);
  iap.getAvailablePurchases.mockResolvedValue([]);
});

test('construction does not call the billing library', () => {
  new StoreTipBilling();
  const calls = Object.values(iap).flatMap((value) => value.mock?.calls ?? []);
  expect(calls).toEqual([]);
});

describe('purchase', () => {
  test('reports a completed purchase', async () => {
    expect(await purchaseTip(() => emitUpdate(PURCHASE))).toEqual({ status: 'purchased', ...TIP });
  });

  test('consumes a completed purchase, so that the tip can be repeated', async () => {
    await purchaseTip(() => emitUpdate(PURCHASE));
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: true });
  });

  test('stays purchased when finishing the transaction fails', async () => {
    iap.finishTransaction.mockRejectedValue({ code: 'network-error' });
    expect((await purchaseTip(() => emitUpdate(PURCHASE))).status).toBe('purchased');
  });

  test('waits for the event after the request has resolved', async () => {
    const result = purchaseTip(() => []);
    await flushPromises();
    emitError('user-cancelled');
    expect(await result).toEqual({ status: 'cancelled' });
  });

  test.each([
    { code: 'user-cancelled', expected: 'cancelled' },
    { code: 'deferred-payment', expected: 'pending' },
    { code: 'billing-unavailable', expected: 'unavailable' },
    { code: 'iap-not-available', expected: 'unavailable' },
    { code: undefined, expected: 'unavailable' },
  ])('maps a rejection with code $code to $expected', async ({ code, expected }) => {
    expect(await purchaseTip(() => Promise.reject({ code }))).toEqual({ status: expected });
  });

  test('leaves a pending purchase unfinished', async () => {
    expect(await purchaseTip(() => emitUpdate(PENDING_PURCHASE))).toEqual({ status: 'pending' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    { cause: 'the connection is false', stub: () => iap.initConnection.mockResolvedValue(false) },
    { cause: 'the connection rejects', stub: () => iap.initConnection.mockRejectedValue({}) },
    { cause: 'the product is missing', stub: () => iap.fetchProducts.mockResolvedValue([]) },
  ])('is unavailable when $cause', async ({ stub }) => {
    stub();
    expect(await purchaseTip(() => emitUpdate(PURCHASE))).toEqual({ status: 'unavailable' });
  });

  test('does not take a replayed transaction for the result of a new request', async () => {
    const billing = new StoreTipBilling();
    await purchaseTip(() => emitUpdate(PURCHASE), billing);
    const result = await purchaseTip(() => {
      emitUpdate(PURCHASE);
      emitError('user-cancelled');
    }, billing);
    expect(result).toEqual({ status: 'cancelled' });
  });
});

describe('deferred tips', () => {
  test('reports a pending purchase once when it is approved', async () => {
    const { billing, onTip } = await createSubscribedBilling();
    await purchaseTip(() => emitUpdate(PENDING_PURCHASE), billing);
    emitUpdate(PURCHASE);
    emitUpdate(PURCHASE);
    expect(onTip.mock.calls).toEqual([[TIP]]);
  });

  test('does not repeat the result of purchase', async () => {
    const { billing, onTip } = await createSubscribedBilling();
    await purchaseTip(() => emitUpdate(PURCHASE), billing);
    emitUpdate(PURCHASE);
    expect(onTip).not.toHaveBeenCalled();
  });

  test.each([
    { platform: 'ios', getUnfinished: iap.getPendingTransactionsIOS },
    { platform: 'android', getUnfinished: iap.getAvailablePurchases },
  ])('recovers only completed tips on $platform', async ({ platform, getUnfinished }) => {
    Platform.OS = platform;
    getUnfinished.mockResolvedValue([
      PURCHASE,
      { ...PENDING_PURCHASE, id: 'order-2' },
      { ...PURCHASE, id: 'order-3', productId: 'other' },
    ]);
    const { onTip } = await createSubscribedBilling();
    expect(onTip.mock.calls).toEqual([[TIP]]);
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('leaves a purchase unfinished while nothing can record it', async () => {
    const { unsubscribe } = await createSubscribedBilling();
    unsubscribe();
    emitUpdate(PURCHASE);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('an unavailable store at subscription does not block a later purchase', async () => {
    iap.initConnection.mockRejectedValueOnce({ code: 'init-connection' });
    const { billing } = await createSubscribedBilling();
    expect((await purchaseTip(() => emitUpdate(PURCHASE), billing)).status).toBe('purchased');
  });
});
