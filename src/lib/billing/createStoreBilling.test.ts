import { readFileSync } from 'node:fs';

import { createNodeBilling } from '@dev/stand-ins/billing/nodeBilling';

import { STORE_IDENTIFIERS } from './createStoreBilling';

function createBilling() {
  return createNodeBilling(() => new Date(2025, 5, 15).getTime());
}

test('lists the products in Paywall order, at the store’s prices', async () => {
  expect(await createBilling().getProducts()).toEqual([
    { id: 'yearly', displayPrice: '$19.99' },
    { id: 'monthly', displayPrice: '$2.99' },
    { id: 'lifetime', displayPrice: '$49.99' },
  ]);
});

test('has no entitlement before a purchase', async () => {
  expect(await createBilling().getCurrentEntitlement()).toBeNull();
});

test('prefers a lifetime purchase to an active subscription', async () => {
  const billing = createBilling();
  await billing.purchaseProduct('yearly');
  await billing.purchaseProduct('lifetime');

  expect(await billing.getCurrentEntitlement()).toEqual({ productId: 'lifetime', expiresAt: null });
});

test('expiresAt includes the grace period', async () => {
  const billing = createBilling();
  await billing.purchaseProduct('monthly');

  billing.storeKit.startGracePeriod();

  expect(await billing.getCurrentEntitlement()).toEqual({
    productId: 'monthly',
    expiresAt: new Date(2025, 6, 1).getTime(),
  });
});

test('ignores a transaction for an unknown product', async () => {
  const billing = createBilling();
  billing.storeKit.state.setState({ transactions: [{ productIdentifier: 'app.cornersun.tip' }] });

  expect(await billing.getCurrentEntitlement()).toBeNull();
});

test('reports store events until the listener is unsubscribed', () => {
  const billing = createBilling();
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToEntitlement(listener);

  billing.storeKit.refundPurchases();
  unsubscribe();
  billing.storeKit.refundPurchases();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the StoreKit configuration file has the identifiers that the app requests', () => {
  const configuration = JSON.parse(readFileSync('modules/store-billing/Products.storekit', 'utf8'));

  expect([
    ...configuration.products,
    ...configuration.subscriptionGroups[0].subscriptions,
  ]).toMatchObject([
    { productID: STORE_IDENTIFIERS.lifetime, type: 'NonConsumable' },
    { productID: STORE_IDENTIFIERS.yearly, recurringSubscriptionPeriod: 'P1Y' },
    { productID: STORE_IDENTIFIERS.monthly, recurringSubscriptionPeriod: 'P1M' },
  ]);
});
