import { readFileSync } from 'node:fs';

import { createNodeBilling } from '@dev/stand-ins/billing/nodeBilling';

import { STORE_IDENTIFIERS } from './createStoreBilling';

function createBilling() {
  return createNodeBilling(() => new Date(2025, 5, 15).getTime());
}

test('lists the products in Paywall order, at the store’s prices', async () => {
  expect(await createBilling().getProducts()).toEqual([
    { id: 'yearly', price: 19.99, displayPrice: '$19.99' },
    { id: 'monthly', price: 2.99, displayPrice: '$2.99' },
    { id: 'lifetime', price: 49.99, displayPrice: '$49.99' },
  ]);
});

test('has no entitlement before a purchase', async () => {
  expect(await createBilling().getEntitlements()).toEqual([]);
});

test('lists a subscription that still renews beside a lifetime purchase', async () => {
  const billing = createBilling();
  await billing.purchaseProduct('yearly');
  await billing.purchaseProduct('lifetime');

  expect(await billing.getEntitlements()).toMatchObject([
    { productId: 'yearly', expiresAt: new Date(2026, 5, 15).getTime(), renewal: 'renewing' },
    { productId: 'lifetime', expiresAt: null, renewal: null },
  ]);
});

test('a cancelled subscription keeps its expiresAt', async () => {
  const billing = createBilling();
  await billing.purchaseProduct('monthly');

  billing.storeKit.cancelSubscription();

  expect(await billing.getEntitlements()).toMatchObject([
    { expiresAt: new Date(2025, 6, 15).getTime(), renewal: 'cancelled' },
  ]);
});

test('expiresAt includes the grace period after a failed payment', async () => {
  const billing = createBilling();
  await billing.purchaseProduct('monthly');

  billing.storeKit.startGracePeriod();

  expect(await billing.getEntitlements()).toMatchObject([
    { expiresAt: new Date(2025, 6, 1).getTime(), renewal: 'paymentFailed' },
  ]);
});

test('a refunded purchase expires at the time of the refund', async () => {
  const billing = createBilling();
  await billing.purchaseProduct('lifetime');

  billing.storeKit.refundPurchases();

  expect(await billing.getEntitlements()).toMatchObject([
    { expiresAt: new Date(2025, 5, 15).getTime(), isRevoked: true },
  ]);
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
